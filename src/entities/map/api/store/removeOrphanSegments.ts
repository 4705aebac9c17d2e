import type { KeyValueStorage } from '@shared/services/storage/types';

import { VERSION_PREFIX } from '../versions/versionLog';
import { readManifest } from './loadStoredMap';
import {
  getKeyMapId,
  getQuarantinePrefix,
  listRetainedKeys,
  SEGMENT_PREFIX,
} from './storageKeys';
import type { Manifest } from './types';

type ManifestIndex = {
  manifests: ReadonlyMap<string, Manifest>;
  unreadableMapIds: ReadonlySet<string>;
};

/** Deletes the segments that no manifest references after a repair or an interrupted compaction. */
export async function removeOrphanSegments(
  storage: KeyValueStorage,
  { manifests, unreadableMapIds }: ManifestIndex,
  runLocked: (mapId: string, task: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const usedKeys = new Set([...manifests.values()].flatMap(listRetainedKeys));
  const candidateKeys = keys.filter(
    key =>
      (key.startsWith(SEGMENT_PREFIX) || key.startsWith(VERSION_PREFIX)) &&
      !usedKeys.has(key),
  );
  for (const mapId of new Set(candidateKeys.map(getKeyMapId))) {
    const prefix = getQuarantinePrefix(mapId);
    if (
      unreadableMapIds.has(mapId) ||
      keys.some(key => key.startsWith(prefix))
    ) {
      continue;
    }
    await runLocked(mapId, async () => {
      const manifest = await readManifest(storage, mapId);
      const currentKeys = manifest ? listRetainedKeys(manifest) : [];
      await storage.removeMany(
        candidateKeys.filter(
          key => getKeyMapId(key) === mapId && !currentKeys.includes(key),
        ),
      );
    });
  }
}
