import { isPurchaseActive } from '@abstract/entitlement/deriveEntitlement';
import type { PurchaseProof } from '@abstract/entitlement/types';

import { CallableError } from '../callables/CallableError';
import { assertAccount, type Caller, findUser } from '../callables/caller';
import type { CallableHandler } from '../callables/types';
import { runUnitOfWork } from '../database/unitOfWork';
import { updateUserIndex } from '../database/userIndex';
import type { ServerDependencies } from '../types';
import { convertToPurchase } from './purchaseStatus';
import { bindPurchase, recordPurchase } from './recordPurchase';
import { refreshEntitlement } from './refreshEntitlement';
import type { PurchaseUpdate } from './types';

async function verifyProof(
  dependencies: ServerDependencies,
  proof: PurchaseProof,
): Promise<PurchaseUpdate> {
  return proof.store === 'apple'
    ? (await dependencies.loadAppleVerifier()).verifyProof(proof)
    : (await dependencies.loadGoogleVerifier()).verifyProof(proof);
}

async function isOtherAccount(
  { auth }: ServerDependencies,
  caller: Caller,
  uid: string | null,
): Promise<boolean> {
  if (uid === null || uid === caller.uid) {
    return false;
  }
  return (await findUser(auth, uid))?.isAnonymous === false;
}

/** Records every acceptable proof, then throws the first refusal. */
export const setEntitlement: CallableHandler<'setEntitlement'> = async (
  dependencies,
  caller,
  { proofs, allowsTransfer },
) => {
  // A transfer starts an account's lapse, and an anonymous uid cannot use it.
  if (allowsTransfer) {
    assertAccount(caller);
  }
  const verifications = await Promise.allSettled(
    proofs.map(proof => verifyProof(dependencies, proof)),
  );

  const { entitlement, errors } = await runUnitOfWork(
    dependencies,
    async work => {
      const errors: unknown[] = [];
      for (const verification of verifications) {
        if (verification.status === 'rejected') {
          errors.push(verification.reason);
          continue;
        }
        const record = await recordPurchase(work, verification.value);
        if (
          allowsTransfer ||
          !(await isOtherAccount(dependencies, caller, record.uid))
        ) {
          await bindPurchase(work, record, caller.uid);
          continue;
        }
        const purchase = convertToPurchase(record);
        if (!purchase) {
          continue;
        }
        // The paper and stickers that the device placed still have to sync.
        await updateUserIndex(work, caller.uid, { hasVerifiedPurchase: true });
        if (isPurchaseActive(purchase, work.now)) {
          errors.push(
            new CallableError(
              'purchaseAlreadyBound',
              'The purchase is bound to another account and allowsTransfer is false',
            ),
          );
        }
      }
      return {
        entitlement: await refreshEntitlement(work, caller.uid),
        errors,
      };
    },
  );

  if (errors.length > 0) {
    throw errors[0];
  }
  return { entitlement };
};
