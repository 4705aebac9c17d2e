import type { ElementReference } from '@abstract/records/tree';
import type {
  DecorationRecord,
  MapDocument,
  NodeRecord,
  RecordEntry,
  RelationRecord,
} from '@abstract/records/types';

import { applyRecordEntries, findRecord } from './mapDocument';

/** Returns the ancestors of the nodes that `record` is, is attached to, or links. */
function listAncestorRecords(
  { nodes }: MapDocument,
  record: NodeRecord | DecorationRecord | RelationRecord,
): NodeRecord[] {
  const ownerNodes =
    'parentId' in record
      ? [record]
      : ('nodeId' in record
          ? [record.nodeId]
          : [record.fromNodeId, record.toNodeId]
        ).map(id => nodes.get(id));
  const ancestors = new Set<NodeRecord>();
  for (const ownerNode of ownerNodes) {
    let node = nodes.get(ownerNode?.parentId ?? '');
    // Stored `parentId` values can form a cycle.
    while (node && !ancestors.has(node)) {
      ancestors.add(node);
      node = nodes.get(node.parentId ?? '');
    }
  }
  return [...ancestors];
}

/**
 * Returns `stored` with the displayed version of the record being typed into,
 * and without the new folds that would hide it.
 */
export function keepDraftRecord(
  displayed: MapDocument,
  stored: MapDocument,
  { kind, id }: ElementReference,
): MapDocument {
  const collection = `${kind}s` as const;
  const record = findRecord(displayed, collection, id);
  if (!record) {
    return stored;
  }
  const entries = [
    { collection, record } as RecordEntry,
    ...listAncestorRecords(stored, record)
      .filter(
        node => node.collapsed && !displayed.nodes.get(node.id)?.collapsed,
      )
      .map((node): RecordEntry => ({
        collection: 'nodes',
        record: { ...node, collapsed: false },
      })),
  ];
  const { title } = displayed.map;
  const isTitleLinked =
    'parentId' in record &&
    record.parentId === null &&
    record.text === title &&
    stored.nodes.get(id)?.text === stored.map.title;
  if (isTitleLinked) {
    entries.push({ collection: 'maps', record: { ...stored.map, title } });
  }
  return applyRecordEntries(stored, entries);
}
