import { selectIsStudying } from '@entities/editor/model/editorSlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { useToolbarLayout } from '@widgets/canvas-toolbar/model/useToolbarLayout';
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
  const isPhone = useToolbarLayout() === 'phone';
  const isStudying = useAppSelector(selectIsStudying);
  const hasZoomControls = useHasZoomControls();

  return (
    <>
      {hasZoomControls && (
        <BarStack edge="bottom" alignItems="flex-end">
          <ZoomControls controller={controller} />
        </BarStack>
      )}
      <BarStack
        edge="bottom"
        isDocked={isPhone && !isStudying}
        onHeightChange={onHeightChange}
      >
        <CanvasToolbar hasFit={!hasZoomControls} />
      </BarStack>
    </>
  );
}
