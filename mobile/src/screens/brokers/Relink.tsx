import type { Connection } from '../../api/connections';
import { useIsOnline } from '../../api/network';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useBrokerAuthorization } from './useBrokerAuthorization';

export function ExpiredNotice({ connection }: { connection: Connection }) {
  const isUnlinked = connection.status === 'revoked';
  return (
    <Notice
      tone="warning"
      title={isUnlinked ? 'This account is unlinked' : 'Your broker link has expired'}
      message={`Sign in to ${connection.brokerName} again to trade and to get updates.`}
    />
  );
}

export function RelinkButton({ connection: { broker, brokerName } }: { connection: Connection }) {
  const isOnline = useIsOnline();
  const { startAuthorization, pendingBrokerId } = useBrokerAuthorization();
  return (
    <Button
      label={`Relink ${brokerName}`}
      isLoading={pendingBrokerId !== null}
      isDisabled={!isOnline}
      onPress={() => startAuthorization(broker, brokerName)}
    />
  );
}
