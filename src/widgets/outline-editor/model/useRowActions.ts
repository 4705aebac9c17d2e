import { useCallback, useState } from 'react';

import {
  selectionActions,
  selectSelectedNode,
} from '@entities/map/model/selectionSlice';
import { pasteText } from '@features/copy-node/model/clipboardThunks';
import { useNodeClipboardEvents } from '@features/copy-node/model/useNodeClipboardEvents';
import { useAppDispatch, useAppStore } from '@shared/lib/store/hooks';

import type { RowAction } from '../lib/resolveRowKey';
import { type CaretPosition, performRowAction } from './performRowAction';

export const LIST_ELEMENT_ID = 'outline-list';

export type RowActionHandler = (
  action: RowAction,
  caret: CaretPosition,
) => void;

/** `focusRequest` is set until the row that it names has taken the focus. */
export function useRowActions(
  initialFocus: CaretPosition | null,
  onClose: () => void,
) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [focusRequest, setFocusRequest] = useState(initialFocus);

  const handleAction: RowActionHandler = useCallback(
    (action, caret) => {
      if (action === 'close') {
        onClose();
        return;
      }
      const nextCaret = dispatch(performRowAction(action, caret));
      if (nextCaret) {
        dispatch(
          selectionActions.setSelection({ kind: 'node', id: nextCaret.nodeId }),
        );
        setFocusRequest({ ...nextCaret });
      }
    },
    [dispatch, onClose],
  );
  const clearFocusRequest = useCallback(() => setFocusRequest(null), []);

  const focusSelectedRow = useCallback(() => {
    const node = selectSelectedNode(store.getState());
    setFocusRequest(node && { nodeId: node.id });
  }, [store]);
  const handlePaste = useCallback(
    (nodeId: string, text: string) =>
      void dispatch(pasteText(nodeId, text)).then(focusSelectedRow),
    [dispatch, focusSelectedRow],
  );
  useNodeClipboardEvents({
    isEnabled: true,
    fieldScopeId: LIST_ELEMENT_ID,
    isEditingText: true,
    onEdit: focusSelectedRow,
  });

  return { focusRequest, clearFocusRequest, handleAction, handlePaste };
}
