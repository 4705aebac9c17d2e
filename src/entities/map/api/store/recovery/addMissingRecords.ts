import { createDocument } from '../../../model/commands/createDocument';
import type { StoredMap } from '../types';

/** Returns the id by which the remaining nodes refer to a lost root. */
function inferRootId({ mapId, nodes }: StoredMap): string {
  const orphans = [...nodes.values()].filter(
    ({ parentId }) => parentId !== null && !nodes.has(parentId),
  );
  // Only a root child has a side.
  return (orphans.find(({ side }) => side) ?? orphans[0])?.parentId ?? mapId;
}

/**
 * Replaces a lost Map record or root node, each with the other's text. They are
 * dated at the epoch, so that any copy in the cloud supersedes them.
 */
export function addMissingRecords(storedMap: StoredMap): void {
  const { mapId, nodes } = storedMap;
  const root = [...nodes.values()].find(({ parentId }) => parentId === null);
  const defaults = createDocument(
    { time: 0, deviceId: mapId, createId: () => mapId },
    { root: { text: root?.text ?? storedMap.map?.title ?? '', children: [] } },
  );
  storedMap.map ??= defaults.map;
  const defaultRoot = defaults.nodes.get(mapId);
  if (!root && defaultRoot) {
    const id = inferRootId(storedMap);
    nodes.set(id, { ...defaultRoot, id });
  }
}
