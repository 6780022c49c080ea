import WifiOff from 'lucide-react-native/icons/wifi-off';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { Notice } from '../../components/Notice';
import { formatAsOf } from '../../format/date';

interface Props {
  /** The response's own timestamp. */
  asOf?: string;
  /** The query's `dataUpdatedAt`, for a response without a timestamp. */
  fetchedAt?: number;
}

/** Explains the disabled actions while offline. */
export function OfflineNotice({ asOf, fetchedAt }: Props) {
  if (useIsOnline()) return null;
  const timestamp = fetchedAt ? new Date(fetchedAt).toISOString() : asOf;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={OFFLINE_MESSAGE}
      message={timestamp && formatAsOf(timestamp)}
    />
  );
}
