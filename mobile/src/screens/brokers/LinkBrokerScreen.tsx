import Globe from 'lucide-react-native/icons/globe';
import { ActivityIndicator } from 'react-native';

import { useAccountQuery } from '../../api/account';
import { type Broker, useBrokersQuery, useConnectionsQuery } from '../../api/connections';
import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header, PageTitle } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { getCountryName } from '../auth/profileOptions';
import { BrokerMonogram } from './BrokerMonogram';
import { LinkingFacts } from './LinkingFacts';
import { useBrokerAuthorization } from './useBrokerAuthorization';
import { useBrokerCallback } from './useBrokerCallback';

export function LinkBrokerScreen(props: ScreenProps<'LinkBroker'>) {
  const isOnline = useIsOnline();
  const country = useAccountQuery().data?.country ?? null;
  const brokersQuery = useBrokersQuery(country ?? undefined);
  const { isCompleting, errorMessage } = useBrokerCallback(props);
  return (
    <ScrollScreen header={<Header />}>
      <PageTitle title="Link a broker" subtitle="Trade US stocks from your own account." />
      {isCompleting && <Notice message="Finishing the link…" />}
      {errorMessage && <Notice tone="negative" message={errorMessage} />}
      {!isOnline && <Notice tone="warning" message={OFFLINE_MESSAGE} />}
      <Section title="Brokers" note={getCountryName(country)}>
        <QueryBoundary query={brokersQuery} skeleton={<SkeletonRows count={3} />}>
          {({ items }) => <BrokerList brokers={items} isDisabled={!isOnline || isCompleting} />}
        </QueryBoundary>
      </Section>
      <LinkingFacts />
    </ScrollScreen>
  );
}

function BrokerList({ brokers, isDisabled }: { brokers: Broker[]; isDisabled: boolean }) {
  const { colors } = useTheme();
  const connections = useConnectionsQuery().data?.items ?? [];
  const { startAuthorization, pendingBrokerId } = useBrokerAuthorization();

  function renderStatus(brokerId: string) {
    if (brokerId === pendingBrokerId) return <ActivityIndicator color={colors.primary} />;
    const status = connections.find(({ broker }) => broker === brokerId)?.status;
    if (status === 'active') return <Tag label="Linked" color="positive" />;
    return status && <Tag label="Expired" color="warning" />;
  }

  if (brokers.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Globe}
          title="No broker in your country yet"
          message="Practice trading works everywhere."
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {brokers.map(({ id, name, description }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={description}
          leading={<BrokerMonogram name={name} />}
          trailing={renderStatus(id)}
          isDisabled={isDisabled || pendingBrokerId !== null}
          onPress={() => startAuthorization(id, name)}
        />
      ))}
    </ListCard>
  );
}
