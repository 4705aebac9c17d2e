import { CallableError } from '../callables/CallableError';
import type { CallableHandler } from '../callables/types';
import { runUnitOfWork } from '../database/unitOfWork';
import { revokeDevice } from './deviceRevocation';
import { findDevice, removeDevices } from './spaceDevices';
import { getOwnedSpace, saveSpace } from './spaceRepository';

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
    if (targetDeviceId === deviceId) {
      await saveSpace(
        work,
        removeDevices(space, ({ id }) => id === deviceId),
      );
    } else {
      await revokeDevice(work, space, target);
    }
    return null;
  });
