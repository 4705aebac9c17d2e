import type { SyncSpace } from '@abstract/spaces/types';

import { CallableError } from '../callables/CallableError';
import type { Caller, SignIn } from '../callables/caller';
import { getDocuments, type UnitOfWork } from '../database/unitOfWork';
import {
  getUserIndex,
  reindexDocument,
  updateUserIndex,
} from '../database/userIndex';
import { findDevice, listDevices } from './spaceDevices';

export async function findAccountSpace(
  work: UnitOfWork,
  uid: string,
): Promise<SyncSpace | null> {
  const { accountSpaceId } = await getUserIndex(work, uid);
  return accountSpaceId ? work.get('spaces', accountSpaceId) : null;
}

/** Returns the spaces that contain a device of `uid`. */
export async function listMemberSpaces(
  work: UnitOfWork,
  uid: string,
): Promise<SyncSpace[]> {
  const { memberSpaceIds } = await getUserIndex(work, uid);
  return getDocuments(work, 'spaces', memberSpaceIds);
}

/**
 * Returns the spaces in which `deviceId` is linked under `uid`. A sign-in that
 * was unlinked knows the ids of the account's other devices, so it matches only
 * a device with its own `ownerKey`.
 */
export async function listDeviceSpaces(
  work: UnitOfWork,
  { uid, ownerKey }: SignIn,
  deviceId: string,
): Promise<SyncSpace[]> {
  const { unlinkedOwnerKeys } = await getUserIndex(work, uid);
  return (await listMemberSpaces(work, uid)).filter(space => {
    const device = findDevice(space, deviceId);
    return unlinkedOwnerKeys.includes(ownerKey)
      ? device?.ownerKey === ownerKey
      : device?.uid === uid;
  });
}

export async function getOwnedSpace(
  work: UnitOfWork,
  caller: Caller,
  spaceId: string,
): Promise<SyncSpace> {
  const space = await work.get('spaces', spaceId);
  if (!space?.ownerKeys.includes(caller.ownerKey)) {
    throw new CallableError(
      'deviceUnlinked',
      `ownerKey ${caller.ownerKey} is not an owner of spaceId ${spaceId}`,
    );
  }
  return space;
}

function listMemberUids(space: SyncSpace | null): string[] {
  return space ? listDevices(space).map(({ uid }) => uid) : [];
}

async function reindexMembers(
  work: UnitOfWork,
  spaceId: string,
  uids: string[],
): Promise<void> {
  const previousUids = listMemberUids(await work.get('spaces', spaceId));
  await reindexDocument(work, 'memberSpaceIds', spaceId, previousUids, uids);
}

/** The `deleteSpaceRecords` trigger then deletes the space's records. */
export async function deleteSpace(
  work: UnitOfWork,
  space: SyncSpace,
): Promise<void> {
  await reindexMembers(work, space.id, []);
  if (space.accountUid) {
    await updateUserIndex(work, space.accountUid, { accountSpaceId: null });
  }
  work.delete('spaces', space.id);
}

/** Writes `space`, or deletes it if it is a pair space without devices. */
export async function saveSpace(
  work: UnitOfWork,
  space: SyncSpace,
): Promise<void> {
  if (space.ownerKind === 'pair' && space.deviceIds.length === 0) {
    return deleteSpace(work, space);
  }
  await reindexMembers(work, space.id, listMemberUids(space));
  if (space.accountUid) {
    await updateUserIndex(work, space.accountUid, { accountSpaceId: space.id });
  }
  work.set('spaces', space.id, space);
}
