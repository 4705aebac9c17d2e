import { editorActions } from '@entities/editor/model/editorSlice';
import {
  selectSelectedIds,
  selectSelection,
} from '@entities/editor/model/selectionSelectors';
import type { MoveTarget } from '@entities/map/model/commands/moveCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { executeRestructuring } from '@entities/map/model/reportDeletions';
import type { Point } from '@entities/scene/lib/geometry/types';
import { getScene } from '@entities/scene/model/getScene';
import type { AppThunk } from '@shared/lib/store/types';

import { dropElements, type MovedIds } from '../lib/dropElements';
import { sortNodes } from '../lib/sortNodes';
import { translateInScene } from '../lib/translateInScene';

function translateByIds(ids: MovedIds, offset: Point): AppThunk {
  return (dispatch, getState, { fontStore }) => {
    const tree = selectTree(getState());
    if (tree) {
      const scene = getScene(tree, fontStore);
      dispatch(executeCommand(translateInScene(scene, ids, offset)));
    }
  };
}

/** Displaces the selected nodes and decorations. */
export function translateSelection(offset: Point): AppThunk {
  return (dispatch, getState) =>
    void dispatch(translateByIds(selectSelectedIds(getState()), offset));
}

/**
 * Moves the node to `target`, or displaces it by `offset` when there is none.
 * A selected node takes the rest of the selection with it.
 */
export function dropNode(
  nodeId: string,
  target: MoveTarget | null,
  offset: Point = { x: 0, y: 0 },
): AppThunk {
  return (dispatch, getState) => {
    const isSelected = selectSelection(getState()).elements.some(
      ({ id }) => id === nodeId,
    );
    const ids = isSelected
      ? selectSelectedIds(getState())
      : { nodeIds: [nodeId], decorationIds: [] };
    if (target) {
      dispatch(executeRestructuring(dropElements(ids, nodeId, target, offset)));
      dispatch(
        editorActions.requestViewport({
          kind: 'reveal',
          element: { kind: 'node', id: nodeId },
        }),
      );
    } else {
      dispatch(translateByIds(ids, offset));
    }
  };
}

export function sortSelection(): AppThunk {
  return (dispatch, getState) =>
    void dispatch(
      executeCommand(sortNodes(selectSelectedIds(getState()).nodeIds)),
    );
}
