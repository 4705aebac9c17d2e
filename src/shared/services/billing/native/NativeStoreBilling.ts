import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export type NativeOffer = {
  productId: string;
  /** The recurring price, after any free trial. */
  displayPrice: string;
  priceMicros: number;
  /** True when the offer has a free trial and this account is eligible. */
  hasTrial: boolean;
  // Google Play only.
  basePlanId?: string | null;
  offerId?: string | null;
  offerToken?: string | null;
};

/** Times are in epoch milliseconds. */
export type NativePurchase = {
  productId: string;
  /** The original transaction id (App Store) or purchase token (Google Play). */
  purchaseId: string;
  purchaseTime: number;
  isPending: boolean;
  isAcknowledged: boolean;
  /** Absent when the App Store has no renewal information, as when offline. */
  isAutoRenewing?: boolean;
  // App Store only.
  signedTransaction?: string;
  signedRenewalInfo?: string;
  renewalProductId?: string;
  expirationTime?: number;
  gracePeriodEndTime?: number;
  revocationTime?: number;
  isTrial?: boolean;
  isFamilyShared?: boolean;
};

export interface Spec extends TurboModule {
  queryOffers(
    subscriptionIds: string[],
    oneTimeProductIds: string[],
  ): Promise<NativeOffer[]>;
  /** `forcesSync` makes the App Store authenticate and reload its transactions. */
  queryPurchases(forcesSync: boolean): Promise<NativePurchase[]>;
  /** Resolves to `purchased`, `pending` or `cancelled`. */
  launchPurchase(
    productId: string,
    offerToken: string | null,
    replacedPurchaseId: string | null,
  ): Promise<string>;
  acknowledgePurchase(purchaseId: string): Promise<void>;
  showSubscriptionManagement(productId: string): Promise<void>;
  showRefundRequest(productId: string): Promise<void>;
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

// Codegen reads the module name from this call.
export const NativeStoreBilling =
  TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
