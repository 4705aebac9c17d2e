import type { PurchaseProof } from '@abstract/entitlement/types';

import { CallableError } from '../../../functions/src/callables/CallableError';
import type {
  AppleVerifier,
  GoogleVerifier,
  PurchaseUpdate,
} from '../../../functions/src/purchases/types';
import { parseFakePurchaseProof } from './fakePurchaseProof';

function readFakeProof(proof: PurchaseProof): PurchaseUpdate {
  const purchase = parseFakePurchaseProof(proof);
  if (!purchase) {
    throw new CallableError('purchaseInvalid', 'proof is not a fake proof');
  }
  if (purchase.isFamilyShared) {
    throw new CallableError('purchaseFamilyShared', 'isFamilyShared is true');
  }
  const { product, trialEndsAt, expiresAt, revokedAt, renewingProduct } =
    purchase;
  const verifiedAt = Date.parse(purchase.signedAt);
  return {
    id: `fake:${encodeURIComponent(purchase.purchaseId)}`,
    period: {
      product,
      trialEndsAt,
      expiresAt,
      revokedAt,
      sequenceNumber: 0,
      verifiedAt,
    },
    renewal: { renewingProduct, gracePeriodEndsAt: null, verifiedAt },
    voidedAt: null,
  };
}

/** Accepts the unsigned proofs of FakeBilling, which sends no notifications. */
export const fakePurchaseVerifier: AppleVerifier & GoogleVerifier = {
  verifyProof: (proof: PurchaseProof) =>
    Promise.resolve(proof).then(readFakeProof),
  verifyNotification: () => Promise.resolve(null),
};
