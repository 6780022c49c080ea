import { useMutation, useQuery } from '@tanstack/react-query';

import type { PurchaseResult, StorePurchase } from '../services/billing';
import { useServices } from '../services/ServicesContext';
import { useAccountQuery } from './account';
import type { Schemas } from './client';
import { useInvalidate } from './refresh';
import { useApi } from './SessionProvider';

export type Entitlement = Schemas['EntitlementItem'];

const MAX_RESTORED_PURCHASE_COUNT = 10;

/** The entitlement that makes the user a subscriber, or null. */
export function useActiveEntitlementQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['me', 'entitlements'],
    queryFn: ({ signal }) => api.get('/entitlements', { signal }),
    select: ({ items }) => items.find((entitlement) => entitlement.active) ?? null,
  });
}

export function usePlansQuery() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['market', 'plans'],
    queryFn: () => billing.getPlans(),
    meta: { skipsPersistence: true },
  });
}

/** Buys from the store, then has the server verify the purchase. */
export function usePurchaseMutation() {
  const api = useApi();
  const { billing } = useServices();
  const accountId = useAccountQuery().data?.id ?? '';
  const refreshAccount = useInvalidate('me');
  return useMutation({
    mutationFn: async (productId: string): Promise<PurchaseResult['outcome']> => {
      const result = await billing.purchase(productId, accountId);
      if (result.outcome === 'purchased') {
        await api.post('/entitlements', { body: result.purchase });
        await refreshAccount();
      }
      return result.outcome;
    },
    meta: { handlesError: true },
  });
}

/** Submits the purchases that its argument loads. The result tells whether one of them is active. */
export function useRestoreMutation() {
  const api = useApi();
  const refreshAccount = useInvalidate('me');
  return useMutation({
    mutationFn: async (loadPurchases: () => Promise<StorePurchase[]>) => {
      const purchases = (await loadPurchases()).slice(-MAX_RESTORED_PURCHASE_COUNT);
      if (purchases.length === 0) return false;
      const { items } = await api.post('/entitlements/restore', { body: { purchases } });
      await refreshAccount();
      return items.some((entitlement) => entitlement.active);
    },
    meta: { handlesError: true },
  });
}
