export interface Plan {
  productId: string;
  period: 'month' | 'year';
  price: string;
  currency: string;
}

export interface StorePurchase {
  productId: string;
  store: 'app_store' | 'google_play';
  receipt: string;
}

export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<StorePurchase>;
  restore(): Promise<StorePurchase[]>;
  getEntitlements(): Promise<StorePurchase[]>;
}

export function createBillingService(): BillingService {
  const rejectAsUnavailable = () => Promise.reject(new Error('Store billing is unavailable'));
  return {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlements: rejectAsUnavailable,
  };
}
