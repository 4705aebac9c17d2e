import { deriveEntitlement } from '@abstract/entitlement/deriveEntitlement';
import { getLapseTimeline } from '@abstract/entitlement/entitlementState';
import type { Entitlement } from '@abstract/entitlement/types';

import type { UnitOfWork } from '../database/unitOfWork';
import { getUserIndex, updateUserIndex } from '../database/userIndex';
import { NO_DEADLINES } from '../spaces/spaceDevices';
import {
  findAccountSpace,
  listMemberSpaces,
  saveSpace,
} from '../spaces/spaceRepository';
import { listPurchaseRecords } from './purchaseRepository';
import { convertToPurchase } from './purchaseStatus';

/**
 * Derives the entitlement of `uid` from its purchases, and writes it with
 * everything that depends on it: space fields and the next lapse check.
 */
export async function refreshEntitlement(
  work: UnitOfWork,
  uid: string,
): Promise<Entitlement> {
  const records = await listPurchaseRecords(work, uid);
  const entitlement = deriveEntitlement(
    records.flatMap(record => convertToPurchase(record) ?? []),
    work.now,
  );
  const { hasVerifiedPurchase } = await getUserIndex(work, uid);
  if (entitlement.product === null && !hasVerifiedPurchase) {
    return entitlement;
  }
  for (const space of await listMemberSpaces(work, uid)) {
    await saveSpace(work, { ...space, allowsPlusContent: true });
  }

  const accountSpace = await findAccountSpace(work, uid);
  const stored = await work.get('entitlements', uid);
  work.set('entitlements', uid, {
    ...entitlement,
    hadAccountSpace: accountSpace !== null || stored?.hadAccountSpace === true,
  });

  const timeline = getLapseTimeline(entitlement);
  const deadlines = timeline ?? NO_DEADLINES;
  if (accountSpace) {
    await saveSpace(work, { ...accountSpace, ...deadlines });
  }

  // The states between these two checks follow from the dates alone.
  const deletionAt = accountSpace ? deadlines.deletionAt : null;
  await updateUserIndex(work, uid, {
    lapseCheckAt: entitlement.plus ? deadlines.writableUntil : deletionAt,
  });
  return entitlement;
}
