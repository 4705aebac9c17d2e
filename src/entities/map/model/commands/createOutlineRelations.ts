import type { OutlineRelation } from '@abstract/records/outline';
import type { NodeRecord, RecordChange } from '@abstract/records/types';

import { createLabelNotes } from './dissolveRelations';
import { createRelationInsert } from './relationCommands';
import type { CommandContext } from './types';

/**
 * Skips a relation with an unknown key, to the node itself, or a duplicate. Of
 * one between a parent and its child, only the label is kept.
 */
export function createOutlineRelations(
  context: CommandContext,
  relations: OutlineRelation[],
  findNode: (key: string) => Pick<NodeRecord, 'id' | 'parentId'> | undefined,
): RecordChange[] {
  const changes: RecordChange[] = [];
  const labels: Parameters<typeof createLabelNotes>[1] = [];
  const relationKeys = new Set<string>();
  for (const { fromKey, toKey, ...values } of relations) {
    const from = findNode(fromKey);
    const to = findNode(toKey);
    const relationKey = `${from?.id}/${to?.id}`;
    if (!from || !to || from === to || relationKeys.has(relationKey)) {
      continue;
    }
    relationKeys.add(relationKey);
    if (from.parentId === to.id || to.parentId === from.id) {
      const child = from.parentId === to.id ? from : to;
      labels.push({ nodeId: child.id, label: values.label });
    } else {
      changes.push(
        createRelationInsert(context, {
          ...values,
          id: context.createId(),
          fromNodeId: from.id,
          toNodeId: to.id,
        }),
      );
    }
  }
  return changes.concat(createLabelNotes(context, labels));
}
