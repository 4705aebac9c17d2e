import type {
  LiveOverlay,
  LiveStroke,
  Rect,
  Scene,
  SceneOverlay,
  Viewport,
} from '../../model/types';
import { getDragOpacity } from '../drawables/getDragOpacity';
import { listLiveStrokeDrawables } from '../drawables/liveStrokeDrawables';
import { listOverlayDrawables } from '../drawables/overlayDrawables';
import {
  listDraggedDrawables,
  listSceneDrawables,
} from '../drawables/sceneDrawables';
import { getVisibleRect, rectsIntersect } from '../geometry/rects';
import { listNodesInRect } from '../queries/findNodes';
import { getPaper } from '../shapes/paper';
import type { TileSource } from './createTileGrid.web';
import { createTileLayer, type Frame } from './createTileLayer.web';

export type CompositorInput = {
  scene: Scene;
  overlay: SceneOverlay;
  liveOverlay: LiveOverlay;
  liveStroke: LiveStroke | null;
  viewport: Viewport;
};

const ZOOM_SETTLE_DELAY_MS = 90;
const REFINE_BUDGET_MS = 9;
const PREFETCH_BUDGET_MS = 5;

function prepareVisibleLabels(scene: Scene, area: Rect): void {
  scene.textEngine.prepareTexts?.(
    listNodesInRect(scene, area).map(({ treeNode }) => treeNode.record.text),
  );
}

/** Composes the map, the overlay and the dragged element from cached tiles. */
export function createCompositor(context: CanvasRenderingContext2D) {
  const sceneLayer = createTileLayer();
  const dragLayer = createTileLayer();
  const overlayLayer = createTileLayer();
  let sources:
    | { dependencies: unknown[]; scene: TileSource; drag: TileSource }
    | undefined;
  let lastFrame: Frame | undefined;
  /** The wobble of the last frame that was drawn completely. */
  let settledWobble: number | undefined;
  let zoomChangeTime = -Infinity;

  const getSources = ({ scene, overlay, viewport }: CompositorInput) => {
    const paper = getPaper(scene.tree.map, viewport.zoom);
    const dependencies = [
      scene,
      paper.spacing,
      overlay.editedElement?.id,
      overlay.draggedElement?.id,
      overlay.coveredNodeIds,
    ];
    if (
      !sources?.dependencies.every(
        (value, index) => value === dependencies[index],
      )
    ) {
      sources = {
        dependencies,
        scene: region => ({
          paper,
          drawables: listSceneDrawables(scene, region, overlay),
        }),
        drag: region => ({
          paper: null,
          drawables: listDraggedDrawables(scene, region, overlay),
        }),
      };
    }
    return { ...sources, paper };
  };

  const drawOverlay = (
    frame: Frame,
    { scene, overlay, liveOverlay, liveStroke }: CompositorInput,
  ) => {
    const drawables = listOverlayDrawables(scene, overlay, liveOverlay);
    overlayLayer.drawLayer(frame, region => ({
      paper: null,
      drawables: [
        ...drawables.filter(({ bounds }) => rectsIntersect(bounds, region)),
        ...(liveStroke ? listLiveStrokeDrawables(liveStroke, region) : []),
      ],
    }));
  };

  return {
    /** Returns false when another frame is needed to reach full resolution. */
    drawFrame(input: CompositorInput, startTime: number): boolean {
      const { viewport, overlay, liveOverlay } = input;
      const { wobble } = input.scene.tree.map;
      const zoom = viewport.zoom * devicePixelRatio;
      const getTransform = (offset = { x: 0, y: 0 }) => ({
        x: Math.round(viewport.x * devicePixelRatio + offset.x * zoom),
        y: Math.round(viewport.y * devicePixelRatio + offset.y * zoom),
        zoom,
      });
      if (!lastFrame) {
        prepareVisibleLabels(
          input.scene,
          getVisibleRect(getTransform(), context.canvas),
        );
      } else if (lastFrame.transform.zoom !== zoom) {
        zoomChangeTime = startTime;
      }
      lastFrame = {
        context,
        transform: getTransform(),
        isZooming: startTime - zoomChangeTime < ZOOM_SETTLE_DELAY_MS,
        allowsStaleTiles:
          wobble !== settledWobble && lastFrame?.transform.zoom === zoom,
        deadline: startTime + REFINE_BUDGET_MS,
      };
      const { scene, drag, paper } = getSources(input);
      context.fillStyle = paper.color;
      context.fillRect(0, 0, context.canvas.width, context.canvas.height);
      const isComplete = sceneLayer.drawLayer(lastFrame, scene);
      if (isComplete) {
        settledWobble = wobble;
      }
      drawOverlay(lastFrame, input);
      if (overlay.draggedElement) {
        context.globalAlpha = getDragOpacity(
          overlay.draggedElement,
          liveOverlay,
        );
        dragLayer.drawLayer(
          {
            ...lastFrame,
            transform: getTransform(liveOverlay.dragOffset ?? undefined),
            deadline: Infinity,
          },
          drag,
        );
        context.globalAlpha = 1;
      } else {
        dragLayer.clear();
      }

      return isComplete && !lastFrame.isZooming;
    },
    /** Rasterizes tiles around the viewport. Returns false when some remain. */
    prefetchTiles(startTime: number): boolean {
      return (
        !lastFrame ||
        !sources ||
        sceneLayer.prefetchTiles(
          { ...lastFrame, deadline: startTime + PREFETCH_BUDGET_MS },
          sources.scene,
        )
      );
    },
    dispose(): void {
      [sceneLayer, dragLayer, overlayLayer].forEach(layer => layer.clear());
    },
  };
}
