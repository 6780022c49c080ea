import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { type Connection, useUnlinkMutation } from '../../api/connections';
import { getErrorMessage, OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { TextLink } from '../../components/TextLink';
import { BrokerMonogram } from './BrokerMonogram';
import { describeConnection, formatAccountId } from './connectionText';

export function LinkedAccounts({ connections }: { connections: Connection[] }) {
  const navigation = useNavigation();
  return (
    <Section title="Linked accounts">
      <ListCard>
        {connections.map((connection) => (
          <ListRow
            key={connection.id}
            title={connection.brokerName}
            subtitle={`${formatAccountId(connection.accountId)} · ${connection.status === 'active' ? 'Active' : 'Link expired'}`}
            leading={<BrokerMonogram name={connection.brokerName} />}
            trailing={<UnlinkAction connection={connection} />}
          />
        ))}
        <ListRow
          icon={Plus}
          title="Link another broker"
          onPress={() => navigation.navigate('LinkBroker')}
        />
      </ListCard>
    </Section>
  );
}

function UnlinkAction({ connection }: { connection: Connection }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useUnlinkMutation();

  function closeSheet() {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <TextLink
        label="Unlink"
        aria-label={`Unlink ${describeConnection(connection)}`}
        color="textSecondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        title={`Unlink ${connection.brokerName}?`}
        message="Fourscore loses access to this account. Your money and positions stay with your broker. Open orders stay open, and you'll need to manage them there."
        confirmLabel="Unlink account"
        isOpen={isConfirming}
        isLoading={mutation.isPending}
        isDisabled={!isOnline}
        error={isOnline ? mutation.error && getErrorMessage(mutation.error) : OFFLINE_MESSAGE}
        onConfirm={() => mutation.mutate(connection.id, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
