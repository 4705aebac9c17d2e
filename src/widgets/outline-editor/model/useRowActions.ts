import { useCallback, useState } from 'react';

import { selectionActions } from '@entities/map/model/selectionSlice';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { type CaretPosition, performRowAction } from './performRowAction';
import type { RowAction } from '../lib/resolveRowKey';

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

  return { focusRequest, clearFocusRequest, handleAction };
}
