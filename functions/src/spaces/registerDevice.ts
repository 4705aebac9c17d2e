import type { DeviceIdentity } from '@abstract/callables/types';
import type { SyncSpace } from '@abstract/spaces/types';

import {
  assertNotRevoked,
  createEmptySpace,
  upsertDevice,
} from './spaceDevices';
import {
  findAccountSpace,
  listDeviceSpaces,
  saveSpace,
} from './spaceRepository';
import { type Caller, findTokenUid } from '../callables/caller';
import type { CallableHandler } from '../callables/types';
import { runUnitOfWork, type UnitOfWork } from '../database/unitOfWork';
import { refreshEntitlement } from '../purchases/refreshEntitlement';

/**
 * Moves the membership that `device` obtained by pair code to the caller's
 * current sign-in. A membership in the account space of `linkedUid` never
 * moves: the next user of the device must not inherit it.
 */
async function renewPairing(
  work: UnitOfWork,
  caller: Caller,
  device: DeviceIdentity,
  linkedUid: string,
): Promise<SyncSpace | undefined> {
  const spaces = await listDeviceSpaces(work, linkedUid, device.deviceId);
  const space = spaces.find(({ accountUid }) => accountUid !== linkedUid);
  if (space) {
    await saveSpace(work, upsertDevice(space, caller, device, work.now));
  }
  return space;
}

export const registerDevice: CallableHandler<'registerDevice'> = async (
  dependencies,
  caller,
  { previousIdToken, ...device },
) => {
  const previousUid = previousIdToken
    ? await findTokenUid(dependencies.auth, previousIdToken)
    : null;

  return runUnitOfWork(dependencies, async work => {
    const pairedSpace =
      (previousUid &&
        (await renewPairing(work, caller, device, previousUid))) ||
      (await renewPairing(work, caller, device, caller.uid));
    const { plus } = await refreshEntitlement(work, caller.uid);
    const hasAccountSync = plus && !caller.isAnonymous;
    const accountSpace = await findAccountSpace(work, caller.uid);

    if (pairedSpace) {
      const { id: spaceId, ownerKind } = pairedSpace;
      const canUpgrade =
        hasAccountSync && !accountSpace && ownerKind === 'pair';
      if (canUpgrade || !hasAccountSync) {
        return { spaceId, ownerKind, canUpgrade };
      }
    }
    if (!accountSpace && !hasAccountSync) {
      return { spaceId: null };
    }

    const space: SyncSpace = accountSpace ?? {
      ...createEmptySpace(work.now),
      ownerKind: 'account',
      accountUid: caller.uid,
    };
    assertNotRevoked(space, caller);
    await saveSpace(work, upsertDevice(space, caller, device, work.now));
    await refreshEntitlement(work, caller.uid);
    return { spaceId: space.id, ownerKind: space.ownerKind, canUpgrade: false };
  });
};
