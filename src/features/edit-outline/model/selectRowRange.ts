import { selectSelectedNodes } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import type { AppThunk } from '@shared/lib/store/types';

import { findRow } from '../lib/findRow';

/** Selects the rows from the one that was selected first to row `endIndex`. */
export function selectRowRange(endIndex: number): AppThunk {
  return (dispatch, getState) => {
    const root = selectTree(getState())?.root;
    const anchorIndex =
      selectSelectedNodes(getState())[0]?.visibleIndex ?? endIndex;
    const step = Math.sign(endIndex - anchorIndex);
    const rows = Array.from(
      { length: Math.abs(endIndex - anchorIndex) + 1 },
      (_, offset) => root && findRow(root, anchorIndex + offset * step),
    );
    dispatch(
      selectionActions.setElements(
        rows.flatMap(row => (row ? { kind: 'node', id: row.id } : [])),
      ),
    );
  };
}
