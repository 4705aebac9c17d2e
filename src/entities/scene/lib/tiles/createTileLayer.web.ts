import type { Viewport } from '../../model/types';
import { getVisibleRect, inflateRect } from '../geometry/rects';
import {
  createTileGrid,
  type TileGrid,
  type TileSource,
} from './createTileGrid.web';

export type Frame = {
  context: CanvasRenderingContext2D;
  /** From map space to device pixels, with a whole-pixel translation. */
  transform: Viewport;
  isZooming: boolean;
  /** The source differs so little from the previous one that old tiles may show meanwhile. */
  allowsStaleTiles: boolean;
  /** The `performance.now()` value at which optional work stops. */
  deadline: number;
};

/** During a zoom, tiles are scaled within this range before they are rasterized again. */
const MIN_SCALE_RATIO = 0.75;
const MAX_SCALE_RATIO = 1.6;
const PREFETCH_MARGIN_IN_TILES = 0.6;

/** Draws a source at any zoom. Tiles of the previous scale show until new ones exist. */
export function createTileLayer() {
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
      { context, transform, isZooming, allowsStaleTiles, deadline }: Frame,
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
        grid = createTileGrid(transform.zoom);
      }
      if (source !== previousSource) {
        previousSource = source;
        disposePreviousGrid();
      }
      const isUpToDate = grid.updateTiles(
        area,
        source,
        previousGrid || allowsStaleTiles ? deadline : Infinity,
      );
      if (isUpToDate) {
        disposePreviousGrid();
      }
      previousGrid?.drawTiles(context, area, transform);
      grid.drawTiles(context, area, transform);
      return isUpToDate && grid.scale === transform.zoom;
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
