import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import {
  selectTextEdit,
  selectTool,
  selectViewportRequest,
} from '@entities/editor/model/editorSlice';
import type { ViewportRequest } from '@entities/editor/model/types';
import { selectSelection } from '@entities/map/model/selectionSlice';
import type { Rect, Scene, Viewport } from '@entities/scene/model/types';
import { useReducedMotion } from '@shared/lib/hooks/useReducedMotion';
import { useAppSelector } from '@shared/lib/store/hooks';

import { computeInitialViewport } from '../lib/computeInitialViewport';
import { applyViewportRequest } from './applyViewportRequest';
import type { ViewportController } from './createViewportController';
import { useViewportRestoration } from './useViewportRestoration';

type Options = {
  controller: ViewportController;
  scene: Scene;
  area: Rect;
  /** Keeps the whole map inside `area`, and restores the viewport afterwards. */
  isPreviewing: boolean;
};

/** Moves the viewport for local actions. A remote edit never moves it. */
export function useViewportTracking({
  controller,
  scene,
  area,
  isPreviewing,
}: Options): void {
  const isMotionReduced = useReducedMotion();
  const request = useAppSelector(selectViewportRequest);
  const textEdit = useAppSelector(selectTextEdit);
  const selection = useAppSelector(selectSelection);
  const markerTarget =
    useAppSelector(selectTool).kind === 'marker' && selection;
  const previousSceneRef = useRef(scene);
  const previewStartRef = useRef<{ viewport: Viewport; layout: string }>(null);
  const { layout } = scene.tree.map;

  const applyRequest = useEffectEvent((nextRequest: ViewportRequest) =>
    applyViewportRequest(
      controller,
      nextRequest,
      scene,
      previousSceneRef.current,
    ),
  );

  useLayoutEffect(() => {
    controller.setEnvironment({ area, isMotionReduced });
  }, [controller, area, isMotionReduced]);

  useViewportRestoration(controller, scene, isPreviewing);

  useLayoutEffect(() => {
    if (request) {
      applyRequest(request);
    }
  }, [request]);

  const editedElementId = textEdit?.element.id;
  useLayoutEffect(() => {
    if (editedElementId) {
      applyRequest({ kind: 'anchor', nodeId: editedElementId });
    }
    previousSceneRef.current = scene;
  }, [scene, editedElementId]);

  useLayoutEffect(() => {
    if (textEdit) {
      applyRequest({ kind: 'focus', element: textEdit.element });
    }
  }, [textEdit, area]);

  useLayoutEffect(() => {
    if (markerTarget) {
      applyRequest({ kind: 'reveal', element: markerTarget });
    }
  }, [markerTarget, area]);

  useLayoutEffect(() => {
    const previewStart = previewStartRef.current;
    previewStartRef.current = isPreviewing
      ? (previewStart ?? { viewport: controller.getTargetViewport(), layout })
      : null;
    if (isPreviewing) {
      applyRequest({ kind: 'fit' });
    } else if (previewStart) {
      controller.animateViewport(
        previewStart.layout === layout
          ? previewStart.viewport
          : computeInitialViewport(scene, area),
      );
    }
  }, [controller, isPreviewing, layout, scene, area]);
}
