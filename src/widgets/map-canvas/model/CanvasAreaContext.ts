import { createContext } from 'react';

import type { Rect } from '@entities/scene/lib/geometry/types';

/** The part of the screen that no bar, sheet or keyboard covers. */
export const CanvasAreaContext = createContext<Rect>({
  x: 0,
  y: 0,
  width: 0,
  height: 0,
});
