import { CanvasToolbar } from '@widgets/canvas-toolbar/ui/CanvasToolbar';
import type { ViewportController } from '@widgets/map-canvas/model/createViewportController';
import { ZoomControls } from '@widgets/map-canvas/ui/ZoomControls';

import { BarStack } from './BarStack';
import { useHasZoomControls } from './useHasZoomControls';

type Props = {
  controller: ViewportController;
  onHeightChange: (height: number) => void;
};

export function EditorFooter({ controller, onHeightChange }: Props) {
  const hasZoomControls = useHasZoomControls();

  return (
    <>
      {hasZoomControls && (
        <BarStack edge="bottom" alignItems="flex-end">
          <ZoomControls controller={controller} />
        </BarStack>
      )}
      <BarStack edge="bottom" onHeightChange={onHeightChange}>
        <CanvasToolbar />
      </BarStack>
    </>
  );
}
