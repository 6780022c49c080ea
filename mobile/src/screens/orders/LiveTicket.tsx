import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Connection, useConnectionsQuery, useLiveAccountQuery } from '../../api/connections';
import { getErrorMessage } from '../../api/errorMessages';
import { usePlaceOrderMutation } from '../../api/orders';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { QueryFallback } from '../../components/QueryBoundary';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { playHaptic } from '../../services/haptics';
import { describeConnection, formatAccountId } from '../brokers/connectionText';
import { ExpiredNotice, RelinkButton } from '../brokers/Relink';
import { NoBrokerState } from '../brokers/NoBrokerState';
import { useSelectedConnection } from '../brokers/useSelectedConnection';
import type { OrderSide, OrderType } from './orderRules';
import { Ticket, type TradableCompany } from './Ticket';
import { TicketFrame } from './TicketFrame';
import { useOrderForm } from './useOrderForm';
import { useOrderReview } from './useOrderReview';

interface Props {
  company: TradableCompany;
  initialSide: OrderSide;
}

interface AccountProps {
  connection: Connection;
  connections: Connection[];
  onSelectConnection: (id: string) => void;
}

const TYPE_OPTIONS: Option<OrderType>[] = [
  { value: 'market', label: 'Market' },
  { value: 'limit', label: 'Limit' },
];

export function LiveTicket(props: Props) {
  const query = useConnectionsQuery();
  const connections = query.data?.items ?? [];
  const [connection, selectConnection] = useSelectedConnection(connections);
  if (!connection) {
    return (
      <TicketFrame mode="live">
        {query.data ? <NoBrokerState /> : <QueryFallback query={query} />}
      </TicketFrame>
    );
  }
  return (
    <ConnectedTicket
      {...props}
      connection={connection}
      connections={connections}
      onSelectConnection={selectConnection}
    />
  );
}

function ConnectedTicket({ company, initialSide, ...accountProps }: Props & AccountProps) {
  const { ticker, lastPrice } = company;
  const { connection } = accountProps;
  const navigation = useNavigation();
  const { data: account, error, refetch } = useLiveAccountQuery(connection);
  const orderMutation = usePlaceOrderMutation();
  const isExpired = connection.status !== 'active';
  const position = account?.positions.find((item) => item.ticker === ticker);
  const funds =
    account && !error && !isExpired
      ? { cash: account.buyingPower, heldQty: position?.qty ?? '0' }
      : undefined;
  const form = useOrderForm({ initialSide, lastPrice, funds });
  const review = useOrderReview({
    accountKey: connection.id,
    ticker,
    submitOrder: async (terms, idempotencyKey) => {
      const request = { ...terms, ticker, connectionId: connection.id, idempotencyKey };
      const order = await orderMutation.mutateAsync(request);
      playHaptic(order.state === 'rejected' ? 'error' : 'success');
      // Without `target`, the focused route is replaced, which a notification may have changed.
      navigation.dispatch({
        ...StackActions.replace('OrderStatus', { orderId: order.id }),
        target: navigation.getState()?.key,
      });
    },
  });

  const errorNotice = error && (
    <Notice
      tone="warning"
      title="Balance unavailable"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: () => refetch() }}
    />
  );
  return (
    <Ticket
      mode="live"
      company={company}
      accountName={describeConnection(connection)}
      form={form}
      review={review}
      notice={isExpired ? <ExpiredNotice connection={connection} /> : errorNotice}
      blockingAction={isExpired && <RelinkButton connection={connection} />}
      controls={
        <Row justify="space-between" gap="sm">
          <AccountPicker {...accountProps} />
          <View style={styles.typeControl}>
            <SegmentedControl
              options={TYPE_OPTIONS}
              value={form.draft.type}
              onChange={(type) => form.updateDraft({ type })}
            />
          </View>
        </Row>
      }
    />
  );
}

function AccountPicker({ connection, connections, onSelectConnection }: AccountProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={Landmark}
        trailingIcon={ChevronDown}
        label={connection.brokerName}
        aria-label={`Account: ${describeConnection(connection)}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Trade from"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={connection.id}
        onSelect={onSelectConnection}
        options={connections.map(({ id, brokerName, accountId, status }) => ({
          value: id,
          label: brokerName,
          description: formatAccountId(accountId) + (status === 'active' ? '' : ' · Link expired'),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ typeControl: { flexShrink: 0 } });
