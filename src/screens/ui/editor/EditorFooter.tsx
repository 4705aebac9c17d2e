import { memo } from 'react';

import { selectIsStudying } from '@entities/editor/model/editorSlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { useToolbarLayout } from '@widgets/canvas-toolbar/model/useToolbarLayout';
import { CanvasToolbar } from '@widgets/canvas-toolbar/ui/CanvasToolbar';
import { ZoomControls } from '@widgets/map-canvas/ui/ZoomControls';

import { BarStack } from './BarStack';
import type { BarsProps } from './types';
import { useHasZoomControls } from './useHasZoomControls';

export const EditorFooter = memo(function EditorFooter({
  controller,
  onInsetsChange,
}: BarsProps) {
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
        onHeightChange={bottom => onInsetsChange({ bottom })}
      >
        <CanvasToolbar hasFit={!hasZoomControls} />
      </BarStack>
    </>
  );
});
