import type { AnyRecord } from '@abstract/records/types';
import type { KeyValueStorage } from '@shared/services/storage/types';

import type {
  MapVersion,
  VersionChange,
  VersionHeader,
} from '../../lib/versions/types';
import {
  getChangeKey,
  getPresentRecord,
} from '../../lib/versions/versionChanges';
import { findStoredEntry } from '../store/storedMap';
import type { RecordKey, StoredMap } from '../store/types';
import { decodeVersionSegment } from './versionCodec';
import { listVersionKeys } from './versionLog';

type StoredVersion = {
  header: VersionHeader;
  rows: Map<RecordKey, Omit<VersionChange, 'after'>>;
};

async function readStoredVersions(
  storage: KeyValueStorage,
  { mapId, versionLog }: StoredMap,
): Promise<StoredVersion[]> {
  const keys = listVersionKeys(mapId, versionLog);
  const values = await storage.getMany(keys);
  let versions: StoredVersion[] = [];
  for (const key of keys) {
    const segment = decodeVersionSegment(mapId, values[key] ?? '');
    // A version is built from all later ones, so none before a gap is usable.
    versions = segment ? versions : [];
    for (const row of segment ?? []) {
      const rows = versions.at(-1)?.rows;
      if ('trigger' in row) {
        versions.push({ header: row, rows: new Map() });
      } else if (!rows?.has(getChangeKey(row))) {
        // Each tab and each launch stores a record again; the first row counts.
        rows?.set(getChangeKey(row), row);
      }
    }
  }
  return versions;
}

/** Reads the versions of `storedMap`, oldest first. The map's lock must be held. */
export async function readVersions(
  storage: KeyValueStorage,
  storedMap: StoredMap,
): Promise<MapVersion[]> {
  const laterRecords = new Map<RecordKey, AnyRecord | null>();
  return (await readStoredVersions(storage, storedMap))
    .reverse()
    .map(({ header, rows }) => ({
      ...header,
      changes: Array.from(rows, ([key, row]) => {
        const laterRecord = laterRecords.get(key);
        laterRecords.set(key, row.before);
        return {
          ...row,
          after:
            laterRecord === undefined
              ? getPresentRecord(findStoredEntry(storedMap, key)?.record)
              : laterRecord,
        };
      }),
    }))
    .reverse();
}
