import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  selectDialog,
  selectIsFindOpen,
  selectIsOutlineOpen,
} from '@entities/editor/model/editorSlice';
import { useValueAfterPaint } from '@shared/lib/hooks/useValueAfterPaint';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { ViewportController } from '@widgets/map-canvas/model/createViewportController';

import { EditorContent } from './EditorContent';
import { EditorDialogs } from './EditorDialogs';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import type { CanvasInsets } from './useCanvasArea';

type Props = {
  controller: ViewportController;
  onInsetsChange: (insets: Partial<CanvasInsets>) => void;
};

/** The bars precede the map, so Shift+Tab reaches them with the selection kept. */
export const EditorWorkspace = memo(function EditorWorkspace({
  controller,
  onInsetsChange,
}: Props) {
  const isOutlineOpen = useAppSelector(selectIsOutlineOpen);
  const [headerHeight, setHeaderHeight] = useState(0);
  // The bars take longer to mount than the map takes to draw. An open find bar
  // or dialog cannot wait, because its keys would go to the map.
  const isPainted = useValueAfterPaint(true);
  const hasBars = useAppSelector(
    state => isPainted ?? (selectIsFindOpen(state) || !!selectDialog(state)),
  );

  return (
    <>
      {hasBars && (
        <EditorHeader
          onHeightChange={top => {
            setHeaderHeight(top);
            onInsetsChange({ top });
          }}
        />
      )}
      {hasBars && !isOutlineOpen && (
        <EditorFooter
          controller={controller}
          onHeightChange={bottom => onInsetsChange({ bottom })}
        />
      )}
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <EditorContent controller={controller} topInset={headerHeight} />
      </GestureHandlerRootView>
      {hasBars && (
        <EditorDialogs
          onSheetInsetChange={sheet => onInsetsChange({ sheet })}
        />
      )}
    </>
  );
});
