import WifiOff from 'lucide-react-native/icons/wifi-off';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { Notice } from '../../components/Notice';
import { formatAsOf } from '../../format/date';

/** Explains the disabled actions while offline. `updatedAt` is a query's `dataUpdatedAt`. */
export function OfflineNotice({ updatedAt }: { updatedAt?: number }) {
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={OFFLINE_MESSAGE}
      message={updatedAt ? formatAsOf(new Date(updatedAt).toISOString()) : undefined}
    />
  );
}
