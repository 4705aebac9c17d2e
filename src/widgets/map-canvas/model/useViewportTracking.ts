import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import {
  selectTextEdit,
  selectTool,
  selectViewportRequest,
} from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import type { ViewportRequest } from '@entities/editor/model/types';
import type { Rect, Viewport } from '@entities/scene/lib/geometry/types';
import type { Scene } from '@entities/scene/lib/layout/types';
import { useReducedMotion } from '@shared/lib/hooks/useReducedMotion';
import { useAppSelector } from '@shared/lib/store/hooks';

import { computeInitialViewport } from '../lib/computeInitialViewport';
import { applyViewportRequest } from './applyViewportRequest';
import type { ViewportController } from './createViewportController';
import { useOverviewReturn } from './useOverviewReturn';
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
  const selection = useAppSelector(selectPrimaryElement);
  const markerTarget =
    useAppSelector(selectTool).kind === 'marker' && selection;
  const previousSceneRef = useRef(scene);
  const previewStartRef = useRef<{ viewport: Viewport; layout: string }>(null);
  // Both of these move every node.
  const layout = `${scene.tree.map.layout} ${scene.layoutStyle.name}`;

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
  useOverviewReturn(controller, scene, area);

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
