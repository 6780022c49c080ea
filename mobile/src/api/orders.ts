import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { QueryOf, Schemas } from './client';
import { usePagedQuery } from './paging';
import { useInvalidate } from './refresh';
import { useApi } from './SessionProvider';

export type Order = Schemas['OrderItem'];
export type OrderDetail = Schemas['OrderDetail'];
export type OrderState = Schemas['OrderState'];
export type OrderFilter = NonNullable<QueryOf<'/orders'>['status']>;

type PlaceOrderVariables = Omit<Schemas['OrderRequest'], 'confirmed'> & { idempotencyKey: string };

const OPEN_STATES: OrderState[] = ['pending', 'submitted', 'partially_filled'];

/** Covers a live update that the socket missed. */
const OPEN_ORDER_POLL_MS = 10_000;

const getOrderKey = (orderId: string) => ['orders', 'detail', orderId];

export function isOrderOpen({ state }: Pick<Order, 'state'>): boolean {
  return OPEN_STATES.includes(state);
}

export function useOrdersQuery(status: OrderFilter) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['orders', 'list', status],
    fetchPage: (cursor, signal) => api.get('/orders', { query: { status, cursor }, signal }),
  });
}

export function useOrderQuery(orderId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: ({ signal }) => api.get('/orders/{order_id}', { path: { order_id: orderId }, signal }),
    refetchInterval: ({ state }) =>
      state.data && isOrderOpen(state.data) ? OPEN_ORDER_POLL_MS : false,
  });
}

/** Caches the returned order, then refetches without waiting: a broker call can take seconds. */
function useOrderMutationCallbacks() {
  const queryClient = useQueryClient();
  const invalidate = useInvalidate('orders', 'connections');
  return {
    onSuccess: (order: OrderDetail) => void queryClient.setQueryData(getOrderKey(order.id), order),
    onSettled: () => void invalidate(),
    meta: { handlesError: true },
  };
}

export function usePlaceOrderMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: ({ idempotencyKey, ...order }: PlaceOrderVariables) =>
      api.post('/orders', {
        body: { ...order, confirmed: true },
        header: { 'idempotency-key': idempotencyKey },
      }),
    ...useOrderMutationCallbacks(),
  });
}

export function useCancelOrderMutation(orderId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.post('/orders/{order_id}/cancel', { path: { order_id: orderId } }),
    ...useOrderMutationCallbacks(),
  });
}
