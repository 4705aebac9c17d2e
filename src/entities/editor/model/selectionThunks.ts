import {
  type ElementReference,
  listSubtreeNodes,
  type TreeNode,
} from '@abstract/records/tree';
import { selectTree } from '@entities/map/@x/editor';
import type { AppThunk } from '@shared/lib/store/types';

import { editorActions } from './editorSlice';
import { selectSelection } from './selectionSelectors';
import { selectionActions } from './selectionSlice';

/** The last of `addedElements` becomes the primary element. */
export function addToSelection(addedElements: ElementReference[]): AppThunk {
  return (dispatch, getState) => {
    const addedIds = new Set(addedElements.map(({ id }) => id));
    dispatch(
      selectionActions.setElements(
        selectSelection(getState())
          .elements.filter(({ id }) => !addedIds.has(id))
          .concat(addedElements),
      ),
    );
  };
}

export function toggleElementSelection(element: ElementReference): AppThunk {
  return (dispatch, getState) => {
    const { elements } = selectSelection(getState());
    const otherElements = elements.filter(({ id }) => id !== element.id);
    dispatch(
      selectionActions.setElements(
        otherElements.length < elements.length
          ? otherElements
          : [...elements, element],
      ),
    );
  };
}

/**
 * Adds `range`, which starts at the primary element. A range that retraces the
 * end of the selection shortens it instead.
 */
export function extendSelection(range: ElementReference[]): AppThunk {
  return (dispatch, getState) => {
    const { elements } = selectSelection(getState());
    dispatch(
      range.every(({ id }, index) => elements.at(-1 - index)?.id === id)
        ? selectionActions.setElements(
            elements.slice(0, elements.length - range.length + 1),
          )
        : addToSelection(range),
    );
  };
}

/** Makes `element` the primary one. The selection is kept only if it contains it. */
export function focusElement(element: ElementReference): AppThunk {
  return (dispatch, getState) => {
    dispatch(editorActions.closeTextEdit());
    dispatch(
      selectSelection(getState()).elements.some(({ id }) => id === element.id)
        ? addToSelection([element])
        : selectionActions.setElement(element),
    );
  };
}

/** Selects the first of `candidates` that outlives `deletedNode`, else its parent. */
export function selectRemainingNode(
  deletedNode: TreeNode,
  candidates: readonly TreeNode[] = [],
): AppThunk {
  return (dispatch, getState) => {
    const { parent } = deletedNode;
    const nodesById = selectTree(getState())?.nodesById;
    if (parent) {
      const { id } = candidates.find(node => nodesById?.has(node.id)) ?? parent;
      const index = parent.children.indexOf(deletedNode);
      dispatch(
        selectionActions.setRemainingNode({
          id,
          vacatedPoint: { parentId: parent.id, index },
        }),
      );
    }
  };
}

/** Selects every visible node with its decorations, and keeps the primary element. */
export function selectAllElements(): AppThunk {
  return (dispatch, getState) => {
    const root = selectTree(getState())?.root;
    if (!root) {
      return;
    }
    const primaryElement = selectSelection(getState()).primaryElement;
    const elements = listSubtreeNodes(
      root,
      ({ record }) => !record.collapsed,
    ).flatMap(({ id, decorations }): ElementReference[] => [
      { kind: 'node', id },
      ...decorations.map(
        decoration => ({ kind: 'decoration', id: decoration.id }) as const,
      ),
    ]);
    dispatch(selectionActions.setElements(elements));
    dispatch(addToSelection([primaryElement ?? { kind: 'node', id: root.id }]));
  };
}
