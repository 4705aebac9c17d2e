import { useState } from 'react';

import { createViewportController } from '@widgets/map-canvas/model/createViewportController';
import { CanvasFrame } from '@widgets/map-canvas/ui/CanvasFrame';

import type { EditorWorkspace } from './EditorWorkspace';
import { useCanvasArea } from './useCanvasArea';

type Props = { Workspace: typeof EditorWorkspace | null };

export function MapEditor({ Workspace }: Props) {
  const [controller] = useState(createViewportController);
  const { area, isSheetOpen, updateInsets } = useCanvasArea();

  return (
    <CanvasFrame controller={controller} area={area} isPreviewing={isSheetOpen}>
      {Workspace && (
        <Workspace controller={controller} onInsetsChange={updateInsets} />
      )}
    </CanvasFrame>
  );
}
