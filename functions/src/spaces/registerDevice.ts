import type { DeviceIdentity } from '@abstract/callables/types';
import type { SyncSpace } from '@abstract/spaces/types';

import { type Caller, type SignIn, verifySignIn } from '../callables/caller';
import type { CallableHandler } from '../callables/types';
import { runUnitOfWork, type UnitOfWork } from '../database/unitOfWork';
import { refreshEntitlement } from '../purchases/refreshEntitlement';
import { detectReadableMap } from './detectReadableMap';
import { assertNotRevoked } from './deviceRevocation';
import { createEmptySpace, upsertDevice } from './spaceDevices';
import {
  findAccountSpace,
  listDeviceSpaces,
  saveSpace,
} from './spaceRepository';

/**
 * Moves the membership that `device` obtained by pair code to the caller's
 * current sign-in. A membership in the account space of `linkedSignIn` never
 * moves: the next user of the device must not inherit it.
 */
async function renewPairing(
  work: UnitOfWork,
  caller: Caller,
  device: DeviceIdentity,
  linkedSignIn: SignIn,
): Promise<SyncSpace | undefined> {
  const spaces = await listDeviceSpaces(work, linkedSignIn, device.deviceId);
  const space = spaces.find(
    ({ accountUid }) => accountUid !== linkedSignIn.uid,
  );
  if (space) {
    await saveSpace(work, upsertDevice(space, caller, device, work.now));
  }
  return space;
}

async function assignSpace(
  work: UnitOfWork,
  caller: Caller,
  device: DeviceIdentity,
  previousSignIn: SignIn | null,
): Promise<{ space: SyncSpace; canUpgrade: boolean } | null> {
  const pairedSpace =
    (previousSignIn &&
      (await renewPairing(work, caller, device, previousSignIn))) ||
    (await renewPairing(work, caller, device, caller));
  const { plus } = await refreshEntitlement(work, caller.uid);
  const hasAccountSync = plus && !caller.isAnonymous;
  const accountSpace = await findAccountSpace(work, caller.uid);

  if (pairedSpace) {
    const { ownerKind } = pairedSpace;
    const canUpgrade = hasAccountSync && !accountSpace && ownerKind === 'pair';
    // A sign-in alone does not take a device out of another account's space.
    const keepsLink = ownerKind === 'account' && previousSignIn !== null;
    if (canUpgrade || keepsLink || !hasAccountSync) {
      return { space: pairedSpace, canUpgrade };
    }
  }
  if (!accountSpace && !hasAccountSync) {
    return null;
  }

  const space: SyncSpace = {
    ...(accountSpace ?? createEmptySpace(work.now)),
    ownerKind: 'account',
    accountUid: caller.uid,
    accountEmail: caller.email,
  };
  assertNotRevoked(space, caller);
  await saveSpace(work, upsertDevice(space, caller, device, work.now));
  await refreshEntitlement(work, caller.uid);
  return { space, canUpgrade: false };
}

export const registerDevice: CallableHandler<'registerDevice'> = async (
  dependencies,
  caller,
  { previousIdToken, ...device },
) => {
  const previousSignIn = previousIdToken
    ? await verifySignIn(dependencies.auth, previousIdToken)
    : null;
  const assignment = await runUnitOfWork(dependencies, work =>
    assignSpace(work, caller, device, previousSignIn),
  );
  if (!assignment) {
    return { spaceId: null };
  }
  const { space, canUpgrade } = assignment;
  return {
    spaceId: space.id,
    ownerKind: space.ownerKind,
    canUpgrade,
    hasMaps: await detectReadableMap(dependencies, space),
  };
};
