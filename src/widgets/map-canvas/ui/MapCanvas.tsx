import { type ReactNode, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { MapTree } from '@abstract/records/tree';
import {
  selectEditorMode,
  selectIsEditable,
} from '@entities/editor/model/editorModes';
import {
  selectDialog,
  selectEditedElement,
  selectIsFindOpen,
  selectSearchMatch,
  selectTool,
} from '@entities/editor/model/editorSlice';
import {
  selectHasSelection,
  selectPrimaryElement,
  selectSelectedIdSet,
} from '@entities/editor/model/selectionSelectors';
import { useScene } from '@entities/scene/model/useScene';
import { SceneView } from '@entities/scene/ui/SceneView';
import { useNodeClipboardEvents } from '@features/copy-node/model/useNodeClipboardEvents';
import { useInkProgress } from '@features/present-map/model/useInkProgress';
import { useLabelFade } from '@features/review-map/model/fading';
import { selectQuestion } from '@features/review-map/model/roundSelectors';
import { selectCoveredNodeIds } from '@features/study-map/model/studySelectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

import { CANVAS_INPUT_ID } from '../lib/elementIds';
import type { ViewportController } from '../model/createViewportController';
import { SceneContext } from '../model/SceneContext';
import { selectHandleOwner } from '../model/tools/handles/findHandleAt';
import { useFocusViewport } from '../model/useFocusViewport';
import { usePointerInteraction } from '../model/usePointerInteraction';
import {
  SLIDE_TRANSITION_MS,
  usePresentationViewport,
} from '../model/usePresentationViewport';
import { useReviewViewport } from '../model/useReviewViewport';
import { useSelectionReveal } from '../model/useSelectionReveal';
import { useSharedViewport } from '../model/useSharedViewport';
import { GestureSurface } from './GestureSurface';
import { SelectionCallout } from './SelectionCallout';
import { SelectionHandles } from './SelectionHandles';

const selectOverlayState = (state: RootState) => ({
  selectedIds: selectSelectedIdSet(state),
  editedElement: selectEditedElement(state),
  searchMatch: selectSearchMatch(state),
  coveredNodeIds: selectCoveredNodeIds(state),
  question: selectQuestion(state),
});

const selectShowsCallout = (state: RootState) =>
  selectHasSelection(state) &&
  selectEditorMode(state) === 'canvas' &&
  selectTool(state).kind === 'select' &&
  !selectIsFindOpen(state) &&
  !selectDialog(state);

type Props = {
  controller: ViewportController;
  tree: MapTree;
  /** Shown beside the selection. */
  selectionMenu: ReactNode;
};

export function MapCanvas({ controller, tree, selectionMenu }: Props) {
  const scene = useScene(tree);
  const viewport = useSharedViewport(controller);
  const { handleGesture, isDraggingSelection, previewTree, ...liveValues } =
    usePointerInteraction(controller);
  const drawnScene = useScene(previewTree ?? tree);
  const handleOwner = useAppSelector(selectHandleOwner);
  const draggedElement = useAppSelector(state =>
    isDraggingSelection ? selectPrimaryElement(state) : null,
  );
  const showsCallout = useAppSelector(
    state => !!selectionMenu && selectShowsCallout(state),
  );
  const overlayState = useAppSelector(selectOverlayState, shallowEqual);
  const getLabelFade = useLabelFade();
  const getInkProgress = useInkProgress(tree, SLIDE_TRANSITION_MS);
  const overlay = useMemo(
    () => ({ ...overlayState, draggedElement, getLabelFade, getInkProgress }),
    [overlayState, draggedElement, getLabelFade, getInkProgress],
  );
  useFocusViewport(controller, scene);
  usePresentationViewport(controller, scene);
  useReviewViewport(controller, scene);
  useSelectionReveal(controller, scene, !draggedElement && !previewTree);
  const isEditable = useAppSelector(selectIsEditable);
  useNodeClipboardEvents({
    isEnabled: isEditable,
    fieldScopeId: CANVAS_INPUT_ID,
  });

  return (
    <SceneContext value={scene}>
      <SceneView
        scene={drawnScene}
        viewport={viewport}
        overlay={overlay}
        {...liveValues}
      />
      <GestureSurface controller={controller} onEvent={handleGesture}>
        {handleOwner && (
          <SelectionHandles
            controller={controller}
            owner={handleOwner}
            drawnScene={drawnScene}
            isDragging={isDraggingSelection}
          />
        )}
      </GestureSurface>
      {showsCallout && !draggedElement && !previewTree && (
        <SelectionCallout controller={controller} scene={scene}>
          {selectionMenu}
        </SelectionCallout>
      )}
    </SceneContext>
  );
}
