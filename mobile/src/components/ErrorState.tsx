import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorMessage, OFFLINE_MESSAGE } from '../api/errorMessages';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title = "Couldn't load this" }: Props) {
  return (
    <Card>
      <EmptyState
        icon={CircleAlert}
        iconColor="negative"
        title={title}
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </Card>
  );
}

/** Stands for content that has no cached copy while the phone is offline. */
export function OfflineState() {
  return (
    <Card>
      <EmptyState
        icon={WifiOff}
        iconColor="textTertiary"
        title="Not saved on this phone"
        message={`${OFFLINE_MESSAGE} This will load when you reconnect.`}
      />
    </Card>
  );
}
