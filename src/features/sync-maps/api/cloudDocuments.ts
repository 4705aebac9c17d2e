import * as z from 'zod';

import { schemaByCollection } from '@abstract/records/schemas';
import type { CollectionName } from '@abstract/records/types';
import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';

import type { CloudEntry, CloudRecords } from './types';

/** The fields of a document that are not part of its record. */
const envelopeSchema = z.object({
  schemaVersion: z.int().optional(),
  origin: z
    .object({
      spaceId: z.string(),
      updatedAt: z.string(),
      updatedBy: z.string(),
      schemaVersion: z.int(),
      baseValues: z.record(z.string(), z.unknown()).optional(),
    })
    .optional(),
  firstUpload: z
    .object({
      recordCount: z.int(),
      startTime: z.number(),
    })
    .optional(),
});

/** Returns the fields of the document for `entry`, except `syncedAt`. */
export function encodeCloudDocument({
  record,
  origin,
  firstUpload,
}: CloudEntry) {
  return {
    ...record,
    schemaVersion: RECORD_SCHEMA_VERSION,
    ...(origin && { origin }),
    ...(firstUpload && { firstUpload }),
  };
}

export function parseCloudDocuments(
  collection: CollectionName,
  documents: { id: string; data: () => unknown }[],
): CloudRecords {
  const records: CloudRecords = { keys: [], entries: [] };
  for (const document of documents) {
    const data = document.data();
    const record = schemaByCollection[collection].safeParse(data).data;
    const envelope = envelopeSchema.safeParse(data).data;
    const { schemaVersion = 1, ...metadata } = envelope ?? {};
    records.keys.push(`${collection}/${document.id}`);
    if (record) {
      records.entries.push({ collection, record, ...metadata } as CloudEntry);
    }
    if (!record || !envelope || schemaVersion > RECORD_SCHEMA_VERSION) {
      records.hasNewerRecords = true;
    }
  }
  return records;
}
