import { createSelector } from '@reduxjs/toolkit';

import { listSubtreeNodes } from '@abstract/records/tree';
import { selectTree } from '@entities/map/model/documentSlice';

/** The nodes that are not under a collapsed node, in document order. */
export const selectOutlineRows = createSelector(selectTree, tree =>
  tree ? listSubtreeNodes(tree.root, node => !node.record.collapsed) : [],
);
