import type { Viewport } from '../../geometry/types';
import { getZoomLevel } from '../../layout/queries/listEnlargedLabels';
import type { Scene } from '../../layout/types';
import { createLiveStrokeDrawable } from '../../shapes/drawables/createLiveStrokeDrawable';
import { listCanvasDrawables } from '../../shapes/drawables/listCanvasDrawables';
import { listOverlayDrawables } from '../../shapes/drawables/overlayDrawables';
import { listDraggedDrawables } from '../../shapes/drawables/sceneDrawables';
import type {
  LiveOverlay,
  LiveStroke,
  SceneOverlay,
} from '../../shapes/overlayTypes';
import { getPaper } from '../../shapes/paper';
import type { TextureSource } from '../skia/textures/createTextureCache';
import type { LayerSource } from './createDamageTracker';

export type CompositorInput = {
  scene: Scene;
  overlay: SceneOverlay;
  liveOverlay: LiveOverlay;
  liveStroke: LiveStroke | null;
  viewport: Viewport;
  textures: TextureSource;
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
  const memoizeStroke = createSourceMemo();

  return ({
    scene,
    overlay,
    liveOverlay,
    liveStroke,
    viewport,
    textures,
  }: CompositorInput) => {
    const paper = getPaper(scene.tree.map, viewport.zoom);
    const dependencies = [
      scene,
      textures,
      paper.spacing,
      getZoomLevel(viewport.zoom),
      overlay.editedElement?.id,
      overlay.draggedElement?.id,
      overlay.coveredNodeIds,
      overlay.question,
      overlay.getLabelFade,
      overlay.getInkProgress,
    ];
    return {
      map: memoizeMap(dependencies, region => ({
        paper,
        drawables: textures.attachTextures(
          listCanvasDrawables(scene, region, overlay, viewport.zoom),
        ),
      })),
      drag: overlay.draggedElement
        ? memoizeDrag(dependencies, region => ({
            paper: null,
            drawables: textures.attachTextures(
              listDraggedDrawables(scene, region, overlay),
            ),
          }))
        : null,
      overlay: memoizeOverlay(
        [scene, paper.spacing, overlay, liveOverlay],
        region => ({
          paper: null,
          drawables: listOverlayDrawables(
            scene,
            region,
            overlay,
            liveOverlay,
            viewport.zoom,
          ),
        }),
      ),
      stroke: liveStroke?.points.length
        ? memoizeStroke([liveStroke], () => ({
            paper: null,
            drawables: [createLiveStrokeDrawable(liveStroke)],
          }))
        : null,
    };
  };
}
