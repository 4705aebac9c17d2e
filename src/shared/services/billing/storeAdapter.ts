import type { PlusProduct } from '@abstract/entitlement/types';

import type { NativeOffer, NativePurchase } from './native/NativeStoreBilling';
import type { StorePurchase } from './types';

export type PurchaseOrder = {
  product: PlusProduct;
  hasTrial: boolean;
  /** The active subscription that this order replaces at its renewal date. */
  replacedPurchase: StorePurchase | null;
};

/** The rules that differ between the App Store and Google Play. */
export type StoreAdapter = {
  productIds: Record<PlusProduct, string>;
  findOffer: (
    offers: NativeOffer[],
    product: PlusProduct,
  ) => NativeOffer | undefined;
  convertPurchases: (purchases: NativePurchase[]) => Promise<StorePurchase[]>;
  /** Called before a subscription purchase, and with `null` if it is abandoned. */
  recordOrder?: (order: PurchaseOrder | null) => Promise<void>;
};
