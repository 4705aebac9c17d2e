import { useEffect } from 'react';

import { findVisibleAncestor, type TreeNode } from '@abstract/records/tree';
import {
  selectSelectedNode,
  selectStoredSelection,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

/**
 * Returns the selected node. A selection under a collapsed node moves to that
 * node, so that the keyboard focus stays in the list.
 */
export function useVisibleSelection(): TreeNode | null {
  const dispatch = useAppDispatch();
  const collapsedId = useAppSelector(state => {
    const { primaryElement } = selectStoredSelection(state);
    const node = selectTree(state)?.nodesById.get(primaryElement?.id ?? '');
    return node?.visibleIndex === -1 ? findVisibleAncestor(node).id : null;
  });

  useEffect(() => {
    if (collapsedId) {
      dispatch(selectionActions.setNode(collapsedId));
    }
  }, [collapsedId, dispatch]);

  return useAppSelector(selectSelectedNode);
}
