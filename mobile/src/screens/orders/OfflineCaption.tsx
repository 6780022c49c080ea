import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { Text } from '../../components/Text';

export function OfflineCaption() {
  return (
    <Text variant="caption" color="textTertiary" align="center">
      {OFFLINE_MESSAGE}
    </Text>
  );
}
