import type { UserIndex } from './types';
import type { UnitOfWork } from './unitOfWork';

const EMPTY_USER_INDEX: UserIndex = {
  accountSpaceId: null,
  memberSpaceIds: [],
  unlinkedOwnerKeys: [],
  purchaseIds: [],
  hasVerifiedPurchase: false,
  lapseCheckAt: null,
};

type IdListField = 'memberSpaceIds' | 'purchaseIds';

export async function getUserIndex(
  work: UnitOfWork,
  uid: string,
): Promise<UserIndex> {
  return { ...EMPTY_USER_INDEX, ...(await work.get('users', uid)) };
}

export async function updateUserIndex(
  work: UnitOfWork,
  uid: string,
  fields: Partial<UserIndex>,
): Promise<void> {
  work.set('users', uid, { ...(await getUserIndex(work, uid)), ...fields });
}

/** Moves `id` from the `field` lists of `previousUids` to those of `uids`. */
export async function reindexDocument(
  work: UnitOfWork,
  field: IdListField,
  id: string,
  previousUids: string[],
  uids: string[],
): Promise<void> {
  for (const uid of new Set([...previousUids, ...uids])) {
    const isAdded = uids.includes(uid);
    if (isAdded !== previousUids.includes(uid)) {
      const ids = (await getUserIndex(work, uid))[field];
      await updateUserIndex(work, uid, {
        [field]: isAdded ? [...ids, id] : ids.filter(other => other !== id),
      });
    }
  }
}
