import { findDevice, removeDevices, revokeDevices } from './spaceDevices';
import { getOwnedSpace, saveSpace } from './spaceRepository';
import { CallableError } from '../callables/CallableError';
import type { CallableHandler } from '../callables/types';
import { runUnitOfWork } from '../database/unitOfWork';

export const unlinkDevice: CallableHandler<'unlinkDevice'> = (
  dependencies,
  caller,
  { spaceId, deviceId, targetDeviceId },
) =>
  runUnitOfWork(dependencies, async work => {
    const space = await getOwnedSpace(work, caller, spaceId);
    const target = findDevice(space, targetDeviceId);
    if (!target) {
      return null;
    }
    if (
      space.ownerKind === 'account' &&
      caller.uid !== space.accountUid &&
      caller.ownerKey !== target.ownerKey
    ) {
      throw new CallableError(
        'notAccountOwner',
        `Only accountUid can unlink targetDeviceId ${targetDeviceId}`,
      );
    }
    const unlinkDevices =
      targetDeviceId === deviceId ? removeDevices : revokeDevices;
    await saveSpace(
      work,
      unlinkDevices(space, ({ id }) => id === targetDeviceId),
    );
    return null;
  });
