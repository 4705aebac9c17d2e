import type { MapDocument } from '@abstract/records/types';
import type { KeyValueStorage } from '@shared/services/storage/types';

import { decodeSegment } from './segmentCodec';
import { listSegmentKeys } from './storageKeys';
import { applyRow, createStoredMap } from './storedMap';
import type { Manifest } from './types';

/**
 * Reads the segments of all `manifests` in one request. A segment never changes,
 * so this needs no lock. The returned function decodes one of the maps, or gives
 * `null` when a segment is damaged or has been superseded.
 */
export async function scanStoredMaps(
  storage: KeyValueStorage,
  manifests: Manifest[],
): Promise<(manifest: Manifest) => MapDocument | null> {
  const values = await storage
    .getMany(
      manifests.flatMap(({ mapId, layout }) => listSegmentKeys(mapId, layout)),
    )
    .catch(() => null);

  return ({ mapId, map, layout }) => {
    const storedMap = createStoredMap(mapId);
    for (const key of listSegmentKeys(mapId, layout)) {
      const rows = decodeSegment(mapId, values?.[key] ?? '');
      if (!rows) {
        return null;
      }
      rows.forEach(row => applyRow(storedMap, row));
    }
    const { nodes, decorations, relations } = storedMap;
    return map && { map, nodes, decorations, relations };
  };
}
