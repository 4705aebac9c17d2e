import {
  type ElementReference,
  listAncestorNodes,
} from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  selectionActions,
  selectSelectedNode,
  selectSelection,
} from '@entities/map/model/selectionSlice';
import { addVector } from '@entities/scene/lib/geometry/points';
import { findDecoration } from '@entities/scene/lib/queries/findElements';
import type { Point, SceneNode } from '@entities/scene/model/types';
import { dropDecoration } from '@features/decorate-node/model/placementThunks';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { findAdjacentNode } from '../lib/findAdjacentNode';
import { listOwnerNodeIds } from '../lib/listOwnerNodeIds';
import { selectScene } from './selectScene';

const DECORATION_STEP_DISTANCE = 12;

export function selectAndRevealElement(element: ElementReference): AppThunk {
  return dispatch => {
    dispatch(selectionActions.setSelection(element));
    dispatch(editorActions.requestViewport({ kind: 'reveal', element }));
  };
}

/** Returns the drawn node nearest to the selection in the tree, else the root. */
export function selectReferenceNode(state: RootState): SceneNode | null {
  const scene = selectScene(state);
  const element = selectSelection(state);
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
    const scene = selectScene(getState());
    const element = selectSelection(getState());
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
    const node = selectReferenceNode(getState());
    const nextNode =
      node && node.id === element?.id
        ? findAdjacentNode(node, direction)
        : node;
    if (nextNode) {
      dispatch(selectAndRevealElement({ kind: 'node', id: nextNode.id }));
    }
  };
}

/** Cycles through a node, its decorations and the relations that start at it. */
export function cycleAttachments(step: -1 | 1): AppThunk {
  return (dispatch, getState) => {
    const scene = selectScene(getState());
    const node = selectReferenceNode(getState());
    if (!scene || !node) {
      return;
    }
    const elements: ElementReference[] = [
      { kind: 'node', id: node.id },
      ...node.treeNode.decorations.map(
        ({ id }) => ({ kind: 'decoration', id }) as const,
      ),
      ...scene.relations
        .filter(({ record }) => record.fromNodeId === node.id)
        .map(({ id }) => ({ kind: 'relation', id }) as const),
    ];
    const selectedId = selectSelection(getState())?.id;
    const index = elements.findIndex(({ id }) => id === selectedId);
    const element = elements.at((index + step) % elements.length);
    if (element) {
      dispatch(selectAndRevealElement(element));
    }
  };
}
