import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isUrlLabel } from '@abstract/records/links';
import {
  listAncestorNodes,
  type MapTree,
  type TreeNode,
} from '@abstract/records/tree';
import type { MapDocument } from '@abstract/records/types';
import {
  selectEditedElement,
  selectImmersiveMode,
  selectIsStudying,
} from '@entities/editor/model/editorSlice';
import { getTree } from '@entities/map/lib/buildTree';
import { getFocusedTree } from '@entities/map/lib/focusedTree';
import { applyRecordEntries } from '@entities/map/lib/mapDocument';
import {
  selectDocument,
  selectFocusRootId,
  selectTree,
} from '@entities/map/model/documentSlice';
import { selectCurrentItem } from '@entities/review/model/reviewSlice';
import type { RootState } from '@shared/lib/store/types';

function expandNodes(document: MapDocument, nodes: TreeNode[]): MapTree {
  const entries = nodes
    .filter(({ record }) => record.collapsed)
    .map(({ record }) => ({
      collection: 'nodes' as const,
      record: { ...record, collapsed: false },
    }));
  return getTree(
    entries.length > 0 ? applyRecordEntries(document, entries) : document,
  );
}

const selectExpandedTree = createSelector(
  [selectDocument],
  document => document && expandNodes(document, getTree(document).nodes),
  { memoize: lruMemoize },
);

/** While a URL label is edited, an empty `linkUrl` lays it out as text and not as a chip. */
const selectEditedTree = createSelector(
  [selectDocument, selectTree, selectEditedElement],
  (document, tree, element) => {
    const record = element && document?.nodes.get(element.id);
    return document && record && isUrlLabel(record)
      ? getTree(
          applyRecordEntries(document, [
            { collection: 'nodes', record: { ...record, linkUrl: '' } },
          ]),
        )
      : tree;
  },
  { memoize: lruMemoize },
);

const selectQuestionTree = createSelector(
  [selectDocument, selectCurrentItem],
  (document, item) => {
    const node =
      item && document && getTree(document).nodesById.get(item.nodeId);
    return (
      document && expandNodes(document, node ? listAncestorNodes(node) : [])
    );
  },
  { memoize: lruMemoize },
);

/** Study mode, a review and a presentation show collapsed subtrees too, without changing a stored record. */
export function selectCanvasTree(state: RootState): MapTree | null {
  const mode = selectImmersiveMode(state);
  // A question needs the ancestors of the focus root too.
  if (mode === 'review') {
    return selectQuestionTree(state);
  }
  const tree =
    mode === 'present' || selectIsStudying(state)
      ? selectExpandedTree(state)
      : selectEditedTree(state);
  return tree && getFocusedTree(tree, selectFocusRootId(state));
}
