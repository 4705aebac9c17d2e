import { normalizeElements } from '@abstract/records/drawings';
import {
  type ElementReference,
  listAncestorNodes,
} from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  selectPrimaryElement,
  selectSelectedNode,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { extendSelection } from '@entities/editor/model/selectionThunks';
import { addVector } from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/lib/geometry/types';
import { findDecoration } from '@entities/scene/lib/layout/queries/findElements';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';
import { dropDecoration } from '@features/decorate-node/model/placementThunks';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { findAdjacentNode } from '../lib/findAdjacentNode';
import { listOwnerNodeIds } from '../lib/listOwnerNodeIds';
import { readScene } from './readScene';

const DECORATION_STEP_DISTANCE = 12;

export function selectAndRevealElement(element: ElementReference): AppThunk {
  return dispatch => {
    dispatch(selectionActions.setElement(element));
    dispatch(editorActions.requestViewport({ kind: 'reveal', element }));
  };
}

/** Returns the drawn node nearest to the selection in the tree, else the root. */
function selectReferenceNode(
  state: RootState,
  scene: Scene | null,
): SceneNode | null {
  const element = selectPrimaryElement(state);
  if (!scene || !element) {
    return scene?.root ?? null;
  }
  const node = selectSelectedNode(state);
  const nodeIds = [
    ...listOwnerNodeIds(scene.tree, element),
    ...(node ? listAncestorNodes(node).map(({ id }) => id) : []),
  ];
  return nodeIds.map(id => scene.nodesById.get(id)).find(Boolean) ?? scene.root;
}

/** Moves the selection to an adjacent node, or moves a selected decoration. */
export function navigateSelection(direction: Point): AppThunk {
  return (dispatch, getState) => {
    const scene = dispatch(readScene());
    const element = selectPrimaryElement(getState());
    const decoration = scene && element && findDecoration(scene, element.id);
    if (decoration) {
      const { id, position } = decoration;
      const nextPosition = addVector(
        position,
        direction,
        DECORATION_STEP_DISTANCE,
      );
      dispatch(dropDecoration(scene, id, nextPosition, `move/${id}`));
      dispatch(selectAndRevealElement(element));
      return;
    }
    const node = selectReferenceNode(getState(), scene);
    const nextNode =
      node && node.id === element?.id
        ? findAdjacentNode(node, direction)
        : node;
    if (nextNode) {
      dispatch(selectAndRevealElement({ kind: 'node', id: nextNode.id }));
    }
  };
}

/** Adds the adjacent node to the selection, or takes the last step back. */
export function extendSelectionTowards(direction: Point): AppThunk {
  return (dispatch, getState) => {
    const node = selectReferenceNode(getState(), dispatch(readScene()));
    const nextNode = node && findAdjacentNode(node, direction);
    if (nextNode) {
      const element = { kind: 'node', id: nextNode.id } as const;
      dispatch(extendSelection([{ kind: 'node', id: node.id }, element]));
      dispatch(editorActions.requestViewport({ kind: 'reveal', element }));
    }
  };
}

/** Cycles through a node, its decorations and the relations that start at it. */
export function cycleAttachments(step: -1 | 1): AppThunk {
  return (dispatch, getState) => {
    const scene = dispatch(readScene());
    const node = selectReferenceNode(getState(), scene);
    if (!scene || !node) {
      return;
    }
    const elements = normalizeElements(scene.tree.decorations, [
      { kind: 'node', id: node.id },
      ...node.treeNode.decorations.map(
        ({ id }) => ({ kind: 'decoration', id }) as const,
      ),
      ...scene.relations
        .filter(({ record }) => record.fromNodeId === node.id)
        .map(({ id }) => ({ kind: 'relation', id }) as const),
    ]);
    const selectedId = selectPrimaryElement(getState())?.id;
    const index = elements.findIndex(({ id }) => id === selectedId);
    const element = elements.at((index + step) % elements.length);
    if (element) {
      dispatch(selectAndRevealElement(element));
    }
  };
}
