import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { type OrderFilter, useOrdersQuery } from '../../api/orders';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { OrderRow } from './OrderRow';

const FILTER_OPTIONS: Option<OrderFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

export function OrderHistoryScreen() {
  const openSearch = useOpenSearch();
  const [filter, setFilter] = useState<OrderFilter>('all');
  const query = useOrdersQuery(filter);
  return (
    <Screen header={<Header title="Live orders" />}>
      <PagedList
        query={query}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderRow order={order} />}
        header={<SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={filter === 'all' ? 'No orders yet' : `No ${filter} orders`}
            message="Open a company and tap Trade to place one."
            action={{
              label: 'Find a company',
              onPress: openSearch,
            }}
          />
        }
      />
    </Screen>
  );
}
