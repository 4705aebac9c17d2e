import type { UnitOfWork } from '../database/unitOfWork';
import { getPurchaseRecord, savePurchaseRecord } from './purchaseRepository';
import { mergePurchaseStatus } from './purchaseStatus';
import { refreshEntitlement } from './refreshEntitlement';
import type { PurchaseRecord, PurchaseUpdate } from './types';

async function saveAndRefresh(
  work: UnitOfWork,
  record: PurchaseRecord,
): Promise<void> {
  await savePurchaseRecord(work, record);
  if (!record.uid) {
    return;
  }
  // Plan changes can be reported in any order, so a successor may be stored
  // before its predecessor is bound.
  const successor =
    record.successorId && (await getPurchaseRecord(work, record.successorId));
  if (successor && successor.uid === null) {
    await saveAndRefresh(work, { ...successor, uid: record.uid });
  }
  await refreshEntitlement(work, record.uid);
}

/** Merges `update` and refreshes the entitlement of the uid it is bound to. */
export async function recordPurchase(
  work: UnitOfWork,
  update: PurchaseUpdate,
): Promise<PurchaseRecord> {
  const stored = await getPurchaseRecord(work, update.id);
  await saveAndRefresh(work, mergePurchaseStatus(stored, update));

  if (update.predecessor) {
    const { id, replacedAt } = update.predecessor;
    const predecessor = await getPurchaseRecord(work, id);
    await saveAndRefresh(work, {
      ...mergePurchaseStatus(predecessor, { voidedAt: replacedAt }),
      successorId: update.id,
    });
  }
  return getPurchaseRecord(work, update.id);
}

/**
 * Binds `record` to `uid`. Its previous holder keeps a copy that ends now, so
 * that holder's cloud maps get the full lapse timeline.
 */
export async function bindPurchase(
  work: UnitOfWork,
  record: PurchaseRecord,
  uid: string,
): Promise<void> {
  await saveAndRefresh(work, { ...record, uid });
  if (record.uid && record.uid !== uid) {
    const voidedAt = new Date(work.now).toISOString();
    await saveAndRefresh(work, {
      ...mergePurchaseStatus(record, { voidedAt }),
      id: `${record.id}:transferredFrom:${record.uid}`,
      successorId: null,
    });
  }
}
