import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { ScrollView, StyleSheet } from 'react-native';

import { type Connection, useConnectionsQuery, useLiveAccountQuery } from '../../api/connections';
import { useOrdersQuery } from '../../api/orders';
import { getPageItems } from '../../api/paging';
import { useInvalidate } from '../../api/refresh';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { QueryFallback } from '../../components/QueryBoundary';
import { ScrollContent } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { TAB_ROLE } from '../../components/Touchable';
import { radius, spacing } from '../../theme';
import { AccountBalance } from './AccountBalance';
import { formatAccountId } from './connectionText';
import { LinkedAccounts } from './LinkedAccounts';
import { LivePositions } from './LivePositions';
import { NoBrokerState } from './NoBrokerState';
import { OpenOrders } from './OpenOrders';
import { ExpiredNotice, RelinkButton } from './Relink';
import { useSelectedConnection } from './useSelectedConnection';

export function LivePortfolio() {
  const query = useConnectionsQuery();
  const connections = query.data?.items ?? [];
  const [connection, selectConnection] = useSelectedConnection(connections);
  return (
    <ScrollContent onRefresh={useInvalidate('connections', 'orders')}>
      {connections.length > 1 && (
        <ScrollView
          horizontal
          role="tablist"
          showsHorizontalScrollIndicator={false}
          style={styles.accountTabs}
          contentContainerStyle={styles.accountTabsContent}
        >
          {connections.map(({ id, brokerName, accountId }) => (
            <Chip
              key={id}
              role={TAB_ROLE}
              label={`${brokerName.split(' ')[0]} ${formatAccountId(accountId)}`}
              isSelected={id === connection?.id}
              onPress={() => selectConnection(id)}
            />
          ))}
        </ScrollView>
      )}
      {connection && (
        <>
          <AccountOverview connection={connection} />
          <OpenOrders />
          <LinkedAccounts connections={connections} />
        </>
      )}
      {query.data && !connection && (
        <>
          <NoBrokerState />
          <PastOrdersButton />
        </>
      )}
      {!query.data && <QueryFallback query={query} skeleton={<AccountSkeleton />} />}
    </ScrollContent>
  );
}

function AccountOverview({ connection }: { connection: Connection }) {
  const query = useLiveAccountQuery(connection);
  const isExpired = connection.status !== 'active';
  return (
    <>
      {isExpired && (
        <Column gap="sm">
          <ExpiredNotice connection={connection} />
          <RelinkButton connection={connection} />
        </Column>
      )}
      {query.data ? (
        <>
          <AccountBalance connection={connection} account={query.data} />
          <LivePositions account={query.data} isStale={isExpired || query.isError} />
        </>
      ) : (
        !isExpired && <QueryFallback query={query} skeleton={<AccountSkeleton />} />
      )}
    </>
  );
}

/** Keeps the order history reachable after the last account is unlinked. */
function PastOrdersButton() {
  const navigation = useNavigation();
  if (getPageItems(useOrdersQuery('all').data).length === 0) return null;
  return (
    <Button
      label="Order history"
      variant="ghost"
      size="compact"
      icon={History}
      onPress={() => navigation.navigate('OrderHistory')}
    />
  );
}

function AccountSkeleton() {
  return (
    <>
      <Column gap="sm">
        <Skeleton width={160} height={12} />
        <Skeleton width={220} height={36} />
        <Skeleton width={180} />
      </Column>
      <Skeleton height={72} borderRadius={radius.lg} />
      <SkeletonRows count={3} />
    </>
  );
}

const styles = StyleSheet.create({
  accountTabs: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  accountTabsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
