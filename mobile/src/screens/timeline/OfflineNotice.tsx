import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { Notice } from '../../components/Notice';
import { formatAsOf } from '../../format/date';
import { useServices } from '../../services/ServicesContext';

interface Props {
  /** The response's own timestamp. */
  asOf?: string;
  /** The query's `dataUpdatedAt`, for a response without a timestamp. */
  fetchedAt?: number;
}

/** Explains the disabled actions while offline. */
export function OfflineNotice({ asOf, fetchedAt }: Props) {
  const { clock } = useServices();
  // react-query reads the system clock, and displayed times follow the injected one.
  const [clockOffset] = useState(() => clock.now().getTime() - Date.now());
  if (useIsOnline()) return null;
  const timestamp = fetchedAt ? new Date(fetchedAt + clockOffset).toISOString() : asOf;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={OFFLINE_MESSAGE}
      message={timestamp && formatAsOf(timestamp)}
    />
  );
}
