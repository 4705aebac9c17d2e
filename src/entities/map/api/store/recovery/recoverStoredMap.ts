import { createId } from '@shared/lib/createId';
import type { KeyValueStorage } from '@shared/services/storage/types';

import { getHeader, parseManifest } from '../manifest';
import { decodeSegment } from '../segmentCodec';
import {
  getManifestKey,
  getQuarantinePrefix,
  listSegmentKeys,
} from '../storageKeys';
import {
  applyRow,
  createStoredMap,
  getRecordKey,
  listStoredEntries,
} from '../storedMap';
import type { MapHeader, StoredMap } from '../types';
import { addMissingRecords } from './addMissingRecords';
import { recoverHeader } from './recoverHeader';
import { recoverRows } from './recoverRows';

type ManifestContent = {
  header: Partial<MapHeader>;
  segmentKeys: string[];
  /** A copy of a damaged manifest, whose key the next commit overwrites. */
  copiedValues?: Record<string, string>;
};

async function readManifestContent(
  storage: KeyValueStorage,
  mapId: string,
): Promise<ManifestContent> {
  const value = (await storage.getItem(getManifestKey(mapId))) ?? '';
  try {
    const manifest = parseManifest(mapId, value);
    return {
      header: getHeader(manifest),
      segmentKeys: listSegmentKeys(mapId, manifest.layout),
    };
  } catch {
    return {
      ...(await recoverHeader(storage, mapId, value)),
      copiedValues: { [getQuarantinePrefix(mapId) + createId()]: value },
    };
  }
}

/** Any queue entry or newer row may be lost, so every record is compared with the cloud. */
function requeueRecords(storedMap: StoredMap): void {
  storedMap.needsFullDownload = true;
  storedMap.queue = new Map(
    listStoredEntries(storedMap)
      .map(getRecordKey)
      .map(key => [
        key,
        storedMap.queue.get(key) ?? {
          baseVersion: null,
          baseValues: {},
          hasUntrackedChanges: true,
        },
      ]),
  );
}

/**
 * Reads what is left of a map with damaged values, with a transaction that
 * stores it as a new generation. Resolves to `null` when no node is left.
 */
export async function recoverStoredMap(
  storage: KeyValueStorage,
  mapId: string,
): Promise<StoredMap | null> {
  const {
    header,
    segmentKeys,
    copiedValues = {},
  } = await readManifestContent(storage, mapId);
  const damagedKeys = [
    ...(header.damagedKeys ?? []),
    ...Object.keys(copiedValues),
  ];
  const storedMap: StoredMap = {
    ...createStoredMap(mapId),
    ...header,
    dataLoss: 'damagedValue',
    damagedKeys,
    transaction: { rows: [], hasRemovals: true, copiedValues },
  };
  const values = await storage.getMany(segmentKeys);
  for (const key of segmentKeys) {
    const value = values[key] ?? '';
    const rows = decodeSegment(mapId, value);
    if (!rows) {
      damagedKeys.push(key);
    }
    (rows ?? recoverRows(mapId, value)).forEach(row =>
      applyRow(storedMap, row),
    );
  }
  if (storedMap.nodes.size === 0) {
    return null;
  }
  addMissingRecords(storedMap);
  if (storedMap.spaceId !== null) {
    requeueRecords(storedMap);
  }
  return storedMap;
}
