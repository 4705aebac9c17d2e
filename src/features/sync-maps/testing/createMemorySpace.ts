import { DAY_MS } from '@abstract/entitlement/constants';
import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';
import { schemaByCollection } from '@abstract/records/schemas';
import type { RecordEntry } from '@abstract/records/types';
import {
  compareVersions,
  RECORD_SCHEMA_VERSION,
} from '@abstract/records/versions';
import { getRecordKey } from '@entities/map/api/store/storedMap';
import { isPlusEntry } from '@entities/map/lib/isPlusEntry';
import { createEmitter } from '@shared/lib/createEmitter';
import { createId } from '@shared/lib/createId';

import { RemoteError } from '../api/types';

/** The server side of a space: its documents, its rules and its scheduled purge. */
export function createMemorySpace() {
  const documents = new Map();
  const commitEmitter = createEmitter<RecordEntry[]>();

  function isAllowed(entry, schemaVersion) {
    const document = documents.get(getRecordKey(entry));
    const stored = document?.entry.record;
    return (
      schemaVersion >= (document?.schemaVersion ?? 1) &&
      schemaByCollection[entry.collection].safeParse(entry.record).success &&
      (space.allowsPlusContent || !isPlusEntry(entry)) &&
      (!stored || compareVersions(entry.record, stored) >= 0) &&
      (!stored?.purgeRequestedAt || entry.record.purgeRequestedAt)
    );
  }

  const space = {
    id: createId(),
    documents,
    images: new Map(),
    allowsPlusContent: false,
    readCount: 0,
    writeCount: 0,
    subscribeToCommits: commitEmitter.subscribe,
    listEntries: () => [...documents.values()].map(({ entry }) => entry),

    commitEntries(
      entries: RecordEntry[],
      syncedAt: number,
      { schemaVersion = RECORD_SCHEMA_VERSION, connection } = {},
    ) {
      const refusedEntry = entries.find(
        entry => !isAllowed(entry, schemaVersion),
      );
      if (refusedEntry) {
        throw new RemoteError(
          'refused',
          `rules refuse ${getRecordKey(refusedEntry)}`,
        );
      }
      entries.forEach(entry =>
        documents.set(getRecordKey(entry), {
          entry,
          syncedAt,
          schemaVersion,
          connection,
        }),
      );
      space.writeCount += entries.length;
      commitEmitter.emit(entries);
    },

    purgeTombstones() {
      const cutoff = Date.now() - TOMBSTONE_RETENTION_DAYS * DAY_MS;
      const isExpired = document =>
        document?.entry.record.deletedAt && document.syncedAt < cutoff;
      [...documents]
        .filter(([, document]) => {
          const map = documents.get(`maps/${document.entry.record.mapId}`);
          return (
            isExpired(document) ||
            isExpired(map) ||
            map?.entry.record.purgeRequestedAt
          );
        })
        .forEach(([key]) => documents.delete(key));
    },
  };
  return space;
}
