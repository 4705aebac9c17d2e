import { useState } from 'react';

import { ActionTableContext } from '@entities/editor/model/actions/useAction';
import { createViewportController } from '@widgets/map-canvas/model/createViewportController';
import { CanvasFrame } from '@widgets/map-canvas/ui/CanvasFrame';

import { STARTUP_ACTIONS } from '../../config/editor-actions/startupActions';
import type { useWorkspaceModule } from './loadEditorWorkspace';
import { useCanvasArea } from './useCanvasArea';

type Props = {
  workspace: ReturnType<typeof useWorkspaceModule>;
  /** Without a map the editor is hidden, and mounts only what any map needs. */
  hasMap: boolean;
};

export function MapEditor({ workspace, hasMap }: Props) {
  const [controller] = useState(createViewportController);
  const { area, isSheetOpen, updateInsets } = useCanvasArea();

  return (
    <CanvasFrame
      actionTable={workspace?.ACTION_TABLE ?? STARTUP_ACTIONS}
      controller={controller}
      hasMap={hasMap}
      area={area}
      isPreviewing={isSheetOpen}
    >
      {workspace && (
        <ActionTableContext value={workspace.ACTION_TABLE}>
          <workspace.EditorWorkspace
            controller={controller}
            hasMap={hasMap}
            onInsetsChange={updateInsets}
          />
        </ActionTableContext>
      )}
    </CanvasFrame>
  );
}
