import type { ReactNode } from 'react';
import { Platform, StatusBar, View } from 'react-native';

import type { ActionTable } from '@entities/editor/model/actions/types';
import {
  selectIsOutlineOpen,
  selectIsVersionDialogOpen,
} from '@entities/editor/model/editorSlice';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { selectCanvasTree } from '@features/study-map/model/selectCanvasTree';
import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { useAppSelector } from '@shared/lib/store/hooks';

import { CANVAS_FRAME_ID } from '../lib/elementIds';
import { CanvasAreaContext } from '../model/CanvasAreaContext';
import type { ViewportController } from '../model/createViewportController';
import { useCanTakeFocus } from '../model/useCanTakeFocus';
import { useCanvasKeyboard } from '../model/useCanvasKeyboard';
import { CanvasInput } from './CanvasInput';
import { LoadingLayer } from './loading/LoadingLayer';

// A browser scrolls an `overflow: hidden` element to a focused descendant.
const frameStyle = Platform.select<object>({
  web: { flex: 1, overflow: 'clip' },
  default: { flex: 1, overflow: 'hidden' },
});

type Props = {
  actionTable: ActionTable;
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
export function CanvasFrame({ actionTable, children, ...inputProps }: Props) {
  const tree = useAppSelector(state =>
    selectIsOutlineOpen(state) ? null : selectCanvasTree(state),
  );
  const isCovered = useAppSelector(selectIsVersionDialogOpen);
  const isScreenFocused = useIsScreenFocused();
  const canTakeFocus = useCanTakeFocus();
  useCanvasKeyboard(actionTable, canTakeFocus);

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
      {tree && <LoadingLayer tree={tree} {...inputProps} />}
      <CanvasAreaContext value={inputProps.area}>{children}</CanvasAreaContext>
      {tree && (
        <CanvasInput
          tree={tree}
          hasIdleInput={canTakeFocus && !isCovered && hasHardwareKeyboard()}
          {...inputProps}
        />
      )}
    </View>
  );
}
