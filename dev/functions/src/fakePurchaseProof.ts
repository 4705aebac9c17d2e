import type { Purchase, PurchaseProof } from '@abstract/entitlement/types';

const FAKE_PROOF_PREFIX = 'fake:';

export type FakePurchase = Purchase & {
  /** Constant across renewals, and unique to one fake store account. */
  purchaseId: string;
  /** The server keeps the state with the latest `signedAt`. */
  signedAt: string;
  isFamilyShared?: boolean;
};

export function createFakePurchaseProof(purchase: FakePurchase): PurchaseProof {
  return {
    store: 'apple',
    signedTransaction: FAKE_PROOF_PREFIX + JSON.stringify(purchase),
  };
}

export function parseFakePurchaseProof(
  proof: PurchaseProof,
): FakePurchase | null {
  return proof.store === 'apple' &&
    proof.signedTransaction.startsWith(FAKE_PROOF_PREFIX)
    ? (JSON.parse(
        proof.signedTransaction.slice(FAKE_PROOF_PREFIX.length),
      ) as FakePurchase)
    : null;
}
