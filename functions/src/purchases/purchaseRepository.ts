import { getDocuments, type UnitOfWork } from '../database/unitOfWork';
import { getUserIndex, reindexDocument } from '../database/userIndex';
import type { PurchaseRecord } from './types';

/** Returns an empty, unbound record if `id` is not stored. */
export async function getPurchaseRecord(
  work: UnitOfWork,
  id: string,
): Promise<PurchaseRecord> {
  return (
    (await work.get('purchases', id)) ?? {
      id,
      uid: null,
      period: null,
      renewal: null,
      voidedAt: null,
      successorId: null,
      maxGracePeriodEndsAt: null,
    }
  );
}

export async function listPurchaseRecords(
  work: UnitOfWork,
  uid: string,
): Promise<PurchaseRecord[]> {
  const { purchaseIds } = await getUserIndex(work, uid);
  return getDocuments(work, 'purchases', purchaseIds);
}

export async function savePurchaseRecord(
  work: UnitOfWork,
  record: PurchaseRecord,
): Promise<void> {
  const { uid: previousUid } = await getPurchaseRecord(work, record.id);
  await reindexDocument(
    work,
    'purchaseIds',
    record.id,
    previousUid ? [previousUid] : [],
    record.uid ? [record.uid] : [],
  );
  work.set('purchases', record.id, record);
}
