import {
  type BillingService,
  type PurchaseResult,
  type StorePurchase,
  StoreUnavailableError,
} from '@fourscore/mobile/src/services/billing';

import { devicePlatform, getDeviceId, requestFakes } from './device';

async function requestStore<Result>(path: string, body?: object): Promise<Result> {
  try {
    return await requestFakes<Result>(`/stores${path}`, body);
  } catch (error) {
    throw new StoreUnavailableError(`request to ${path} failed`, { cause: error });
  }
}

async function getPurchasesPath(): Promise<string> {
  return `/accounts/${await getDeviceId()}/purchases`;
}

/** Buys from the fake stores, whose receipts pass the server's real verification. */
export function createFakeBillingService(): BillingService {
  const listPurchases = async () => requestStore<StorePurchase[]>(await getPurchasesPath());
  return {
    getPlans: () => requestStore('/plans'),
    purchase: async (productId, accountToken) => {
      const store = devicePlatform === 'ios' ? 'app_store' : 'google_play';
      const result = await requestStore<PurchaseResult | { outcome: 'unavailable' }>(
        await getPurchasesPath(),
        { store, productId, accountToken },
      );
      if (result.outcome === 'unavailable') throw new StoreUnavailableError('store is unavailable');
      return result;
    },
    restore: listPurchases,
    getEntitlements: listPurchases,
  };
}
