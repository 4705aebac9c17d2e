import type { OutlineNode } from '@abstract/records/outline';
import { getReviewProgress } from '@abstract/records/reviewStates';
import type { CopiedOutline } from '@entities/map/lib/extractOutline';
import { selectDocument } from '@entities/map/model/documentSlice';
import type { RootState } from '@shared/lib/store/types';

/**
 * The first paste of nodes that were cut from the open map is a move, so it takes
 * the review progress from their tombstones. `historyKey` marks its undo step.
 */
export function planPaste(
  state: RootState,
  outline: CopiedOutline,
): { outline: CopiedOutline; historyKey?: string } {
  const records = selectDocument(state)?.nodes;
  const source = records?.get(outline.nodes[0]?.key ?? '');
  if (!source?.deletedAt) {
    return { outline };
  }
  const historyKey = `move/${source.id}/${source.deletedAt}`;
  const steps = state.history[source.mapId]?.undo ?? [];
  if (steps.some(step => step.historyKey === historyKey)) {
    return { outline };
  }
  const addProgress = (node: OutlineNode): OutlineNode => {
    const record = records?.get(node.key ?? '');
    return {
      ...node,
      reviewProgress: record && getReviewProgress(record),
      children: node.children.map(addProgress),
    };
  };
  return {
    outline: { ...outline, nodes: outline.nodes.map(addProgress) },
    historyKey,
  };
}
