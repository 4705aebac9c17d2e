import { editorActions } from '@entities/editor/model/editorSlice';
import {
  moveNode,
  translateNode,
} from '@entities/map/model/commands/moveCommands';
import { selectOpenMap } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { selectSelectedNode } from '@entities/map/model/selectionSlice';
import type { Point } from '@entities/scene/model/types';
import type { AppThunk } from '@shared/lib/store/types';

import type { DropTarget } from '../lib/findDropTarget';

function moveAndRevealNode(nodeId: string, target: DropTarget): AppThunk {
  return dispatch => {
    dispatch(executeCommand(moveNode({ nodeId, ...target })));
    dispatch(
      editorActions.requestViewport({
        kind: 'reveal',
        element: { kind: 'node', id: nodeId },
      }),
    );
  };
}

/** Moves the node to `target`, or displaces it by `offset` when there is none. */
export function dropNode(
  nodeId: string,
  target: DropTarget | null,
  offset: Point,
): AppThunk {
  return target
    ? moveAndRevealNode(nodeId, target)
    : executeCommand(
        translateNode(nodeId, Math.round(offset.x), Math.round(offset.y)),
      );
}

/** Moves the selected node past the adjacent sibling that is drawn on its side. */
export function reorderSelectedNode(step: -1 | 1): AppThunk {
  return (dispatch, getState) => {
    const node = selectSelectedNode(getState());
    if (!node?.parent) {
      return;
    }
    const { id: parentId, children } = node.parent;
    const column =
      selectOpenMap(getState())?.layout === 'balanced'
        ? children.filter(({ side }) => side === node.side)
        : children;
    const sibling = column[column.indexOf(node) + step];
    if (sibling) {
      dispatch(
        moveAndRevealNode(node.id, {
          parentId,
          index: children.indexOf(sibling),
        }),
      );
    }
  };
}
