import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { gestureTargetProps } from '@shared/lib/gestures/gestureTargetProps';
import { useAppSelector } from '@shared/lib/store/hooks';
import { compositedLayerStyle } from '@shared/ui/compositedLayerStyle';
import { Box } from '@shared/ui/Stacks';

import { CANVAS_SURFACE_ID } from '../lib/elementIds';
import type { ViewportController } from '../model/createViewportController';
import type { GestureTracker } from '../model/pointer/createGestureTracker';
import { selectToolHandler } from '../model/tools/selectToolHandler';
import { useCanvasGesture } from '../model/useCanvasGesture';
import { useMouseInput } from '../model/useMouseInput';
import { AccessibilityLayer } from './AccessibilityLayer';

type Props = {
  controller: ViewportController;
  tracker: GestureTracker;
  /** Views whose pointers the gesture receives. */
  children: ReactNode;
};

export const GestureSurface = memo(function GestureSurface({
  controller,
  tracker,
  children,
}: Props) {
  const gesture = useCanvasGesture(tracker);
  useMouseInput(controller, tracker);
  const { cursor } = useAppSelector(selectToolHandler);

  return (
    <GestureDetector gesture={gesture}>
      <View
        id={CANVAS_SURFACE_ID}
        {...gestureTargetProps}
        style={[StyleSheet.absoluteFill, compositedLayerStyle]}
      >
        <Box flex={1} cursor={cursor}>
          <AccessibilityLayer controller={controller} />
          {children}
        </Box>
      </View>
    </GestureDetector>
  );
});
