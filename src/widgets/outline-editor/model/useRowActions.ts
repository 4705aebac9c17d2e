import { useCallback, useEffect, useState } from 'react';

import { OUTLINE_LIST_ID } from '@entities/editor/config/elementIds';
import {
  editorActions,
  selectIsFindOpen,
  selectSearchMatch,
  selectTool,
} from '@entities/editor/model/editorSlice';
import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import {
  selectFocusRootId,
  selectTree,
} from '@entities/map/model/documentSlice';
import { useNodeClipboardEvents } from '@features/copy-node/model/useNodeClipboardEvents';
import type { CaretPosition } from '@features/edit-outline/model/rowThunks';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { useAppStore } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';
import type { TextRange } from '@shared/lib/text/findInsertedRange';

import type { RowAction } from '../lib/resolveRowKey';
import { performRowAction } from './performRowAction';
import { selectAttachedMatch } from './selectAttachedMatch';

export type RowActionHandler = (
  action: RowAction,
  nodeId: string,
  selection?: TextRange,
) => void;

/**
 * The focus follows the selection, except while rows are selected by tapping or
 * by Find. It returns when Find closes, and when a new focus root replaces the rows.
 */
function findRowToFocus(
  previousState: RootState,
  state: RootState,
): string | undefined {
  const nodeId = selectSelectedNode(state)?.id;
  const isFindClosed =
    selectIsFindOpen(previousState) && !selectIsFindOpen(state);
  const isRootChanged =
    selectFocusRootId(previousState) !== selectFocusRootId(state);
  if (isFindClosed || (isRootChanged && hasHardwareKeyboard())) {
    return (
      nodeId ??
      selectAttachedMatch(previousState)?.node?.id ??
      selectTree(state)?.root.id
    );
  }
  return selectTool(state).kind === 'lasso' ||
    nodeId === previousState.selection.primaryElement?.id ||
    nodeId === selectSearchMatch(state)?.id
    ? undefined
    : nodeId;
}

/** `focusRequest` is set until the row that it names has taken the focus. */
export function useRowActions(initialFocus: CaretPosition | null) {
  const store = useAppStore();
  const [focusRequest, setFocusRequest] = useState(initialFocus);
  useNodeClipboardEvents({ isEnabled: true, fieldScopeId: OUTLINE_LIST_ID });

  useEffect(() => {
    let previousState = store.getState();
    return store.subscribe(() => {
      const nodeId = findRowToFocus(previousState, store.getState());
      previousState = store.getState();
      if (nodeId) {
        setFocusRequest({ nodeId });
      }
    });
  }, [store]);

  const handleAction: RowActionHandler = useCallback(
    (...parameters) => {
      const caret = store.dispatch(performRowAction(...parameters));
      if (caret) {
        store.dispatch(editorActions.resetTool());
        store.dispatch(selectionActions.setNode(caret.nodeId));
        setFocusRequest(caret);
      }
    },
    [store],
  );
  const clearFocusRequest = useCallback(() => setFocusRequest(null), []);

  return { focusRequest, clearFocusRequest, handleAction };
}
