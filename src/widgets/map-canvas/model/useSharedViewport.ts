import type { SharedValue } from 'react-native-reanimated';

import type { Viewport } from '@entities/scene/lib/geometry/types';

import type { ViewportController } from './createViewportController';
import { getUiViewport } from './viewport/getUiViewport';

/** The value follows gestures and transitions without the JavaScript thread. */
export function useSharedViewport(
  controller: ViewportController,
): SharedValue<Viewport> {
  return getUiViewport(controller).sharedViewport;
}
