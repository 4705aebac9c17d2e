import {
  APPLE_PRODUCT_IDS,
  findAppleProduct,
} from '@abstract/entitlement/storeProducts';
import type { PlusProduct } from '@abstract/entitlement/types';

import type { NativePurchase } from './native/NativeStoreBilling';
import type { StoreAdapter } from './storeAdapter';
import type { StorePurchase } from './types';

/** The plans of one subscription group supersede each other. */
const PRODUCT_GROUPS: PlusProduct[][] = [['monthly', 'annual'], ['lifetime']];

function formatTime(time: number | undefined): string | null {
  return time === undefined ? null : new Date(time).toISOString();
}

function convertTransaction(transaction: NativePurchase): StorePurchase[] {
  const { productId, signedTransaction, signedRenewalInfo } = transaction;
  const { expirationTime, gracePeriodEndTime = 0 } = transaction;
  const product = findAppleProduct(productId);
  if (!product || !signedTransaction || transaction.isFamilyShared) {
    return [];
  }
  // Without renewal information, assume a renewal so that the user is warned.
  const renewingProduct =
    transaction.isAutoRenewing === false
      ? null
      : findAppleProduct(transaction.renewalProductId ?? productId);
  return [
    {
      product,
      trialEndsAt: transaction.isTrial ? formatTime(expirationTime) : null,
      expiresAt: formatTime(
        expirationTime && Math.max(expirationTime, gracePeriodEndTime),
      ),
      revokedAt: formatTime(transaction.revocationTime),
      renewingProduct: renewingProduct === 'lifetime' ? null : renewingProduct,
      proof: {
        store: 'apple',
        signedTransaction,
        signedRenewalInfo: signedRenewalInfo ?? null,
      },
      isPlanKnown: true,
    },
  ];
}

export const appStoreAdapter: StoreAdapter = {
  productIds: APPLE_PRODUCT_IDS,
  findOffer: (offers, product) =>
    offers.find(({ productId }) => productId === APPLE_PRODUCT_IDS[product]),
  convertPurchases(transactions) {
    const purchases = [...transactions]
      .sort((first, second) => second.purchaseTime - first.purchaseTime)
      .flatMap(convertTransaction);
    return Promise.resolve(
      PRODUCT_GROUPS.flatMap(
        group => purchases.find(({ product }) => group.includes(product)) ?? [],
      ),
    );
  },
};
