import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { MapTree } from '@abstract/records/tree';
import {
  selectEditedElement,
  selectSearchMatch,
} from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/map/model/selectionSlice';
import { useScene } from '@entities/scene/model/useScene';
import { SceneView } from '@entities/scene/ui/SceneView';
import { useNodeClipboardEvents } from '@features/copy-node/model/useNodeClipboardEvents';
import { selectCoveredNodeIds } from '@features/study-map/model/studySelectors';
import { useValueAfterPaint } from '@shared/lib/hooks/useValueAfterPaint';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

import { CANVAS_INPUT_ID } from '../lib/elementIds';
import type { ViewportController } from '../model/createViewportController';
import { SceneContext } from '../model/SceneContext';
import { usePointerInteraction } from '../model/usePointerInteraction';
import { useSharedViewport } from '../model/useSharedViewport';
import { GestureSurface } from './GestureSurface';

const selectOverlayState = (state: RootState) => ({
  selection: selectSelection(state),
  editedElement: selectEditedElement(state),
  searchMatch: selectSearchMatch(state),
  coveredNodeIds: selectCoveredNodeIds(state),
});

type Props = { controller: ViewportController; tree: MapTree };

export function MapCanvas({ controller, tree }: Props) {
  const scene = useScene(tree);
  const isPainted = useValueAfterPaint(true);
  const viewport = useSharedViewport(controller);
  const { tracker, draggedElement, ...liveValues } =
    usePointerInteraction(controller);
  const overlayState = useAppSelector(selectOverlayState, shallowEqual);
  const overlay = useMemo(
    () => ({ ...overlayState, draggedElement }),
    [overlayState, draggedElement],
  );
  useNodeClipboardEvents({
    isEnabled: !overlay.editedElement && !overlay.coveredNodeIds,
    fieldScopeId: CANVAS_INPUT_ID,
  });

  return (
    <SceneContext value={scene}>
      <SceneView
        scene={scene}
        viewport={viewport}
        overlay={overlay}
        {...liveValues}
      />
      {isPainted && (
        <GestureSurface controller={controller} tracker={tracker} />
      )}
    </SceneContext>
  );
}
