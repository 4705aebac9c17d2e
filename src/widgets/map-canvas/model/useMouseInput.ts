import type { ViewportController } from './createViewportController';
import type { GestureTracker } from './pointer/createGestureTracker';

/** iOS and Android deliver a mouse as touches, which `useCanvasGesture` handles. */
export function useMouseInput(
  _controller: ViewportController,
  _tracker: GestureTracker,
): void {}
