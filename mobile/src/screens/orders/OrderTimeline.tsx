import { View } from 'react-native';

import type { OrderDetail } from '../../api/orders';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Dot } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { formatCount, formatQuantity } from '../../format/number';
import { createStyles, spacing } from '../../theme';
import { formatExactMoney, STATE_STYLES } from './orderText';

type Entry = OrderDetail['timeline'][number];

function describeEntry({ state, filledQty, averageFillPrice }: Entry, order: OrderDetail) {
  if (state === 'pending') return 'You confirmed the order';
  if (state === 'submitted') return `Accepted by ${order.connection.brokerName}`;
  if (averageFillPrice === null) return 'Closed without a fill';
  const shares = `${formatQuantity(filledQty)} of ${formatCount(order.qty, 'share')}`;
  return `${shares}, average ${formatExactMoney(averageFillPrice)}`;
}

export function OrderTimeline({ order }: { order: OrderDetail }) {
  const styles = useStyles();
  return (
    <Card role="list">
      {order.timeline.map((entry, index) => {
        const isLast = index === order.timeline.length - 1;
        const { label, color } = STATE_STYLES[entry.state];
        return (
          <Row key={index} accessible role="listitem" gap="md" align="stretch">
            <Column align="center" style={styles.track}>
              <Dot color={isLast ? color : 'textTertiary'} size={10} />
              {!isLast && <View style={styles.line} />}
            </Column>
            <Column fill style={!isLast && styles.spaced}>
              <Row justify="space-between" gap="xs" wrap>
                <Text variant="bodyStrong" color={isLast ? 'textPrimary' : 'textSecondary'}>
                  {entry.state === 'pending' ? 'Placed' : label}
                </Text>
                <Text variant="figureTiny" color="textTertiary">
                  {formatDate(entry.recordedAt, 'dateTime')}
                </Text>
              </Row>
              <Text variant="caption" color="textTertiary">
                {describeEntry(entry, order)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  track: { paddingTop: 5 },
  line: { flex: 1, width: 2, marginTop: 5, borderRadius: 1, backgroundColor: colors.borderStrong },
  spaced: { paddingBottom: spacing.lg },
}));
