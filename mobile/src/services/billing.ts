export interface Plan {
  productId: string;
  period: 'month' | 'year';
  /** A decimal string, in `currency`. */
  price: string;
  currency: string;
}

/** The store's proof of a purchase. Only the server can turn it into an entitlement. */
export interface StorePurchase {
  store: 'app_store' | 'google_play';
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: StorePurchase }
  | { outcome: 'pending' | 'cancelled' | 'refused' };

/** Every method rejects with StoreUnavailableError when the store cannot be reached. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** `accountToken` is the user's id: the store's appAccountToken or obfuscatedAccountId. */
  purchase(productId: string, accountToken: string): Promise<PurchaseResult>;
  /** Synchronizes with the store account, which may ask the user to sign in to it. */
  restore(): Promise<StorePurchase[]>;
  /** The active purchases that this phone knows of, without any prompt. */
  getEntitlements(): Promise<StorePurchase[]>;
}

export class StoreUnavailableError extends Error {
  override name = 'StoreUnavailableError';
}

/** The app has no native StoreKit or Play Billing module, so the store is always unavailable. */
export function createBillingService(): BillingService {
  const rejectAsUnavailable = () =>
    Promise.reject(new StoreUnavailableError('this build has no store billing module'));
  return {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlements: rejectAsUnavailable,
  };
}
