import { useEffect } from 'react';

import {
  selectDialog,
  selectImmersiveMode,
  selectIsFindOpen,
  selectIsOutlineOpen,
  selectIsStudying,
  selectTool,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { useAppSelector, useAppStore } from '@shared/lib/store/hooks';

import { focusCanvas, getFocusScope } from '../lib/focusScope.web';
import { listenForFocusChanges } from './listenForFocusChanges.web';

/** Returns the keyboard focus to the canvas whenever no other control needs it. */
export function useCanvasFocus(
  isEnabled: boolean,
  canTakeFocus: boolean,
): void {
  const store = useAppStore();
  const hasCanvas = !useAppSelector(selectIsOutlineOpen) && isEnabled;
  const isActive = hasCanvas && canTakeFocus;
  const isFindOpen = useAppSelector(selectIsFindOpen);
  const dialog = useAppSelector(selectDialog);
  const isStudying = useAppSelector(selectIsStudying);
  const immersiveMode = useAppSelector(selectImmersiveMode);
  const tool = useAppSelector(selectTool);
  const toolOptions = useAppSelector(selectToolOptions);

  // A button can be pressed before the map is drawn.
  useEffect(() => {
    if (hasCanvas) {
      return listenForFocusChanges(
        () => selectPrimaryElement(store.getState()) !== null,
      );
    }
  }, [hasCanvas, store]);

  useEffect(() => {
    if (isActive && document.activeElement === document.body) {
      focusCanvas();
    }
  }, [isActive, isFindOpen, dialog]);

  // A chosen tool is applied on the canvas; an open picker needs the focus itself.
  useEffect(() => {
    const isPickerOpen =
      tool.kind === 'marker' || (tool.kind === 'sticker' && !tool.stickerId);
    if (
      isActive &&
      !isPickerOpen &&
      getFocusScope(document.activeElement) !== 'field'
    ) {
      focusCanvas();
    }
  }, [isActive, isStudying, immersiveMode, tool, toolOptions]);
}
