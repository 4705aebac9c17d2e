import { rectsIntersect } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { listEnlargedLabels } from '../../layout/queries/listEnlargedLabels';
import { isConcealed } from '../../layout/queries/questions';
import type { Scene } from '../../layout/types';
import type { SceneOverlay } from '../overlayTypes';
import type { Drawable } from '../types';
import { createEnlargedLabelDrawable } from './createEnlargedLabelDrawable';
import { createOverviewDrawable } from './createOverviewDrawable';
import { getObjectNumber } from './drawableKeys';
import { applyDimming, listSceneDrawables } from './sceneDrawables';

/** Below this zoom, a line of text is about one pixel high. */
export const MIN_DETAIL_ZOOM = 1 / 16;

function createCanvasOverview(scene: Scene, zoom: number): Drawable {
  const strokeWidth = 2 ** -Math.floor(Math.log2(zoom));
  return {
    ...createOverviewDrawable(scene, strokeWidth),
    key: `overview ${getObjectNumber(scene)} ${strokeWidth}`,
  };
}

/** Returns what the canvas shows in `region`. It depends on `zoom` only through `getZoomLevel`. */
export function listCanvasDrawables(
  scene: Scene,
  region: Rect,
  overlay: SceneOverlay,
  zoom: number,
): Drawable[] {
  const { draggedElement, editedElement, coveredNodeIds, question } = overlay;
  // A drag needs the true boxes, which are its drop targets.
  const labels = (draggedElement ? [] : listEnlargedLabels(scene, zoom)).filter(
    ({ node }) =>
      node.id !== editedElement?.id &&
      !coveredNodeIds?.has(node.id) &&
      !isConcealed(node, question),
  );
  const enlargedNodeIds = new Set(labels.map(({ node }) => node.id));
  const drawables =
    zoom >= MIN_DETAIL_ZOOM
      ? listSceneDrawables(scene, region, { ...overlay, enlargedNodeIds })
      : [createCanvasOverview(scene, zoom)];
  return drawables.concat(
    labels
      .map(label =>
        applyDimming(
          scene,
          overlay,
          label.node,
          createEnlargedLabelDrawable(
            scene,
            label,
            overlay.getLabelFade?.(label.node.treeNode.record),
          ),
        ),
      )
      .filter(({ bounds }) => rectsIntersect(bounds, region)),
  );
}
