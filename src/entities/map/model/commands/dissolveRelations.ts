import type { RecordChange, RelationRecord } from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
import { createDecorationInsert } from './decorationCommands';
import { createDeletion } from './recordChanges';
import type { CommandContext } from './types';

const NOTE_SPACING = 100;

/** Writes each non-empty `label` on a note below the other notes of node `nodeId`. */
export function createLabelNotes(
  context: CommandContext,
  labels: { nodeId: string; label?: string }[],
): RecordChange[] {
  const { nodesById } = getTree(context.document);
  const lastOffsets = new Map<string, number>();
  const findLowestOffset = (nodeId: string) =>
    (nodesById.get(nodeId)?.decorations ?? [])
      .filter(({ kind }) => kind === 'note')
      .reduce((lowest, { dy }) => Math.max(lowest, dy), 0);
  return labels.flatMap(({ nodeId, label }) => {
    if (!label) {
      return [];
    }
    const dy =
      (lastOffsets.get(nodeId) ?? findLowestOffset(nodeId)) + NOTE_SPACING;
    lastOffsets.set(nodeId, dy);
    return createDecorationInsert(context, {
      id: context.createId(),
      kind: 'note',
      text: label,
      color: 'yellow',
      nodeId,
      dx: 0,
      dy,
    });
  });
}

/**
 * Deletes relations that a change of structure makes invalid, and keeps the
 * label of each as a note on its `nodeId`.
 */
export function dissolveRelations(
  context: CommandContext,
  relations: { record: RelationRecord; nodeId: string }[],
): RecordChange[] {
  return [
    ...relations.flatMap(({ record }) =>
      createDeletion(context, 'relations', record),
    ),
    ...createLabelNotes(
      context,
      relations.map(({ record, nodeId }) => ({ nodeId, label: record.label })),
    ),
  ];
}

/** Dissolves the relations between `parentId` and its new children. */
export function dissolveParentRelations(
  context: CommandContext,
  parentId: string,
  childIds: ReadonlySet<string>,
): RecordChange[] {
  return dissolveRelations(
    context,
    getTree(context.document).relations.flatMap(record => {
      const { fromNodeId, toNodeId } = record;
      const nodeId = fromNodeId === parentId ? toNodeId : fromNodeId;
      return (fromNodeId === parentId || toNodeId === parentId) &&
        childIds.has(nodeId)
        ? { record, nodeId }
        : [];
    }),
  );
}
