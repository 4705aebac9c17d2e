import { FREE_ENTITLEMENT } from '@abstract/entitlement/deriveEntitlement';

import { CallableError } from '../callables/CallableError';
import type { CallableHandler } from '../callables/types';
import { runUnitOfWork, type UnitOfWork } from '../database/unitOfWork';
import {
  listPurchaseRecords,
  savePurchaseRecord,
} from '../purchases/purchaseRepository';
import { assertNotRevoked } from '../spaces/deviceRevocation';
import { removeDevices } from '../spaces/spaceDevices';
import {
  deleteSpace,
  findAccountSpace,
  listMemberSpaces,
  saveSpace,
} from '../spaces/spaceRepository';

async function deleteUserData(work: UnitOfWork, uid: string): Promise<void> {
  const accountSpace = await findAccountSpace(work, uid);
  if (accountSpace) {
    await deleteSpace(work, accountSpace);
  }
  // A deleted user's ID token passes rules until it expires.
  for (const space of await listMemberSpaces(work, uid)) {
    await saveSpace(
      work,
      removeDevices(space, device => device.uid === uid),
    );
  }
  for (const record of await listPurchaseRecords(work, uid)) {
    await savePurchaseRecord(work, { ...record, uid: null });
  }
  work.set('entitlements', uid, FREE_ENTITLEMENT);
  work.delete('users', uid);
}

export const deleteAccount: CallableHandler<'deleteAccount'> = async (
  dependencies,
  caller,
  { appleAuthorization },
) => {
  const accountSpace = await runUnitOfWork(dependencies, work =>
    findAccountSpace(work, caller.uid),
  );
  if (accountSpace) {
    assertNotRevoked(accountSpace, caller);
  }

  if (caller.appleUserId) {
    if (!appleAuthorization) {
      throw new CallableError(
        'appleAuthorizationRequired',
        'appleAuthorization is required for an account with provider apple.com',
      );
    }
    const revokeAppleTokens = await dependencies.loadAppleTokenRevoker();
    await revokeAppleTokens(appleAuthorization, caller.appleUserId);
  }

  // The data goes first, so that the caller can retry after any failure.
  await runUnitOfWork(dependencies, work => deleteUserData(work, caller.uid));
  await dependencies.auth.deleteUser(caller.uid);
  // Every signed-in device listens to this document, and then checks its user.
  await dependencies.firestore.doc(`entitlements/${caller.uid}`).delete();
  return null;
};
