import type { Viewport } from '../../model/types';
import { getVisibleRect, inflateRect } from '../geometry/rects';
import {
  createTileGrid,
  type TileGrid,
  type TileSource,
} from './createTileGrid.web';
import type { TileRenderer } from './createTileRenderer.web';

export type Frame = {
  context: CanvasRenderingContext2D;
  /** From map space to device pixels, with a whole-pixel translation. */
  transform: Viewport;
  isZooming: boolean;
  /** The `performance.now()` value at which optional work stops. */
  deadline: number;
};

/** During a zoom, tiles are scaled within this range before they are rasterized again. */
const MIN_SCALE_RATIO = 0.75;
const MAX_SCALE_RATIO = 1.6;
const PREFETCH_MARGIN_IN_TILES = 0.6;

/** Draws a source at any zoom. Tiles of the previous scale show until new ones exist. */
export function createTileLayer(renderer: TileRenderer) {
  let grid: TileGrid | undefined;
  let previousGrid: TileGrid | undefined;
  let previousSource: TileSource | undefined;

  const disposePreviousGrid = () => {
    previousGrid?.dispose();
    previousGrid = undefined;
  };

  return {
    /** Returns true when the layer is drawn at full resolution. */
    drawLayer(
      { context, transform, isZooming, deadline }: Frame,
      source: TileSource,
    ): boolean {
      const area = getVisibleRect(transform, context.canvas);
      const scaleRatio = transform.zoom / (grid?.scale ?? NaN);
      const keepsScale = isZooming
        ? scaleRatio > MIN_SCALE_RATIO && scaleRatio < MAX_SCALE_RATIO
        : scaleRatio === 1;
      if (!grid || !keepsScale) {
        // An incomplete grid is dropped in favour of the complete one before it.
        if (previousGrid) {
          grid?.dispose();
        }
        previousGrid ??= grid;
        grid = createTileGrid(renderer, transform.zoom);
      }
      if (source !== previousSource) {
        previousSource = source;
        disposePreviousGrid();
      }
      if (grid.updateTiles(area, source, previousGrid ? deadline : Infinity)) {
        disposePreviousGrid();
      }
      previousGrid?.drawTiles(context, area, transform);
      grid.drawTiles(context, area, transform);
      return !previousGrid && grid.scale === transform.zoom;
    },
    /** Returns true when the tiles around the viewport are up to date. */
    prefetchTiles(
      { context, transform, deadline }: Frame,
      source: TileSource,
    ): boolean {
      const area = getVisibleRect(transform, context.canvas);
      return (
        grid?.updateTiles(
          inflateRect(area, grid.extent * PREFETCH_MARGIN_IN_TILES),
          source,
          deadline,
        ) ?? true
      );
    },
    clear(): void {
      disposePreviousGrid();
      grid?.dispose();
      grid = previousSource = undefined;
    },
  };
}
