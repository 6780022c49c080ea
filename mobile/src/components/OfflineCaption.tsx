import { OFFLINE_MESSAGE } from '../api/errorMessages';
import { useIsOnline } from '../api/network';
import { Text } from './Text';

/** Explains a disabled action while offline. Renders nothing online. */
export function OfflineCaption() {
  if (useIsOnline()) return null;
  return (
    <Text variant="caption" color="textTertiary" align="center">
      {OFFLINE_MESSAGE}
    </Text>
  );
}
