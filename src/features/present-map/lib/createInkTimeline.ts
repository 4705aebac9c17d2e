import { listAncestorNodes, type MapTree } from '@abstract/records/tree';

/** In units of the time in which one node is drawn. */
const CHILD_DELAY = 0.9;
const SIBLING_DELAY = 0.4;

const NODE_DURATION_MS = 380;
const MAX_DURATION_MS = 1700;

/** Schedules the drawing of `nodeIds`: each node after its parent, and siblings in order. */
export function createInkTimeline({ nodesById }: MapTree, nodeIds: string[]) {
  const startTimes = new Map<string, number>();
  const nextChildTimes = new Map<string | undefined, number>();
  let endTime = 1;
  for (const id of nodeIds) {
    const parentId = nodesById.get(id)?.parent?.id;
    const startTime = nextChildTimes.get(parentId) ?? 0;
    startTimes.set(id, startTime);
    nextChildTimes.set(parentId, startTime + SIBLING_DELAY);
    nextChildTimes.set(id, startTime + CHILD_DELAY);
    endTime = Math.max(endTime, Math.ceil(startTime + 1));
  }
  const firstNode = nodesById.get(nodeIds[0] ?? '');
  for (const { id } of firstNode ? listAncestorNodes(firstNode) : []) {
    startTimes.set(id, -Infinity);
  }

  return {
    durationMs: Math.min(MAX_DURATION_MS, endTime * NODE_DURATION_MS),
    /** `timeRatio` and the result are in [0, 1]. Ancestors stay at 1, and other nodes at 0. */
    getProgress(nodeId: string, timeRatio: number): number {
      const startTime = startTimes.get(nodeId) ?? Infinity;
      return Math.max(0, Math.min(1, timeRatio * endTime - startTime));
    },
  };
}
