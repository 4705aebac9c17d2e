import type {
  ApplePurchaseProof,
  GooglePurchaseProof,
  Purchase,
  SubscriptionProduct,
} from '@abstract/entitlement/types';

/** One billing period, or the whole of a lifetime purchase. */
export type PurchasePeriod = Omit<Purchase, 'renewingProduct'> & {
  /** A `sandbox` purchase is unpaid. Absent means `production`. */
  environment?: 'production' | 'sandbox';
  /** Increases with each renewal. */
  sequenceNumber: number;
  /** When the store signed or returned these values, in epoch milliseconds. */
  verifiedAt: number;
};

export type RenewalStatus = {
  renewingProduct: SubscriptionProduct | null;
  gracePeriodEndsAt: string | null;
  verifiedAt: number;
};

/** What a store has reported about a purchase. `null` means not reported. */
export type PurchaseStatus = {
  id: string;
  period: PurchasePeriod | null;
  renewal: RenewalStatus | null;
  /** Ends the purchase permanently, regardless of a later `period`. */
  voidedAt: string | null;
};

export type PurchaseUpdate = PurchaseStatus & {
  /** The purchase that this one replaced by a plan change or resubscription. */
  predecessor?: { id: string; replacedAt: string };
};

/** `purchases/{id}`. */
export type PurchaseRecord = PurchaseStatus & {
  uid: string | null;
  successorId: string | null;
  /** The latest `gracePeriodEndsAt` that the store has ever reported. */
  maxGracePeriodEndsAt: string | null;
};

/**
 * Both methods throw a `CallableError` for input that grants nothing, and one
 * with the reason `storeUnavailable` when a retry may succeed.
 */
type PurchaseVerifier<Proof> = {
  verifyProof: (proof: Proof) => Promise<PurchaseUpdate>;
  /** Resolves to `null` for a notification that concerns no purchase. */
  verifyNotification: (body: unknown) => Promise<PurchaseUpdate | null>;
};

export type AppleVerifier = PurchaseVerifier<ApplePurchaseProof>;
export type GoogleVerifier = PurchaseVerifier<GooglePurchaseProof>;
