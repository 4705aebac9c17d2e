import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { listMemberIds, normalizeElements } from '@abstract/records/drawings';
import {
  type ElementReference,
  listAncestorNodes,
  type TreeNode,
} from '@abstract/records/tree';
import { selectDocument, selectTree } from '@entities/map/@x/editor';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { isElementVisible } from '../lib/isElementVisible';
import { listTopLevelNodes } from '../lib/listTopLevelNodes';
import type { Selection } from './types';

const SELECTOR_OPTIONS = { memoize: lruMemoize };

export const selectStoredSelection = (state: RootState) => state.selection;

const selectTreeDecorations = (state: RootState) =>
  selectTree(state)?.decorations;

/** The selection without the elements that are deleted, folded away or outside the focus. A drawing is one element. */
export const selectSelection = createSelector(
  [selectStoredSelection, selectDocument, selectTree],
  (selection, document, tree): Selection => {
    const elements = normalizeElements(
      tree?.decorations ?? [],
      selection.elements.filter(
        element =>
          document && tree && isElementVisible(document, tree, element),
      ),
    );
    return selection.elements.every(
      (element, index) => element === elements[index],
    )
      ? selection
      : { primaryElement: elements.at(-1) ?? null, elements };
  },
  SELECTOR_OPTIONS,
);

/** Includes every stroke of a selected drawing. */
export const selectSelectedIdSet = createSelector(
  [selectStoredSelection, selectTreeDecorations],
  ({ elements }, decorations = []): ReadonlySet<string> =>
    new Set(
      elements.flatMap(({ kind, id }) =>
        kind === 'decoration' ? listMemberIds(decorations, id) : id,
      ),
    ),
  SELECTOR_OPTIONS,
);

/** Includes every stroke of a selected drawing. */
export const selectSelectedDecorations = createSelector(
  [selectSelection, selectDocument, selectTreeDecorations],
  ({ elements }, document, decorations = []) =>
    elements
      .filter(({ kind }) => kind === 'decoration')
      .flatMap(({ id }) => listMemberIds(decorations, id))
      .flatMap(id => document?.decorations.get(id) ?? []),
  SELECTOR_OPTIONS,
);

export function selectPrimaryElement(
  state: RootState,
): ElementReference | null {
  return selectSelection(state).primaryElement;
}

export const selectHasSelection = (state: RootState) =>
  selectPrimaryElement(state) !== null;

/** The node of `primaryElement`. */
export function selectSelectedNode(state: RootState): TreeNode | null {
  const element = selectPrimaryElement(state);
  return (
    (element?.kind === 'node' &&
      selectTree(state)?.nodesById.get(element.id)) ||
    null
  );
}

export const selectHasSelectedNode = (state: RootState) =>
  selectSelectedNode(state) !== null;

/** Every selected node, in the order of selecting. */
export const selectSelectedNodes = createSelector(
  [selectSelection, selectTree],
  ({ elements }, tree) =>
    elements.flatMap(
      ({ kind, id }) => (kind === 'node' && tree?.nodesById.get(id)) || [],
    ),
  SELECTOR_OPTIONS,
);

/**
 * The selected nodes without a selected ancestor, in map order. The root counts
 * only when no other node is selected, because it cannot be moved or deleted.
 */
export const selectTopLevelNodes = createSelector(
  [selectSelectedNodes],
  nodes =>
    nodes.length > 1
      ? listTopLevelNodes(nodes.filter(({ parent }) => parent))
      : [...nodes],
  SELECTOR_OPTIONS,
);

export function applyToSelectedNode(
  createThunk: (nodeId: string) => AppThunk<unknown>,
): AppThunk {
  return (dispatch, getState) => {
    const node = selectSelectedNode(getState());
    if (node) {
      dispatch(createThunk(node.id));
    }
  };
}

export const selectInsertionPoint = (state: RootState) =>
  selectSelection(state).insertionPoint;
export const selectAddRejection = (state: RootState) =>
  selectSelection(state).addRejection;

/**
 * What a command on the selection receives: the top-level nodes, the relations,
 * and the decorations that do not already go with one of those nodes.
 */
export const selectSelectedIds = createSelector(
  [selectSelection, selectTopLevelNodes, selectTree, selectSelectedDecorations],
  ({ elements }, nodes, tree, decorations) => {
    const nodeIds = new Set(
      nodes
        .filter(({ parent }) => parent ?? elements.length === 1)
        .map(({ id }) => id),
    );
    const isInSelectedSubtree = (nodeId: string) => {
      const node = tree?.nodesById.get(nodeId);
      return (
        node &&
        [node, ...listAncestorNodes(node)].some(({ id }) => nodeIds.has(id))
      );
    };
    return {
      nodeIds: [...nodeIds],
      decorationIds: decorations
        .filter(({ nodeId }) => !isInSelectedSubtree(nodeId))
        .map(({ id }) => id),
      relationIds: elements
        .filter(({ kind }) => kind === 'relation')
        .map(({ id }) => id),
    };
  },
  SELECTOR_OPTIONS,
);

/** False when the root alone is selected. */
export const selectIsSelectionRemovable = (state: RootState) =>
  selectSelectedIds(state).nodeIds[0] !== selectTree(state)?.root.id;
