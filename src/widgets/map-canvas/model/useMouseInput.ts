import type { ViewportController } from './createViewportController';

/** iOS and Android deliver a mouse as touches, which `useCanvasGesture` handles. */
export function useMouseInput(_controller: ViewportController): void {}
