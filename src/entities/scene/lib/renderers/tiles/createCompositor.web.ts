import { ORIGIN } from '../../geometry/points';
import {
  getRectCenter,
  getVisibleRect,
  translateRect,
} from '../../geometry/rects';
import type { Size, Viewport } from '../../geometry/types';
import { getDragOpacity } from '../../shapes/drawables/getDragOpacity';
import type { Block } from '../blocks/types';
import type { LayerSource } from './createDamageTracker';
import { type CompositorInput, createSourceCache } from './createSourceCache';
import { createTileLayer } from './createTileLayer.web';

/** Maps to whole device pixels, after a translation by `offset` in map space. */
function getTransform(viewport: Viewport, offset = ORIGIN): Viewport {
  const zoom = viewport.zoom * devicePixelRatio;
  return {
    x: Math.round(viewport.x * devicePixelRatio + offset.x * zoom),
    y: Math.round(viewport.y * devicePixelRatio + offset.y * zoom),
    zoom,
  };
}

/** Stacks the map, the overlay, the live stroke and the dragged element in `container`. */
export function createCompositor(container: HTMLElement) {
  const mapLayer = createTileLayer(container, true);
  const overlayLayer = createTileLayer(container, false);
  const strokeLayer = createTileLayer(container, false);
  const dragLayer = createTileLayer(container, false);
  const fixedLayers = [mapLayer, overlayLayer, strokeLayer];
  const layers = [...fixedLayers, dragLayer];
  const getSources = createSourceCache();
  let plannedInput: CompositorInput | undefined;
  let shownInput: CompositorInput | undefined;

  const showInput = (input: CompositorInput) => {
    shownInput = input;
    const { viewport, overlay, liveOverlay } = input;
    fixedLayers.forEach(layer => layer.setTransform(getTransform(viewport)));
    dragLayer.setTransform(
      getTransform(viewport, liveOverlay.dragOffset ?? ORIGIN),
    );
    dragLayer.style.opacity = String(
      getDragOpacity(overlay.draggedElement, liveOverlay),
    );
  };

  return {
    getShownInput: () => shownInput,
    /**
     * Follows `input` with the tiles that are shown. A viewport that belongs
     * to other content, or is beyond the tiles, waits for its own.
     */
    moveTiles(input: CompositorInput, size: Size): void {
      if (
        input.scene === shownInput?.scene &&
        input.overlay === shownInput.overlay &&
        mapLayer.hasTileAt(getRectCenter(getVisibleRect(input.viewport, size)))
      ) {
        showInput(input);
      }
    },
    /** Returns the blocks that `input` needs on screen. */
    planFrame(input: CompositorInput, size: Size, isZooming: boolean): Block[] {
      plannedInput = input;
      const { viewport, overlay, liveOverlay } = input;
      const sources = getSources(input);
      const createTarget = (source: LayerSource | null, { x, y } = ORIGIN) =>
        source && {
          source,
          area: translateRect(getVisibleRect(viewport, size), { x: -x, y: -y }),
          scale: viewport.zoom * devicePixelRatio,
          isZooming,
        };
      const mapBlocks = mapLayer.planUpdate(createTarget(sources.map));
      // A pan shows prefetched tiles before they are updated, with any answer in them.
      if (
        overlay.question !== shownInput?.overlay.question ||
        overlay.coveredNodeIds !== shownInput?.overlay.coveredNodeIds
      ) {
        mapLayer.planEviction();
      }
      return [
        mapBlocks,
        overlayLayer.planUpdate(createTarget(sources.overlay)),
        strokeLayer.planUpdate(createTarget(sources.stroke)),
        dragLayer.planUpdate(
          createTarget(sources.drag, liveOverlay.dragOffset ?? ORIGIN),
        ),
      ].flat();
    },
    /** Returns the next blocks around the last frame. */
    planPrefetch: mapLayer.planPrefetch,
    /** Shows all of the last plan at once. `bitmaps` are the tiles of its blocks. */
    commitPlan(bitmaps: ImageBitmap[]): void {
      layers.forEach(layer => layer.commitPlan(bitmaps));
      if (plannedInput) {
        showInput(plannedInput);
        // The stroke's tiles are transparent, so Skia cannot multiply into them.
        strokeLayer.style.mixBlendMode =
          plannedInput.liveStroke?.strokeTool === 'highlighter'
            ? 'multiply'
            : '';
      }
      plannedInput = undefined;
    },
    clear: () => layers.forEach(layer => layer.clear()),
  };
}
