import type { LinkedDevice, SyncSpace } from '@abstract/spaces/types';

import { CallableError } from '../callables/CallableError';
import type { Caller } from '../callables/caller';
import type { UnitOfWork } from '../database/unitOfWork';
import { getUserIndex, updateUserIndex } from '../database/userIndex';
import { removeDevices } from './spaceDevices';
import { saveSpace } from './spaceRepository';

/** Removes a device. It returns only through a new sign-in or pair code. */
export async function revokeDevice(
  work: UnitOfWork,
  space: SyncSpace,
  { id, uid, ownerKey }: LinkedDevice,
): Promise<void> {
  await saveSpace(work, {
    ...removeDevices(space, device => device.id === id),
    revokedOwnerKeys: [...space.revokedOwnerKeys, ownerKey],
  });
  const { unlinkedOwnerKeys } = await getUserIndex(work, uid);
  await updateUserIndex(work, uid, {
    unlinkedOwnerKeys: [...new Set([...unlinkedOwnerKeys, ownerKey])],
  });
}

export function assertNotRevoked(space: SyncSpace, caller: Caller): void {
  if (space.revokedOwnerKeys.includes(caller.ownerKey)) {
    throw new CallableError(
      'deviceUnlinked',
      `ownerKey ${caller.ownerKey} is revoked`,
    );
  }
}
