import type { ViewportController } from '../createViewportController';

/** iOS and Android deliver a mouse as touches. */
export function usePreviewWheel(
  _controller: ViewportController,
  _surfaceId: string,
): void {}
