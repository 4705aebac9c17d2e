import { useEffect } from 'react';

import { listAncestorNodes, type TreeNode } from '@abstract/records/tree';
import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

/**
 * Returns the selected node. A selection under a collapsed node moves to that
 * node, so that no command applies to a hidden row.
 */
export function useVisibleSelection(): TreeNode | null {
  const dispatch = useAppDispatch();
  const node = useAppSelector(selectSelectedNode);
  const collapsedId =
    node && listAncestorNodes(node).find(({ record }) => record.collapsed)?.id;

  useEffect(() => {
    if (collapsedId) {
      dispatch(selectionActions.setNode(collapsedId));
    }
  }, [collapsedId, dispatch]);

  return node;
}
