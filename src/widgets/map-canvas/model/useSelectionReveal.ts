import { use, useEffect, useEffectEvent, useRef } from 'react';

import { selectEditorMode } from '@entities/editor/model/editorModes';
import { selectDialog, selectTool } from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { rectsIntersect } from '@entities/scene/lib/geometry/rects';
import type { Scene } from '@entities/scene/lib/layout/types';
import { DOUBLE_TAP_TIMEOUT_MS } from '@shared/config/doubleTap';
import { useAppStore } from '@shared/lib/store/hooks';

import { convertToMapRect } from '../lib/viewportMath';
import { getRevealRect } from './applyViewportRequest';
import { CanvasAreaContext } from './CanvasAreaContext';
import type { ViewportController } from './createViewportController';

/**
 * Pans the primary element above the bottom bars when they grow over it. The
 * delay keeps the element under the pointer for the second tap of a double tap.
 */
export function useSelectionReveal(
  controller: ViewportController,
  scene: Scene,
  isEnabled: boolean,
): void {
  const store = useAppStore();
  const area = use(CanvasAreaContext);
  const areaBottom = area.y + area.height;
  const maxAreaBottomRef = useRef(areaBottom);

  const revealSelection = useEffectEvent((coveredHeight: number) => {
    const state = store.getState();
    const element =
      isEnabled &&
      selectEditorMode(state) === 'canvas' &&
      selectTool(state).kind === 'select' &&
      !selectDialog(state) &&
      selectPrimaryElement(state);
    const rect = element && coveredHeight > 0 && getRevealRect(scene, element);
    const viewport = controller.getTargetViewport();
    const coveredRect = convertToMapRect(viewport, {
      ...area,
      y: areaBottom,
      height: coveredHeight,
    });
    if (rect && rectsIntersect(rect, coveredRect)) {
      const overlap = (rect.y + rect.height - coveredRect.y) * viewport.zoom;
      controller.animateViewport({
        ...viewport,
        y: viewport.y - Math.min(overlap, area.height / 2),
      });
    }
  });

  useEffect(() => {
    maxAreaBottomRef.current = Math.max(maxAreaBottomRef.current, areaBottom);
    const timeoutId = setTimeout(() => {
      revealSelection(maxAreaBottomRef.current - areaBottom);
      maxAreaBottomRef.current = areaBottom;
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [areaBottom]);
}
