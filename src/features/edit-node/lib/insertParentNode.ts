import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { addChildNode } from '@entities/map/model/commands/insertNodes';
import {
  moveNodes,
  translateNode,
} from '@entities/map/model/commands/moveCommands';
import {
  getLiveNode,
  getParentNode,
} from '@entities/map/model/commands/recordChanges';
import type { MapCommand } from '@entities/map/model/commands/types';

/**
 * Adds node `nodeId` at the position of the first of `childIds`, and moves them
 * under it. It takes over the side and colour of a root child.
 */
export function insertParentNode(
  nodeId: string,
  childIds: [string, ...string[]],
): MapCommand {
  return context => {
    const firstChild = getLiveNode(context, childIds[0]);
    const parent = getParentNode(firstChild);
    const { side, markerColor, depth, record } = firstChild;
    return combineCommands(
      addChildNode({
        taskState: undefined,
        nodeId,
        parentId: parent.id,
        index: parent.children.indexOf(firstChild),
        ...(depth === 1 && { side, markerColor }),
      }),
      translateNode(nodeId, record.offsetX, record.offsetY),
      moveNodes({ nodeIds: childIds, parentId: nodeId }),
    )(context);
  };
}
