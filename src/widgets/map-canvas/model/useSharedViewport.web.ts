import { useLayoutEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Viewport } from '@entities/scene/lib/geometry/types';

import type { ViewportController } from './createViewportController';

export function useSharedViewport(
  controller: ViewportController,
): SharedValue<Viewport> {
  const viewport = useSharedValue(controller.getViewport());

  useLayoutEffect(() => {
    const copyViewport = () => viewport.set(controller.getViewport());
    copyViewport();
    return controller.subscribe(copyViewport);
  }, [controller, viewport]);

  return viewport;
}
