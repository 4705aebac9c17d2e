import type { DeviceIdentity } from '@abstract/callables/types';
import { MAX_PAIR_DEVICE_COUNT } from '@abstract/spaces/constants';
import type { SyncSpace } from '@abstract/spaces/types';

import { CallableError } from '../callables/CallableError';
import type { Caller } from '../callables/caller';
import type { UnitOfWork } from '../database/unitOfWork';
import { refreshEntitlement } from '../purchases/refreshEntitlement';
import { removeDevices, upsertDevice } from './spaceDevices';
import { listDeviceSpaces, saveSpace } from './spaceRepository';

function createAccountSpaceError(): CallableError {
  return new CallableError(
    'accountSpace',
    'A space with ownerKind "account" does not use pair codes',
  );
}

export function assertPairCapacity(space: SyncSpace): void {
  if (space.ownerKind === 'account') {
    throw createAccountSpaceError();
  }
  if (space.deviceIds.length >= MAX_PAIR_DEVICE_COUNT) {
    throw new CallableError(
      'spaceFull',
      `This space already has ${MAX_PAIR_DEVICE_COUNT} devices.`,
    );
  }
}

/**
 * Links `device` to `pairSpace` and takes it out of its other spaces. A device
 * in an account space can pair only after that space has lapsed.
 */
export async function joinPairSpace(
  work: UnitOfWork,
  pairSpace: SyncSpace,
  caller: Caller,
  device: DeviceIdentity,
): Promise<void> {
  const spaces = await listDeviceSpaces(work, caller, device.deviceId);
  for (const space of spaces.filter(({ id }) => id !== pairSpace.id)) {
    const hasLapsed = work.now >= (space.writableUntil ?? Infinity);
    if (space.ownerKind === 'account' && !hasLapsed) {
      throw createAccountSpaceError();
    }
    await saveSpace(
      work,
      removeDevices(space, ({ id }) => id === device.deviceId),
    );
  }
  await saveSpace(work, upsertDevice(pairSpace, caller, device, work.now));
  await refreshEntitlement(work, caller.uid);
}
