import type { KeyValueStorage } from '@shared/services/storage/types';

import { getHeader, parseManifest } from './manifest';
import { decodeSegment } from './segmentCodec';
import { assertKnownFormat, UnreadableValueError } from './storageErrors';
import {
  FORMAT_VERSION_KEY,
  getManifestKey,
  listSegmentKeys,
} from './storageKeys';
import { applyRow, createStoredMap } from './storedMap';
import type { Manifest, StoredMap } from './types';

export async function readManifest(
  storage: KeyValueStorage,
  mapId: string,
): Promise<Manifest | null> {
  const key = getManifestKey(mapId);
  // Another tab can run a newer build, so the version is checked on each access.
  const { [FORMAT_VERSION_KEY]: version, [key]: value } = await storage.getMany(
    [FORMAT_VERSION_KEY, key],
  );
  assertKnownFormat(version);
  return typeof value === 'string' ? parseManifest(mapId, value) : null;
}

async function readIntactMap(
  storage: KeyValueStorage,
  mapId: string,
  cachedMap?: StoredMap,
): Promise<StoredMap> {
  const manifest = await readManifest(storage, mapId);
  if (!manifest) {
    return createStoredMap(mapId);
  }
  const { layout } = manifest;
  const storedMap =
    cachedMap?.manifest?.layout.generation === layout.generation
      ? cachedMap
      : createStoredMap(mapId);
  const { chunkCount = 0, logCount = 0 } = storedMap.manifest?.layout ?? {};
  const isLogRetained = chunkCount === layout.chunkCount;
  const firstIndex = isLogRetained ? chunkCount + logCount : chunkCount;
  const keys = listSegmentKeys(mapId, layout).slice(firstIndex);
  const values = keys.length > 0 ? await storage.getMany(keys) : {};

  let logRows = isLogRetained ? storedMap.logRows : [];
  keys.forEach((key, index) => {
    const rows = decodeSegment(mapId, values[key] ?? '');
    if (!rows) {
      throw new UnreadableValueError(key);
    }
    rows.forEach(row => applyRow(storedMap, row));
    if (firstIndex + index >= layout.chunkCount) {
      logRows = logRows.concat(rows);
    }
  });
  return Object.assign(storedMap, getHeader(manifest), { manifest, logRows });
}

/**
 * Reads map `mapId`. Given `cachedMap`, reads only the segments that it lacks.
 * A damaged map comes with the uncommitted transaction that repairs it.
 */
export async function loadStoredMap(
  storage: KeyValueStorage,
  mapId: string,
  cachedMap?: StoredMap,
): Promise<StoredMap> {
  try {
    return await readIntactMap(storage, mapId, cachedMap);
  } catch (error) {
    if (error instanceof UnreadableValueError) {
      const { recoverStoredMap } = await import('./recovery/recoverStoredMap');
      const recoveredMap = await recoverStoredMap(storage, mapId);
      if (recoveredMap) {
        return recoveredMap;
      }
    }
    throw error;
  }
}
