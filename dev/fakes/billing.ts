import type { BillingService } from '@fourscore/mobile/src/services/billing';

export function createFakeBillingService(): BillingService {
  return {
    getPlans: async () => [
      { productId: 'plus.yearly', period: 'year', price: '79.99', currency: 'USD' },
      { productId: 'plus.monthly', period: 'month', price: '9.99', currency: 'USD' },
    ],
    purchase: async (productId) => ({ productId, store: 'app_store', receipt: '' }),
    restore: async () => [],
    getEntitlements: async () => [],
  };
}
