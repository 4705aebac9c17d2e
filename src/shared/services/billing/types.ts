import type {
  PlusProduct,
  Purchase,
  PurchaseProof,
} from '@abstract/entitlement/types';

export type Offer = {
  product: PlusProduct;
  /** The store's localized list price for one billing period. */
  displayPrice: string;
  priceMicros: number;
  /** True when this store account is eligible for the free trial. */
  hasTrial: boolean;
};

export type StorePurchase = Purchase & {
  proof: PurchaseProof;
  /**
   * False for a Google Play subscription bought by another installation. Play
   * reports only that it is active, so `product` and `expiresAt` are not shown.
   */
  isPlanKnown: boolean;
};

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export type BillingService = {
  getOffers: () => Promise<Offer[]>;
  /** Notifies listeners before it resolves. Rejects when the store refuses. */
  purchase: (product: PlusProduct) => Promise<PurchaseOutcome>;
  /** Notifies listeners before it resolves. May prompt for store credentials. */
  restore: () => Promise<void>;
  openManageSubscription: () => Promise<void>;
  requestRefund: () => Promise<void>;
  /**
   * Reports the store account's purchases, ended ones included: once after
   * subscribing, then at each change. Returns the unsubscribe function.
   */
  onEntitlementChange: (
    listener: (purchases: StorePurchase[]) => void,
  ) => () => void;
};
