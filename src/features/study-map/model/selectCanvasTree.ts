import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { MapTree } from '@abstract/records/tree';
import type { MapDocument } from '@abstract/records/types';
import { selectIsStudying } from '@entities/editor/model/editorSlice';
import { getTree } from '@entities/map/lib/buildTree';
import { applyRecordEntries } from '@entities/map/lib/mapDocument';
import { selectDocument, selectTree } from '@entities/map/model/documentSlice';
import type { RootState } from '@shared/lib/store/types';

function expandAllNodes(document: MapDocument): MapDocument {
  return applyRecordEntries(
    document,
    getTree(document)
      .nodes.filter(({ record }) => record.collapsed)
      .map(({ record }) => ({
        collection: 'nodes',
        record: { ...record, collapsed: false },
      })),
  );
}

const selectExpandedTree = createSelector(
  [selectDocument],
  document => document && getTree(expandAllNodes(document)),
  { memoize: lruMemoize },
);

/** Study mode shows collapsed subtrees too, without changing a stored record. */
export function selectCanvasTree(state: RootState): MapTree | null {
  return selectIsStudying(state)
    ? selectExpandedTree(state)
    : selectTree(state);
}
