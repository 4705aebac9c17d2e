import type { MapDocument, NodeRecord } from '@abstract/records/types';

/** `backupMapId` is the id that the map which `record` links to has in the backup. */
export type MapLink = { record: NodeRecord; backupMapId?: string };

const listLinkingNodes = ({ nodes }: MapDocument) =>
  [...nodes.values()].filter(node => node.linkedMapId && !node.deletedAt);

/** Pairs nodes by label, since an earlier restore has replaced every id. */
export function listMapLinks(
  local: MapDocument,
  backup: MapDocument,
): MapLink[] {
  const mapIdsByText = new Map(
    listLinkingNodes(backup).map(node => [node.text, node.linkedMapId]),
  );
  return listLinkingNodes(local).map(record => ({
    record,
    backupMapId:
      local.map.id === backup.map.id
        ? record.linkedMapId
        : mapIdsByText.get(record.text),
  }));
}
