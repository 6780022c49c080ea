import { useNavigation } from '@react-navigation/native';

import type { Order } from '../../api/orders';
import { CompanyLogo } from '../../components/CompanyLogo';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { formatQuantity } from '../../format/number';
import { describeOrderType, formatExactMoney, SIDE_LABELS, STATE_STYLES } from './orderText';

function describeExecution(order: Order): string {
  if (order.averageFillPrice === null) return describeOrderType(order);
  const price = formatExactMoney(order.averageFillPrice);
  return order.state === 'filled'
    ? `At ${price}`
    : `${formatQuantity(order.filledQty)} filled at ${price}`;
}

export function OrderRow({ order }: { order: Order }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={`${SIDE_LABELS[order.side]} ${formatQuantity(order.qty)} ${order.ticker}`}
      subtitle={describeExecution(order)}
      leading={<CompanyLogo ticker={order.ticker} logoUrl={order.company.logoUrl} />}
      onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
      trailing={
        <Column align="flex-end" gap="xs">
          <Tag {...STATE_STYLES[order.state]} />
          <Text variant="figureTiny" color="textTertiary">
            {formatDate(order.createdAt)}
          </Text>
        </Column>
      }
    />
  );
}
