import type { ReactNode } from 'react';
import { Platform, StatusBar, View } from 'react-native';

import { selectIsOutlineOpen } from '@entities/editor/model/editorSlice';
import type { Rect } from '@entities/scene/model/types';
import { selectCanvasTree } from '@features/study-map/model/selectCanvasTree';
import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { useValueAfterPaint } from '@shared/lib/hooks/useValueAfterPaint';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { useAppSelector } from '@shared/lib/store/hooks';

import { CANVAS_FRAME_ID } from '../lib/elementIds';
import type { ViewportController } from '../model/createViewportController';
import { useCanvasKeyboard } from '../model/useCanvasKeyboard';
import { CanvasInput } from './CanvasInput';

// A browser scrolls an `overflow: hidden` element to a focused descendant.
const frameStyle = Platform.select<object>({
  web: { flex: 1, overflow: 'clip' },
  default: { flex: 1, overflow: 'hidden' },
});

type Props = {
  controller: ViewportController;
  /** The part of the frame that no bar, sheet or keyboard covers. */
  area: Rect;
  isPreviewing: boolean;
  children: ReactNode;
};

/**
 * The part of the canvas that needs no Skia: keys, text input and the viewport.
 * A map can be typed while `children` are still loading.
 */
export function CanvasFrame({ children, ...inputProps }: Props) {
  const tree = useAppSelector(state =>
    selectIsOutlineOpen(state) ? null : selectCanvasTree(state),
  );
  const isScreenFocused = useIsScreenFocused();
  // Moving the focus forces a layout, which would delay the first frame.
  const isPainted = useValueAfterPaint(true) ?? false;
  useCanvasKeyboard(isPainted);

  return (
    <View
      id={CANVAS_FRAME_ID}
      style={[
        frameStyle,
        tree && { backgroundColor: PAPER_COLOR_VALUES[tree.map.paperColor] },
      ]}
    >
      {/* The paper is light in both themes. */}
      {tree && isScreenFocused && <StatusBar barStyle="dark-content" />}
      {children}
      {tree && (
        <CanvasInput
          tree={tree}
          hasIdleInput={isPainted && hasHardwareKeyboard()}
          {...inputProps}
        />
      )}
    </View>
  );
}
