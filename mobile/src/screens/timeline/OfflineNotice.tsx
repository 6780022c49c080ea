import WifiOff from 'lucide-react-native/icons/wifi-off';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { Notice } from '../../components/Notice';
import { formatAsOf } from '../../format/date';

/** Explains the disabled actions while offline. */
export function OfflineNotice({ asOf }: { asOf?: string }) {
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={OFFLINE_MESSAGE}
      message={asOf && formatAsOf(asOf)}
    />
  );
}
