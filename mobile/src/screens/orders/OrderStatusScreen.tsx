import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../api/network';
import { isOrderOpen, type OrderDetail, type OrderState, useOrderQuery } from '../../api/orders';
import { Card, ListCard } from '../../components/Card';
import { CompanyLogo } from '../../components/CompanyLogo';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import type { IconComponent } from '../../components/Icon';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonCard } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Stat } from '../../components/StatTile';
import { formatQuantity, MISSING_VALUE } from '../../format/number';
import type { ScreenProps } from '../../navigation/routes';
import { radius, spacing } from '../../theme';
import { describeConnection } from '../brokers/connectionText';
import { ExpiredNotice, RelinkButton } from '../brokers/Relink';
import { CancelOrderButton } from './CancelOrderButton';
import {
  describeOrder,
  describeOrderType,
  explainOrderState,
  formatExactMoney,
  STATE_STYLES,
} from './orderText';
import { OrderTimeline } from './OrderTimeline';
import { OutcomeHeader } from './OutcomeHeader';
import { RealMoneyHeaderTag } from './TicketFrame';

const STATE_ICONS: Record<OrderState, IconComponent> = {
  pending: Clock,
  submitted: Send,
  partially_filled: ChartPie,
  filled: Check,
  cancelled: Ban,
  rejected: X,
};

export function OrderStatusScreen({ route, navigation }: ScreenProps<'OrderStatus'>) {
  const query = useOrderQuery(route.params.orderId);
  const isCurrent = useIsOnline() && !query.isError;
  const notFound = (
    <EmptyState
      icon={SearchX}
      title="We couldn't find this order"
      action={{ label: 'See your orders', onPress: () => navigation.replace('OrderHistory') }}
    />
  );
  return (
    <ScrollScreen
      header={<Header title="Order" actions={<RealMoneyHeaderTag />} />}
      footer={query.data && renderAction(query.data)}
      onRefresh={() => query.refetch()}
    >
      <QueryBoundary query={query} skeleton={<OrderSkeleton />} notFound={notFound}>
        {(order) => (
          <OrderContent
            order={order}
            asOf={isCurrent ? null : new Date(query.dataUpdatedAt).toISOString()}
          />
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}

function renderAction(order: OrderDetail) {
  if (!isOrderOpen(order)) return null;
  if (order.connection.status !== 'active') return <RelinkButton connection={order.connection} />;
  return order.cancelRequestedAt ? null : <CancelOrderButton order={order} />;
}

function OrderContent({ order, asOf }: { order: OrderDetail; asOf: string | null }) {
  const { state, connection, reason } = order;
  const { label, color } = STATE_STYLES[state];
  const isOpen = isOrderOpen(order);
  return (
    <>
      <OutcomeHeader
        icon={STATE_ICONS[state]}
        color={color}
        title={label}
        message={explainOrderState(order)}
      />
      {reason ? (
        <Notice
          tone={state === 'rejected' ? 'negative' : 'primary'}
          title="Reason"
          message={reason}
        />
      ) : null}
      {isOpen && connection.status !== 'active' && <ExpiredNotice connection={connection} />}
      {isOpen && order.cancelRequestedAt ? (
        <Notice
          title="Cancellation requested"
          message={`The order can still fill until ${connection.brokerName} confirms.`}
        />
      ) : null}
      <FillCard order={order} />
      <Section title="Timeline" asOf={asOf}>
        <OrderTimeline order={order} />
      </Section>
      <Section title="Details">
        <ListCard>
          <KeyValueRow label="Account" value={describeConnection(connection)} valueVariant="body" />
          <KeyValueRow label="Broker reference" value={order.brokerOrderId ?? MISSING_VALUE} />
        </ListCard>
      </Section>
    </>
  );
}

function FillCard({ order }: { order: OrderDetail }) {
  const navigation = useNavigation();
  const { ticker, company, qty, filledQty } = order;
  return (
    <Card style={styles.fillCard}>
      <ListRow
        title={describeOrder(order, ticker)}
        subtitle={describeOrderType(order)}
        leading={<CompanyLogo ticker={ticker} logoUrl={company.logoUrl} />}
        onPress={() => navigation.navigate('Company', { ticker })}
      />
      <Column gap="md">
        <ProgressBar fraction={Number(filledQty) / Number(qty)} color="positive" height={6} />
        <Row justify="space-between" gap="md">
          <Stat
            label="Shares filled"
            value={`${formatQuantity(filledQty)} of ${formatQuantity(qty)}`}
          />
          <Stat label="Average price" value={formatExactMoney(order.averageFillPrice)} />
        </Row>
      </Column>
    </Card>
  );
}

function OrderSkeleton() {
  return (
    <>
      <Column align="center" gap="md">
        <Skeleton width={62} height={62} borderRadius={radius.pill} />
        <Skeleton width={160} height={28} />
        <Skeleton width={240} />
      </Column>
      <SkeletonCard height={32} />
      <SkeletonCard />
    </>
  );
}

const styles = StyleSheet.create({ fillCard: { paddingTop: spacing.xs } });
