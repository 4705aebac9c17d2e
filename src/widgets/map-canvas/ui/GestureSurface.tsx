import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@shared/lib/store/hooks';
import { compositedLayerStyle } from '@shared/ui/compositedLayerStyle';
import { Box } from '@shared/ui/Stacks';

import { CANVAS_SURFACE_ID } from '../lib/elementIds';
import type { ViewportController } from '../model/createViewportController';
import { selectGesturePolicy } from '../model/pointer/selectGesturePolicy';
import type { GestureListener } from '../model/pointer/types';
import { selectToolHandler } from '../model/tools/selectToolHandler';
import { useMouseInput } from '../model/useMouseInput';
import { AccessibilityLayer } from './AccessibilityLayer';
import { GestureTarget } from './GestureTarget';

type Props = {
  controller: ViewportController;
  onEvent: GestureListener;
  /** Views whose pointers the gesture receives. */
  children: ReactNode;
};

export const GestureSurface = memo(function GestureSurface({
  controller,
  onEvent,
  children,
}: Props) {
  const policy = useAppSelector(selectGesturePolicy, shallowEqual);
  useMouseInput(controller);
  const { cursor } = useAppSelector(selectToolHandler);

  return (
    <GestureTarget
      id={CANVAS_SURFACE_ID}
      controller={controller}
      policy={policy}
      onEvent={onEvent}
      style={[StyleSheet.absoluteFill, compositedLayerStyle]}
    >
      <Box flex={1} cursor={cursor}>
        <AccessibilityLayer controller={controller} />
        {children}
      </Box>
    </GestureTarget>
  );
});
