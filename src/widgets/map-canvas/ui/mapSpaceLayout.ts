import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { Rect } from '@entities/scene/lib/geometry/types';

import type { ViewportController } from '../model/createViewportController';

export type MapSpaceViewProps = {
  controller: ViewportController;
  /** The box of the view, in map space. */
  rect: Rect;
  children: ReactNode;
};

/** The transform origin is the map origin, so the viewport is the whole transform. */
export function getMapSpaceLayout({ x, y, width, height }: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: x,
    top: y,
    width,
    height,
    transformOrigin: [-x, -y, 0],
  };
}
