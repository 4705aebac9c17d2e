import { mergeCommands } from '@entities/map/model/commands/combineCommands';
import { updateDecorations } from '@entities/map/model/commands/decorationBatches';
import {
  moveNodes,
  type MoveTarget,
  translateNode,
} from '@entities/map/model/commands/moveCommands';
import { getLiveNode } from '@entities/map/model/commands/recordChanges';
import type {
  ElementIds,
  MapCommand,
} from '@entities/map/model/commands/types';
import type { Point } from '@entities/scene/lib/geometry/types';

export type MovedIds = Omit<ElementIds, 'relationIds'>;

export function translateElements(
  { nodeIds, decorationIds }: MovedIds,
  getOffset: (id: string) => Point,
): MapCommand {
  const getDeltas = (id: string) => {
    const { x, y } = getOffset(id);
    return [Math.round(x), Math.round(y)] as const;
  };
  return mergeCommands([
    ...nodeIds.map(id => translateNode(id, ...getDeltas(id))),
    updateDecorations(decorationIds, ({ id, dx, dy }) => {
      const [deltaX, deltaY] = getDeltas(id);
      return { dx: dx + deltaX, dy: dy + deltaY, isInline: undefined };
    }),
  ]);
}

/**
 * Moves the nodes to `target`, whose index excludes only node `draggedId`, and
 * displaces the decorations by `offset`.
 */
export function dropElements(
  { nodeIds, decorationIds }: MovedIds,
  draggedId: string,
  { parentId, index, side }: MoveTarget,
  offset: Point,
): MapCommand {
  return context => {
    const movedIds = new Set(nodeIds);
    const precedingSiblings = getLiveNode(context, parentId)
      .children.filter(({ id }) => id !== draggedId)
      .slice(0, index)
      .filter(({ id }) => !movedIds.has(id));
    return mergeCommands([
      moveNodes({ nodeIds, parentId, side, index: precedingSiblings.length }),
      translateElements({ nodeIds: [], decorationIds }, () => offset),
    ])(context);
  };
}
