import { useEffect, useMemo, useState } from 'react';

import {
  selectPrimaryElement,
  selectSelectedIdSet,
} from '@entities/editor/model/selectionSelectors';
import {
  inflateRect,
  rectsIntersect,
  scaleRect,
  translateRect,
} from '@entities/scene/lib/geometry/rects';
import type { Rect, Viewport } from '@entities/scene/lib/geometry/types';
import { getElementDefinition } from '@entities/scene/lib/layout/elements/elementKinds';
import {
  findElement,
  listDecorationsInRect,
} from '@entities/scene/lib/layout/queries/findElements';
import { listNodesInRect } from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene, SceneElement } from '@entities/scene/lib/layout/types';
import { useAppSelector } from '@shared/lib/store/hooks';

import { listHandles } from '../lib/listHandles';
import { CALLOUT_GAP, type CalloutEnvironment } from '../lib/positionCallout';
import { convertToMapRect } from '../lib/viewportMath';
import type { ViewportController } from './createViewportController';

const REST_DELAY_MS = 120;

/** Returns `null` while the viewport moves. */
function useRestingViewport(controller: ViewportController): Viewport | null {
  const [viewport, setViewport] = useState<Viewport | null>(null);

  useEffect(() => {
    const readViewport = () => setViewport(controller.getViewport());
    if (controller.getViewport() === controller.getTargetViewport()) {
      readViewport();
    }
    return controller.subscribeDebounced(readViewport, REST_DELAY_MS);
  }, [controller]);
  useEffect(() => controller.subscribe(() => setViewport(null)), [controller]);

  return viewport;
}

/** Returns `null` while the primary element moves on the screen or is outside `area`. */
export function useCalloutEnvironment(
  controller: ViewportController,
  scene: Scene,
  area: Rect,
): CalloutEnvironment | null {
  const viewport = useRestingViewport(controller);
  const reference = useAppSelector(selectPrimaryElement);
  const selectedIds = useAppSelector(selectSelectedIdSet);

  return useMemo(() => {
    const primaryElement = reference && findElement(scene, reference);
    if (!viewport || !primaryElement) {
      return null;
    }
    const getScreenRect = (element: SceneElement) =>
      translateRect(
        scaleRect(
          getElementDefinition(element).getBounds(element),
          viewport.zoom,
        ),
        viewport,
      );
    const target = getScreenRect(primaryElement);
    const region = convertToMapRect(viewport, area);
    const elements = [
      ...listNodesInRect(scene, region),
      ...listDecorationsInRect(scene, region),
    ];
    const listRects = (isSelected: boolean) =>
      elements
        .filter(({ id }) => selectedIds.has(id) === isSelected)
        .map(getScreenRect);
    return rectsIntersect(target, area)
      ? {
          area,
          target,
          selectedRects: [
            target,
            ...listRects(true),
            ...listHandles(scene, reference, viewport).map(({ rect }) =>
              inflateRect(rect, 1 - CALLOUT_GAP),
            ),
          ],
          otherRects: listRects(false),
        }
      : null;
  }, [scene, viewport, area, reference, selectedIds]);
}
