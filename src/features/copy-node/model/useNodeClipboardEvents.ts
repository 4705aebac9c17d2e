import { useEffect } from 'react';

import { selectTree } from '@entities/map/model/documentSlice';
import { selectSelectedNode } from '@entities/map/model/selectionSlice';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { useAppStore, useServices } from '@shared/lib/store/hooks';

import { captureNode, type ClipboardOperation } from './clipboardThunks';
import { restoreAppData } from './lastCopy';
import { pasteContent } from './pasteContent';

type Options = {
  isEnabled: boolean;
  /** The id of the element whose text fields represent the selected node. */
  fieldScopeId?: string;
  /** Leaves a paste of a single line to the focused text field. */
  isEditingText?: boolean;
  /** Called after a cut or paste, which can delete the selected node. */
  onEdit?: () => void;
};

/** Applies the system's copy, cut and paste commands to the selected node. */
export function useNodeClipboardEvents({
  isEnabled,
  fieldScopeId,
  isEditingText = false,
  onEdit,
}: Options): void {
  const store = useAppStore();
  const { clipboard } = useServices();
  const isActive = useIsScreenFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const captureSelectedNode = (operation: ClipboardOperation) => {
      const node = selectSelectedNode(store.getState());
      return node && store.dispatch(captureNode(node.id, operation));
    };
    return clipboard.subscribeToEvents?.({
      fieldScopeId,
      onCopy: () => captureSelectedNode('copy'),
      onCut: () => {
        const content = captureSelectedNode('cut');
        onEdit?.();
        return content;
      },
      onPaste: eventContent => {
        const state = store.getState();
        const target = selectSelectedNode(state) ?? selectTree(state)?.root;
        const content = restoreAppData(clipboard, eventContent);
        const isSingleLine =
          !content.appData && !/[\r\n]/.test(content.text.trim());
        if (!target || (isEditingText && isSingleLine)) {
          return false;
        }
        void store.dispatch(pasteContent(target.id, content)).then(onEdit);
        return true;
      },
    });
  }, [clipboard, fieldScopeId, isActive, isEditingText, onEdit, store]);
}
