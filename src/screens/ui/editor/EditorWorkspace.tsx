import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  selectDialog,
  selectImmersiveMode,
  selectIsFindOpen,
  selectIsOutlineOpen,
  selectIsVersionDialogOpen,
} from '@entities/editor/model/editorSlice';
import { takeImageFiles } from '@features/edit-image/model/imageThunks';
import { useImagePaste } from '@features/edit-image/model/useImagePaste';
import { MapDropTarget } from '@features/import-map/ui/MapDropTarget';
import { GestureRoot } from '@shared/lib/gestures/GestureRoot';
import { useValueAfterPaint } from '@shared/lib/hooks/useValueAfterPaint';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { EditorContent } from './EditorContent';
import { EditorDialogs } from './EditorDialogs';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { IMMERSIVE_BARS } from './immersiveBars';
import type { BarsProps } from './types';

export { ACTION_TABLE } from '../../config/editor-actions/actionTable';
export { CanvasWarmUp } from './CanvasWarmUp';

/** The bars precede the map, so Shift+Tab reaches them with the selection kept. */
export const EditorWorkspace = memo(function EditorWorkspace({
  controller,
  hasMap,
  onInsetsChange,
}: BarsProps & { hasMap: boolean }) {
  const immersiveMode = useAppSelector(selectImmersiveMode);
  const ImmersiveBars = immersiveMode && IMMERSIVE_BARS[immersiveMode];
  const dispatch = useAppDispatch();
  const isOutlineOpen = useAppSelector(selectIsOutlineOpen);
  // The preview of a version has a canvas and an accessibility tree of its own.
  const isContentCovered = useAppSelector(selectIsVersionDialogOpen);
  const [headerHeight, setHeaderHeight] = useState(0);
  // The bars take longer to mount than the map takes to draw. An open find bar
  // or dialog cannot wait, because its keys would go to the map.
  const isPainted = useValueAfterPaint(true);
  const hasBars = useAppSelector(
    state => isPainted ?? (selectIsFindOpen(state) || !!selectDialog(state)),
  );
  useImagePaste();

  return (
    <>
      {ImmersiveBars && (
        <ImmersiveBars
          controller={controller}
          onInsetsChange={onInsetsChange}
        />
      )}
      {hasBars && !immersiveMode && (
        <EditorHeader
          hasMap={hasMap}
          onHeightChange={top => {
            setHeaderHeight(top);
            onInsetsChange({ top });
          }}
        />
      )}
      {hasBars && !immersiveMode && !isOutlineOpen && (
        <EditorFooter controller={controller} onInsetsChange={onInsetsChange} />
      )}
      <GestureRoot style={StyleSheet.absoluteFill}>
        {hasMap && !isContentCovered && (
          <EditorContent controller={controller} topInset={headerHeight} />
        )}
      </GestureRoot>
      {hasBars && <EditorDialogs onInsetsChange={onInsetsChange} />}
      {hasMap && (
        <MapDropTarget filterFiles={files => dispatch(takeImageFiles(files))} />
      )}
    </>
  );
});
