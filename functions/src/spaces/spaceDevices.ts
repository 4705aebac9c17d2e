import { randomUUID } from 'node:crypto';

import type { DeviceIdentity } from '@abstract/callables/types';
import type {
  LinkedDevice,
  SpaceDeadlines,
  SyncSpace,
} from '@abstract/spaces/types';

import type { SignIn } from '../callables/caller';

export const NO_DEADLINES: SpaceDeadlines = {
  writableUntil: null,
  readableUntil: null,
  deletionNoticeAt: null,
  deletionAt: null,
};

export function createEmptySpace(now: number): SyncSpace {
  return {
    ...NO_DEADLINES,
    id: randomUUID(),
    ownerKind: 'pair',
    accountUid: null,
    createdAt: new Date(now).toISOString(),
    devicesById: {},
    deviceIds: [],
    ownerKeys: [],
    revokedOwnerKeys: [],
    allowsPlusContent: false,
    pairCodeCount: 0,
  };
}

/** Returns the devices of `space` in the order in which they joined. */
export function listDevices(space: SyncSpace): LinkedDevice[] {
  return space.deviceIds.flatMap(id => space.devicesById[id] ?? []);
}

export function findDevice(
  space: SyncSpace,
  deviceId: string,
): LinkedDevice | undefined {
  return listDevices(space).find(({ id }) => id === deviceId);
}

function replaceDevices(space: SyncSpace, devices: LinkedDevice[]): SyncSpace {
  return {
    ...space,
    devicesById: Object.fromEntries(devices.map(device => [device.id, device])),
    deviceIds: devices.map(({ id }) => id),
    ownerKeys: devices.map(({ ownerKey }) => ownerKey),
  };
}

/** Adds the device, or updates its name and sign-in if it is already linked. */
export function upsertDevice(
  space: SyncSpace,
  { uid, ownerKey }: SignIn,
  { deviceId, deviceName }: DeviceIdentity,
  now: number,
): SyncSpace {
  const fields = { id: deviceId, name: deviceName, uid, ownerKey };
  const devices = listDevices(space).map(device =>
    device.id === deviceId ? { ...device, ...fields } : device,
  );
  if (!space.deviceIds.includes(deviceId)) {
    devices.push({ ...fields, linkedAt: new Date(now).toISOString() });
  }
  return {
    ...replaceDevices(space, devices),
    revokedOwnerKeys: space.revokedOwnerKeys.filter(key => key !== ownerKey),
  };
}

export function removeDevices(
  space: SyncSpace,
  shouldRemove: (device: LinkedDevice) => boolean,
): SyncSpace {
  return replaceDevices(
    space,
    listDevices(space).filter(device => !shouldRemove(device)),
  );
}
