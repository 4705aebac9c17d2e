import type { LinkedDevice, SyncSpace } from '@abstract/spaces/types';

import { CallableError } from '../callables/CallableError';
import { assertAccount } from '../callables/caller';
import type { CallableHandler } from '../callables/types';
import { runUnitOfWork } from '../database/unitOfWork';
import { refreshEntitlement } from '../purchases/refreshEntitlement';
import { assertNotRevoked, revokeDevice } from './deviceRevocation';
import {
  findDevice,
  listDevices,
  removeDevices,
  upsertDevice,
} from './spaceDevices';
import { findAccountSpace, getOwnedSpace, saveSpace } from './spaceRepository';

function getOwnDevice(
  space: SyncSpace,
  uid: string,
  deviceId: string,
): LinkedDevice {
  const device = findDevice(space, deviceId);
  if (device?.uid !== uid) {
    throw new CallableError(
      'deviceUnlinked',
      `deviceId ${deviceId} is not linked under uid ${uid}`,
    );
  }
  return device;
}

export const upgradeToAccountSpace: CallableHandler<'upgradeToAccountSpace'> = (
  dependencies,
  caller,
  { spaceId, deviceId, keepsPairedDevice },
) =>
  runUnitOfWork(dependencies, async work => {
    assertAccount(caller);
    if (!(await refreshEntitlement(work, caller.uid)).plus) {
      throw new CallableError('plusRequired', `uid ${caller.uid} has no Plus`);
    }

    const accountSpace = await findAccountSpace(work, caller.uid);
    if (accountSpace) {
      assertNotRevoked(accountSpace, caller);
      const previousSpace = await work.get('spaces', spaceId);
      const isRetry =
        accountSpace.deviceIds.includes(deviceId) &&
        (spaceId === accountSpace.id ||
          !previousSpace?.deviceIds.includes(deviceId));
      if (isRetry) {
        return { spaceId: accountSpace.id };
      }
    }

    const space = await getOwnedSpace(work, caller, spaceId);
    const deviceName = getOwnDevice(space, caller.uid, deviceId).name;
    if (accountSpace) {
      await saveSpace(
        work,
        removeDevices(space, ({ id }) => id === deviceId),
      );
      await saveSpace(
        work,
        upsertDevice(accountSpace, caller, { deviceId, deviceName }, work.now),
      );
      return { spaceId: accountSpace.id };
    }

    if (space.ownerKind === 'account') {
      throw new CallableError(
        'notAccountOwner',
        `spaceId ${spaceId} belongs to another account`,
      );
    }
    const upgradedSpace: SyncSpace = {
      ...space,
      ownerKind: 'account',
      accountUid: caller.uid,
      accountEmail: caller.email,
    };
    await saveSpace(work, upgradedSpace);
    const pairedDevice = listDevices(space).find(({ id }) => id !== deviceId);
    if (pairedDevice && !keepsPairedDevice) {
      await revokeDevice(work, upgradedSpace, pairedDevice);
    }
    await refreshEntitlement(work, caller.uid);
    return { spaceId };
  });
