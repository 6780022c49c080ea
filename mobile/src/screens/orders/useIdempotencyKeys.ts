import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ACCOUNT_STATE_KEY } from '../../api/accountState';
import { useServices } from '../../services/ServicesContext';

interface UnresolvedOrder {
  orderKey: string;
  idempotencyKey: string;
  sentAt: number;
}

const QUERY_KEY = [ACCOUNT_STATE_KEY, 'unresolved-orders'];
const MAX_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * The idempotency keys of orders whose outcome is unknown. They are account state, so they outlive
 * the ticket and a restart, and expire a day after the last attempt.
 */
export function useIdempotencyKeys() {
  const queryClient = useQueryClient();
  const { clock } = useServices();

  function listOrders(): UnresolvedOrder[] {
    const orders = queryClient.getQueryData<UnresolvedOrder[]>(QUERY_KEY) ?? [];
    return orders.filter(({ sentAt }) => clock.now().getTime() - sentAt < MAX_AGE_MS);
  }

  function releaseKey(orderKey: string): void {
    queryClient.setQueryData(
      QUERY_KEY,
      listOrders().filter((order) => order.orderKey !== orderKey),
    );
  }

  /** `isRetry` is true when an earlier attempt with the returned key may have been accepted. */
  function acquireKey(orderKey: string): { idempotencyKey: string; isRetry: boolean } {
    const orders = listOrders();
    const earlierOrder = orders.find((order) => order.orderKey === orderKey);
    const idempotencyKey = earlierOrder?.idempotencyKey ?? randomUUID();
    queryClient.setQueryData(QUERY_KEY, [
      ...orders.filter((order) => order !== earlierOrder),
      { orderKey, idempotencyKey, sentAt: clock.now().getTime() },
    ]);
    return { idempotencyKey, isRetry: earlierOrder !== undefined };
  }

  return { acquireKey, releaseKey };
}
