import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useLegalLinksQuery } from '../../api/account';
import { getErrorMessage } from '../../api/errorMessages';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

type LegalField = 'termsUrl' | 'privacyUrl';

export function LegalLinks() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const query = useLegalLinksQuery();

  async function openPage(title: string, field: LegalField) {
    const { data, error } = query.data ? query : await query.refetch();
    if (data) navigation.navigate('Article', { url: data[field], title, source: 'Fourscore' });
    else showToast({ message: getErrorMessage(error) });
  }

  const renderLink = (title: string, field: LegalField) => (
    <Touchable onPress={() => openPage(title, field)} style={styles.link}>
      <Text variant="captionStrong" color="textTertiary">
        {title}
      </Text>
    </Touchable>
  );
  return (
    <Row justify="center" style={styles.links}>
      {renderLink('Terms', 'termsUrl')}
      <Text aria-hidden variant="caption" color="textTertiary">
        ·
      </Text>
      {renderLink('Privacy', 'privacyUrl')}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The targets extend into the footer's gap and padding, without reaching the button above.
  links: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
