import { copyDocument } from '../lib/copyDocument';
import { formatTimestamp } from '../model/commands/recordChanges';
import type { WriteContext } from '../model/commands/types';
import { copyStoredRecords, removeStoredMap } from './store/storedMap';
import type { StoredMap } from './store/types';
import type { MapRepository } from './types';

/**
 * Removes a map without a tombstone, and adds a deleted copy with new ids,
 * which stays on this device unless it is restored. `mapIds` has the new ids
 * of the maps that are replaced together, which keeps the links between them.
 */
export async function replaceWithDeletedCopy(
  storedMap: StoredMap,
  context: WriteContext & Pick<MapRepository, 'addDocument'>,
  mapIds?: ReadonlyMap<string, string>,
): Promise<void> {
  const { map, contentState } = storedMap;
  if (map && contentState !== 'dropped') {
    const copy = copyDocument(copyStoredRecords(storedMap, map), context, {
      mapIds,
      isReplacement: true,
    });
    const deletedAt = map.deletedAt ?? formatTimestamp(context.time);
    await context.addDocument({ ...copy, map: { ...copy.map, deletedAt } });
  }
  removeStoredMap(storedMap);
}
