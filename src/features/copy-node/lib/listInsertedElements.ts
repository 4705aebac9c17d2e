import type { ElementReference } from '@abstract/records/tree';
import type { RecordChange } from '@abstract/records/types';

/** Lists the inserted nodes and decorations that hang directly on an older node. */
export function listInsertedElements(
  changes: RecordChange[],
): ElementReference[] {
  const inserts = changes.filter(({ before }) => !before);
  const insertedIds = new Set<string | null>(
    inserts.map(({ after }) => after.id),
  );
  return inserts.flatMap(({ collection, after }): ElementReference[] => {
    if (collection === 'nodes' && !insertedIds.has(after.parentId)) {
      return [{ kind: 'node', id: after.id }];
    }
    return collection === 'decorations' && !insertedIds.has(after.nodeId)
      ? [{ kind: 'decoration', id: after.id }]
      : [];
  });
}
