import type {
  LiveOverlay,
  LiveStroke,
  Scene,
  SceneOverlay,
  Viewport,
} from '../../model/types';
import { createLiveStrokeDrawable } from '../drawables/createLiveStrokeDrawable';
import { listOverlayDrawables } from '../drawables/overlayDrawables';
import {
  listDraggedDrawables,
  listSceneDrawables,
} from '../drawables/sceneDrawables';
import { getPaper } from '../shapes/paper';
import type { LayerSource } from './createDamageTracker';

export type CompositorInput = {
  scene: Scene;
  overlay: SceneOverlay;
  liveOverlay: LiveOverlay;
  liveStroke: LiveStroke | null;
  viewport: Viewport;
};

function createSourceMemo() {
  let cached: { dependencies: unknown[]; source: LayerSource } | undefined;
  return (dependencies: unknown[], source: LayerSource) => {
    if (
      !cached?.dependencies.every(
        (value, index) => value === dependencies[index],
      )
    ) {
      cached = { dependencies, source };
    }
    return cached.source;
  };
}

/** Returns a function that gives a layer the same source until its content changes. */
export function createSourceCache() {
  const memoizeMap = createSourceMemo();
  const memoizeDrag = createSourceMemo();
  const memoizeOverlay = createSourceMemo();

  return ({
    scene,
    overlay,
    liveOverlay,
    liveStroke,
    viewport,
  }: CompositorInput) => {
    const paper = getPaper(scene.tree.map, viewport.zoom);
    const dependencies = [
      scene,
      paper.spacing,
      overlay.editedElement?.id,
      overlay.draggedElement?.id,
      overlay.coveredNodeIds,
    ];
    return {
      paper,
      map: memoizeMap(dependencies, region => ({
        paper,
        drawables: listSceneDrawables(scene, region, overlay),
      })),
      drag: memoizeDrag(dependencies, region => ({
        paper: null,
        drawables: listDraggedDrawables(scene, region, overlay),
      })),
      overlay: memoizeOverlay(
        [scene, overlay, liveOverlay, liveStroke],
        () => ({
          paper: null,
          drawables: listOverlayDrawables(scene, overlay, liveOverlay).concat(
            liveStroke?.points.length
              ? createLiveStrokeDrawable(liveStroke)
              : [],
          ),
        }),
      ),
    };
  };
}
