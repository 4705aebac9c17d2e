import { useEffect } from 'react';

import {
  selectDialog,
  selectIsFindOpen,
  selectIsOutlineOpen,
  selectIsStudying,
  selectTool,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import { useAppSelector } from '@shared/lib/store/hooks';

import { CANVAS_FRAME_ID, CANVAS_SURFACE_ID } from '../lib/elementIds';
import { focusCanvas, getFocusScope } from '../lib/focusScope.web';

/** A pressed button does not take the focus, so Tab and Enter keep editing the map. */
function retainFocus(event: MouseEvent): void {
  const { target } = event;
  if (
    !(target instanceof Element) ||
    !target.closest(`#${CANVAS_FRAME_ID}`) ||
    target.matches('input, textarea')
  ) {
    return;
  }
  event.preventDefault();
  if (
    getFocusScope(document.activeElement) !== 'field' ||
    target.closest(`#${CANVAS_SURFACE_ID}`)
  ) {
    focusCanvas();
  }
}

/** Returns the keyboard focus to the canvas whenever no other control needs it. */
export function useCanvasFocus(isScreenFocused: boolean): void {
  const isActive = !useAppSelector(selectIsOutlineOpen) && isScreenFocused;
  const isFindOpen = useAppSelector(selectIsFindOpen);
  const dialog = useAppSelector(selectDialog);
  const isStudying = useAppSelector(selectIsStudying);
  const tool = useAppSelector(selectTool);
  const toolOptions = useAppSelector(selectToolOptions);

  useEffect(() => {
    if (isActive) {
      window.addEventListener('mousedown', retainFocus, true);
      return () => window.removeEventListener('mousedown', retainFocus, true);
    }
  }, [isActive]);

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
  }, [isActive, isStudying, tool, toolOptions]);
}
