import { useNavigation } from '@react-navigation/native';

import { useLegalLinksQuery } from '../../api/account';
import { getErrorMessage } from '../../api/errorMessages';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useShowToast } from '../../components/Toast';

export function LegalLinks() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const query = useLegalLinksQuery();

  async function openPage(title: string, field: 'termsUrl' | 'privacyUrl') {
    const { data, error } = query.data ? query : await query.refetch();
    if (data) navigation.navigate('Article', { url: data[field], title, source: 'Fourscore' });
    else showToast({ message: getErrorMessage(error) });
  }

  return (
    <Row justify="center" gap="sm">
      <TextLink label="Terms" color="textTertiary" onPress={() => openPage('Terms', 'termsUrl')} />
      <Text aria-hidden variant="footnote" color="textTertiary">
        ·
      </Text>
      <TextLink
        label="Privacy"
        color="textTertiary"
        onPress={() => openPage('Privacy', 'privacyUrl')}
      />
    </Row>
  );
}
