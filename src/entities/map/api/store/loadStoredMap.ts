import type { KeyValueStorage } from '@shared/services/storage/types';

import { getHeader, parseManifest } from './manifest';
import { decodeSegment } from './rowCodec';
import { isNewerFormat, NewerFormatError } from './storageErrors';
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
  if (version && isNewerFormat(version)) {
    throw new NewerFormatError(version);
  }
  return typeof value === 'string' ? parseManifest(mapId, value) : null;
}

/** Reads map `mapId`. Given `cachedMap`, reads only the segments that it lacks. */
export async function loadStoredMap(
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
    const rows = decodeSegment(mapId, key, values[key]);
    rows.forEach(row => applyRow(storedMap, row));
    if (firstIndex + index >= layout.chunkCount) {
      logRows = logRows.concat(rows);
    }
  });
  return Object.assign(storedMap, getHeader(manifest), { manifest, logRows });
}
