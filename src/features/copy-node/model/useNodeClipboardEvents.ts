import { useEffect } from 'react';

import { selectIsEditingText } from '@entities/editor/model/editorSlice';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { useAppStore, useServices } from '@shared/lib/store/hooks';

import { captureSelection } from './copyThunks';
import { handlePasteEvent } from './pasteThunks';

type Options = {
  isEnabled: boolean;
  /** The id of the element whose text fields represent the selected node. */
  fieldScopeId?: string;
};

/** Applies the system's copy, cut and paste commands to the selection. */
export function useNodeClipboardEvents({
  isEnabled,
  fieldScopeId,
}: Options): void {
  const store = useAppStore();
  const { clipboard } = useServices();
  const isActive = useIsScreenFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const captureContent = (operation: 'copy' | 'cut') =>
      selectIsEditingText(store.getState())
        ? null
        : store.dispatch(captureSelection(operation));
    return clipboard.subscribeToEvents?.({
      fieldScopeId,
      onCopy: () => captureContent('copy'),
      onCut: () => captureContent('cut'),
      onPaste: (content, field) =>
        store.dispatch(handlePasteEvent(content, field)) !== null,
    });
  }, [clipboard, fieldScopeId, isActive, store]);
}
