import type { PLUS_PRODUCTS } from './constants';

export type PlusProduct = (typeof PLUS_PRODUCTS)[number];
export type SubscriptionProduct = Exclude<PlusProduct, 'lifetime'>;

/** The current state of one subscription or lifetime purchase. */
export type Purchase = {
  product: PlusProduct;
  trialEndsAt: string | null;
  /** End of the paid, trial or billing grace period; `null` for lifetime. */
  expiresAt: string | null;
  /** Set by a refund. */
  revokedAt: string | null;
  /** The plan billed at `expiresAt`; `null` when auto-renewal is off. */
  renewingProduct: SubscriptionProduct | null;
};

/**
 * `entitlements/{uid}` and the cached copy. `plus` and `lapsedAt` are as of the
 * last write, so decide access with `getEntitlementState`.
 */
export type Entitlement = {
  plus: boolean;
  /** Stays set after a lapse; `null` for a user who never had Plus. */
  product: PlusProduct | null;
  trialEndsAt: string | null;
  expiresAt: string | null;
  lapsedAt: string | null;
  /** The plan billed next. It can be set beside a lifetime `product`. */
  renewingProduct: SubscriptionProduct | null;
  /** Only in `entitlements/{uid}`. Stays true after the space is deleted. */
  hadAccountSpace?: boolean;
};

export type EntitlementState =
  | 'free'
  | 'trial'
  | 'trialEnding'
  | 'active'
  | 'lifetime'
  | 'readOnly'
  | 'hidden'
  | 'deletionNotice'
  | 'deleted';

/** Epoch milliseconds. Each is the first instant of the next state. */
export type LapseTimeline = {
  writableUntil: number;
  readableUntil: number;
  deletionNoticeAt: number;
  deletionAt: number;
};

/** Both values are StoreKit's `jwsRepresentation`. */
export type ApplePurchaseProof = {
  store: 'apple';
  signedTransaction: string;
  signedRenewalInfo?: string | null;
};

export type GooglePurchaseProof = {
  store: 'google';
  productId: string;
  purchaseToken: string;
};

export type PurchaseProof = ApplePurchaseProof | GooglePurchaseProof;
