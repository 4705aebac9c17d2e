import { shallowEqual } from 'react-redux';

import { ORIGIN } from '../../geometry/points';
import {
  getVisibleRect,
  intersectRects,
  scaleRect,
  translateRect,
  unionRects,
} from '../../geometry/rects';
import type { Size, Viewport } from '../../geometry/types';
import { getDragOpacity } from '../../shapes/drawables/getDragOpacity';
import { type CompositorInput, createSourceCache } from './createSourceCache';
import { createTileLayer, type Frame } from './createTileLayer.web';
import { getGridRect } from './gridRects';

const ZOOM_SETTLE_DELAY_MS = 90;
const REFINE_BUDGET_MS = 9;
const PREFETCH_BUDGET_MS = 5;

/** Maps to device pixels, after a translation by `offset` in map space. */
function getTransform(viewport: Viewport, offset = ORIGIN): Viewport {
  const zoom = viewport.zoom * devicePixelRatio;
  return {
    x: Math.round(viewport.x * devicePixelRatio + offset.x * zoom),
    y: Math.round(viewport.y * devicePixelRatio + offset.y * zoom),
    zoom,
  };
}

/** Composes the map, the overlay, the live stroke and the dragged element from cached tiles. */
export function createCompositor() {
  const mapLayer = createTileLayer();
  const dragLayer = createTileLayer();
  const overlayLayer = createTileLayer();
  const strokeLayer = createTileLayer();
  const getSources = createSourceCache();
  let last: { frame: Frame; input: CompositorInput } | undefined;
  /** The wobble of the last frame that was complete. */
  let settledWobble: number | undefined;
  /** Set while the canvas shows exactly the tiles, so that only damage needs copying. */
  let canvasTransform: Viewport | undefined;
  let zoomChangeTime = -Infinity;

  const updateTiles = (
    input: CompositorInput,
    size: Size,
    startTime: number,
  ) => {
    const { wobble } = input.scene.tree.map;
    const transform = getTransform(input.viewport);
    const keepsZoom = last?.frame.transform.zoom === transform.zoom;
    if (last && !keepsZoom) {
      zoomChangeTime = startTime;
    }
    const frame = {
      size,
      transform,
      isZooming: startTime - zoomChangeTime < ZOOM_SETTLE_DELAY_MS,
      allowsStaleTiles: keepsZoom && wobble !== settledWobble,
      deadline: startTime + REFINE_BUDGET_MS,
    };
    const sources = getSources(input);
    if (sources.stroke) {
      strokeLayer.updateTiles({ ...frame, deadline: Infinity }, sources.stroke);
    } else if (last?.input.liveStroke) {
      strokeLayer.clear();
      canvasTransform = undefined;
    }
    last = { frame, input };
    const isMapComplete = mapLayer.updateTiles(frame, sources.map);
    if (isMapComplete) {
      settledWobble = wobble;
    }
    overlayLayer.updateTiles({ ...frame, deadline: Infinity }, sources.overlay);
    return { frame, isComplete: isMapComplete && !frame.isZooming };
  };

  const drawDraggedElement = (
    context: CanvasRenderingContext2D,
    input: CompositorInput,
    frame: Frame,
  ) => {
    const { overlay, liveOverlay, viewport } = input;
    if (!overlay.draggedElement) {
      dragLayer.clear();
      return;
    }
    const transform = getTransform(viewport, liveOverlay.dragOffset ?? ORIGIN);
    dragLayer.updateTiles(
      { ...frame, transform, deadline: Infinity },
      getSources(input).drag,
    );
    context.globalAlpha = getDragOpacity(overlay.draggedElement, liveOverlay);
    dragLayer.drawTiles(
      context,
      getVisibleRect(transform, frame.size),
      transform,
    );
  };

  return {
    /** Returns false when another frame is needed to reach full resolution. */
    drawFrame(
      context: CanvasRenderingContext2D,
      input: CompositorInput,
      startTime: number,
    ): boolean {
      const { frame, isComplete } = updateTiles(
        input,
        context.canvas,
        startTime,
      );
      const { transform } = frame;
      const showsOnlyTiles = isComplete && !input.overlay.draggedElement;
      const damage = [mapLayer, overlayLayer, strokeLayer].flatMap(
        layer => layer.takeDamage() ?? [],
      );
      let area = getVisibleRect(transform, frame.size);
      if (showsOnlyTiles && shallowEqual(canvasTransform, transform)) {
        if (damage.length === 0) {
          return true;
        }
        area = intersectRects(area, damage.reduce(unionRects));
      }
      canvasTransform = showsOnlyTiles ? transform : undefined;

      const { x, y, width, height } = getGridRect(
        translateRect(scaleRect(area, transform.zoom), transform),
        1,
      );
      context.save();
      context.beginPath();
      context.rect(x, y, width, height);
      context.clip();
      if (!isComplete) {
        context.fillStyle = getSources(input).paper.color;
        context.fillRect(x, y, width, height);
      }
      mapLayer.drawTiles(context, area, transform);
      overlayLayer.drawTiles(context, area, transform);
      // The stroke's tiles are transparent, so Skia cannot multiply into them.
      if (input.liveStroke?.strokeTool === 'highlighter') {
        context.globalCompositeOperation = 'multiply';
      }
      strokeLayer.drawTiles(context, area, transform);
      drawDraggedElement(context, input, frame);
      context.restore();
      return isComplete;
    },
    /** Makes the next frame draw all of the canvas. */
    invalidateCanvas(): void {
      canvasTransform = undefined;
    },
    /** Rasterizes tiles around the viewport. Returns false when some remain. */
    prefetchTiles(startTime: number): boolean {
      return (
        !last ||
        mapLayer.prefetchTiles(
          { ...last.frame, deadline: startTime + PREFETCH_BUDGET_MS },
          getSources(last.input).map,
        )
      );
    },
    dispose(): void {
      [mapLayer, dragLayer, overlayLayer, strokeLayer].forEach(layer =>
        layer.clear(),
      );
    },
  };
}
