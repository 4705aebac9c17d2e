import type { ViewportController } from '@widgets/map-canvas/model/createViewportController';

import type { CanvasInsets } from './useCanvasArea';

export type BarsProps = {
  controller: ViewportController;
  onInsetsChange: (insets: Partial<CanvasInsets>) => void;
};
