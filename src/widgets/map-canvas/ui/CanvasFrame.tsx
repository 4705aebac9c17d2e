import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { ActionTable } from '@entities/editor/model/actions/types';
import {
  selectIsOutlineOpen,
  selectIsVersionDialogOpen,
} from '@entities/editor/model/editorSlice';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { selectCanvasTree } from '@features/study-map/model/selectCanvasTree';
import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';
import { hiddenLayoutStyle } from '@shared/ui/hiddenLayoutStyle';
import { ScreenStatusBar } from '@shared/ui/ScreenStatusBar';

import { CANVAS_FRAME_ID } from '../lib/elementIds';
import { CanvasAreaContext } from '../model/CanvasAreaContext';
import type { ViewportController } from '../model/createViewportController';
import { useCanTakeFocus } from '../model/useCanTakeFocus';
import { useCanvasKeyboard } from '../model/useCanvasKeyboard';
import { CanvasInput } from './CanvasInput';
import { LoadingLayer } from './loading/LoadingLayer';

// A browser scrolls an `overflow: hidden` element to a focused descendant.
const clipStyle = Platform.select<object>({
  web: { overflow: 'clip' },
  default: { overflow: 'hidden' },
});

type Props = {
  actionTable: ActionTable;
  controller: ViewportController;
  /** The part of the frame that no bar, sheet or keyboard covers. */
  area: Rect;
  hasMap: boolean;
  isPreviewing: boolean;
  children: ReactNode;
};

const selectShownTree = (state: RootState, hasMap: boolean) =>
  hasMap && !selectIsOutlineOpen(state) ? selectCanvasTree(state) : null;

type LayerProps = Omit<Props, 'actionTable'> & { hasIdleInput: boolean };

/** Renders for every edit, which the frame around it does not. */
function CanvasLayers({ hasMap, children, ...inputProps }: LayerProps) {
  const tree = useAppSelector(state => selectShownTree(state, hasMap));

  return (
    <>
      {tree && <LoadingLayer tree={tree} {...inputProps} />}
      <CanvasAreaContext value={inputProps.area}>{children}</CanvasAreaContext>
      {tree && <CanvasInput tree={tree} {...inputProps} />}
    </>
  );
}

/**
 * The part of the canvas that needs no Skia: keys, text input and the viewport.
 * A map can be typed while `children` are still loading.
 */
export function CanvasFrame({ actionTable, hasMap, ...layerProps }: Props) {
  const paperColor = useAppSelector(
    state => selectShownTree(state, hasMap)?.map.paperColor,
  );
  const isCovered = useAppSelector(selectIsVersionDialogOpen);
  const canTakeFocus = useCanTakeFocus(hasMap);
  useCanvasKeyboard(actionTable, hasMap, canTakeFocus);

  return (
    <View
      id={CANVAS_FRAME_ID}
      style={[
        StyleSheet.absoluteFill,
        clipStyle,
        !hasMap && hiddenLayoutStyle,
        paperColor && { backgroundColor: PAPER_COLOR_VALUES[paperColor] },
      ]}
    >
      {/* The paper is light in both themes. */}
      {paperColor && <ScreenStatusBar barStyle="dark-content" />}
      <CanvasLayers
        hasMap={hasMap}
        hasIdleInput={canTakeFocus && !isCovered && hasHardwareKeyboard()}
        {...layerProps}
      />
    </View>
  );
}
