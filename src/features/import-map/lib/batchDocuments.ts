import type { MapDocument } from '@abstract/records/types';

/** Bounds the memory and the duration of one write. */
const MAX_BATCH_RECORD_COUNT = 12_000;

/** Groups `documents` for storage. Batches double from one map, so the first appear early. */
export function* batchDocuments(
  documents: Iterable<MapDocument>,
): Iterable<MapDocument[]> {
  let batch: MapDocument[] = [];
  let recordCount = 0;
  let maxMapCount = 1;
  for (const document of documents) {
    batch.push(document);
    recordCount += document.nodes.size + document.decorations.size;
    if (batch.length >= maxMapCount || recordCount >= MAX_BATCH_RECORD_COUNT) {
      yield batch;
      maxMapCount = 2 * batch.length;
      batch = [];
      recordCount = 0;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
