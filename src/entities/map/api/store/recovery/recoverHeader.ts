import { schemaByCollection } from '@abstract/records/schemas';
import type { MapRecord } from '@abstract/records/types';
import type { KeyValueStorage } from '@shared/services/storage/types';

import { readSyncState } from '../../syncState';
import { SEGMENT_PREFIX } from '../storageKeys';

const MAP_RECORD_JSON = /"map":(\{.*\}),"spaceId"/s;

function recoverMapRecord(manifestValue: string): MapRecord | null {
  try {
    const json = MAP_RECORD_JSON.exec(manifestValue)?.[1] ?? '';
    return schemaByCollection.maps.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/**
 * Orders the segments of the generation that `manifestValue` names last, and a
 * stale log before the chunk that it was compacted into.
 */
function sortSegmentKeys(keys: string[], manifestValue: string): string[] {
  return keys
    .map(key => {
      const [, , generation = '', position = ''] = key.split('/');
      const [chunkIndex = 0, logIndex = Number.MAX_SAFE_INTEGER] = position
        .split('.')
        .map(Number);
      const isCurrent = manifestValue.includes(`"${generation}"`);
      return { key, isCurrent, chunkIndex, logIndex };
    })
    .sort(
      (first, second) =>
        Number(first.isCurrent) - Number(second.isCurrent) ||
        first.chunkIndex - second.chunkIndex ||
        first.logIndex - second.logIndex,
    )
    .map(({ key }) => key);
}

/** Derives from the rest of storage what the damaged `manifestValue` held. */
export async function recoverHeader(
  storage: KeyValueStorage,
  mapId: string,
  manifestValue: string,
) {
  const map = recoverMapRecord(manifestValue);
  const keys = await storage.getAllKeys();
  return {
    header: {
      map: map && { ...map, id: mapId },
      spaceId: (await readSyncState(storage))?.spaceId ?? null,
    },
    segmentKeys: sortSegmentKeys(
      keys.filter(key => key.startsWith(`${SEGMENT_PREFIX}${mapId}/`)),
      manifestValue,
    ),
  };
}
