import { getFieldTable } from '@abstract/records/fields/fieldTables';
import type {
  AnyRecord,
  MapDocument,
  NodeRecord,
} from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';

export type NodePair = [first: NodeRecord, second: NodeRecord];

/** The fields that a restore replaces. */
const IGNORED_FIELD_NAMES = new Set([
  'id',
  'mapId',
  'updatedAt',
  'updatedBy',
  'rev',
]);

/**
 * Numbers the live records, equally for equal content and ancestry. Returns the
 * sorted numbers as `signature`, and the nodes in that order.
 */
function indexContent(document: MapDocument, contentIds: Map<string, number>) {
  const { map, nodes, relations } = getTree(document);
  const ids: number[] = [];
  const addRecord = (record: AnyRecord, references?: object): number => {
    const table = getFieldTable(record);
    // An optional field is absent at its default.
    const fields = Object.entries({ ...record, ...references }).filter(
      ([name, value]) =>
        value &&
        table[name]?.priority !== 'low' &&
        !IGNORED_FIELD_NAMES.has(name),
    );
    const content = JSON.stringify(
      fields.sort(([first], [second]) => (first < second ? -1 : 1)),
    );
    const id = contentIds.get(content) ?? contentIds.size + 1;
    contentIds.set(content, id);
    ids.push(id);
    return id;
  };

  addRecord(map);
  const idsByNodeId = new Map<string | undefined, number>();
  for (const { id, record, parent, decorations } of nodes) {
    const nodeId = addRecord(record, {
      parentId: idsByNodeId.get(parent?.id),
      linkedMapId: Boolean(record.linkedMapId),
    });
    idsByNodeId.set(id, nodeId);
    decorations.forEach(decoration => addRecord(decoration, { nodeId }));
  }
  for (const relation of relations) {
    addRecord(relation, {
      fromNodeId: idsByNodeId.get(relation.fromNodeId),
      toNodeId: idsByNodeId.get(relation.toNodeId),
    });
  }
  const getContentId = ({ id }: NodeRecord) => idsByNodeId.get(id) ?? 0;
  return {
    signature: ids.sort((first, second) => first - second).join(),
    nodes: nodes
      .map(({ record }) => record)
      .sort((first, second) => getContentId(first) - getContentId(second)),
  };
}

/**
 * Pairs the nodes of two maps of equal content, or returns `null`. Ignores
 * record ids and low-priority fields, so a map equals its restored copy.
 */
export function pairEqualNodes(
  firstDocument: MapDocument,
  secondDocument: MapDocument,
): NodePair[] | null {
  const contentIds = new Map<string, number>();
  const first = indexContent(firstDocument, contentIds);
  const second = indexContent(secondDocument, contentIds);
  return first.signature === second.signature
    ? first.nodes.map((node, index) => [node, second.nodes[index] ?? node])
    : null;
}
