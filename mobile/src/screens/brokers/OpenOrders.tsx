import { useNavigation } from '@react-navigation/native';

import { useOrdersQuery } from '../../api/orders';
import { getPageItems } from '../../api/paging';
import { Card, ListCard } from '../../components/Card';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { OrderRow } from '../orders/OrderRow';

/** The newest open orders of every account. */
export function OpenOrders() {
  const navigation = useNavigation();
  const query = useOrdersQuery('open');
  const orders = getPageItems(query.data);
  return (
    <Section
      title="Open orders"
      action={{ label: 'History', onPress: () => navigation.navigate('OrderHistory') }}
    >
      <QueryBoundary query={query} skeleton={<SkeletonRows count={1} />}>
        {() =>
          orders.length === 0 ? (
            <Card>
              <Text color="textTertiary">No open orders.</Text>
            </Card>
          ) : (
            <ListCard>
              {orders.map((order) => (
                <OrderRow key={order.id} order={order} />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
