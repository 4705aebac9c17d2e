import type { RecordEntry } from '@abstract/records/types';

import { mergeCloudEntries } from '../merge/mergeCloudEntries';
import type { SyncSession } from '../SyncSession';

/** A map that first appears in a full download is loading until that ends. */
export async function storeCloudEntries(
  session: SyncSession,
  entries: RecordEntry[],
  isFullDownloadRunning: () => boolean,
): Promise<void> {
  const entriesByMapId = new Map<string, RecordEntry[]>();
  for (const entry of session.omitSentEntries(entries)) {
    const mapId =
      entry.collection === 'maps' ? entry.record.id : entry.record.mapId;
    const mapEntries = entriesByMapId.get(mapId) ?? [];
    mapEntries.push(entry);
    entriesByMapId.set(mapId, mapEntries);
  }
  session.assertRunning();
  if (entriesByMapId.size > 0) {
    await session.updateMaps(entriesByMapId.keys(), (storedMap, context) => {
      if (!storedMap.manifest && isFullDownloadRunning()) {
        storedMap.contentState = 'downloading';
      }
      const mapEntries = entriesByMapId.get(storedMap.mapId) ?? [];
      return mergeCloudEntries(storedMap, mapEntries, context);
    });
  }
}
