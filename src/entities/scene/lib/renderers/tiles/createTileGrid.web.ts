import {
  getDistanceToRect,
  getRectCenter,
  inflateRect,
  rectsIntersect,
  scaleRect,
} from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import { MAX_BLOCK_PIXEL_COUNT } from '../blocks/limits';
import type { Block } from '../blocks/types';
import type { TexturedContent } from '../skia/types';
import { createDamageTracker, type LayerSource } from './createDamageTracker';
import { createTileView, TILE_SIZE } from './createTileView.web';
import { containsCell, getGridRect } from './gridRects';
import { partitionCells } from './partitionCells';

export type TileGrid = ReturnType<typeof createTileGrid>;

/** An opaque tile reaches under the next ones, so that scaling leaves no seams. */
const OPAQUE_OVERLAP = 1;
const MAX_BLOCK_TILE_COUNT = Math.floor(
  MAX_BLOCK_PIXEL_COUNT / (TILE_SIZE + OPAQUE_OVERLAP) ** 2,
);
/** An edit waits for the prefetched block that the worker is rasterizing. */
const MAX_PREFETCH_TILE_COUNT = 6;
const PREFETCH_MARGIN_IN_TILES = 0.75;

/**
 * Caches one layer at `scale` device pixels per map pixel. Only the tiles
 * whose drawables have changed or moved are rasterized again.
 */
export function createTileGrid(scale: number, isOpaque: boolean) {
  const extent = TILE_SIZE / scale;
  const tracker = createDamageTracker(extent);
  const view = createTileView(scale, isOpaque);
  /** The tiles of the planned blocks, in order. */
  const plannedTiles: Point[] = [];
  const emptiedTiles: Point[] = [];

  const createBlock = (
    tileRect: Rect,
    tiles: Point[],
    { paper, drawables }: TexturedContent,
  ): Block => {
    const overlap = isOpaque ? OPAQUE_OVERLAP : 0;
    const getPixelRect = ({
      x,
      y,
      width = 1,
      height = 1,
    }: Point & Partial<Rect>) => ({
      x: x * TILE_SIZE,
      y: y * TILE_SIZE,
      width: width * TILE_SIZE + overlap,
      height: height * TILE_SIZE + overlap,
    });
    const pixelRect = getPixelRect(tileRect);
    const region = scaleRect(pixelRect, 1 / scale);
    const blockTiles = tiles.filter(tile => containsCell(tileRect, tile));
    plannedTiles.push(...blockTiles);
    return {
      scale,
      pixelRect,
      tileRects: blockTiles.map(getPixelRect),
      paper,
      drawables: drawables.filter(({ bounds }) =>
        rectsIntersect(bounds, region),
      ),
    };
  };

  const planBlocks = (tileRect: Rect, source: LayerSource): Block[] => {
    const content = source(scaleRect(tileRect, extent));
    const tiles: Point[] = [];
    for (const cell of tracker.recordContent(tileRect, source, content)) {
      (cell.signature.length > 0 ? tiles : emptiedTiles).push(cell);
    }
    return partitionCells(tiles, MAX_BLOCK_TILE_COUNT).map(blockRect =>
      createBlock(blockRect, tiles, content),
    );
  };

  const listUncheckedRects = (
    area: Rect,
    source: LayerSource,
    maxTileCount: number,
  ) =>
    partitionCells(
      tracker.listUncheckedCells(getGridRect(area, extent), source),
      maxTileCount,
    );

  return {
    scale,
    view,
    /** Returns the blocks that bring `area` up to date. */
    planUpdate: (area: Rect, source: LayerSource): Block[] =>
      listUncheckedRects(area, source, Infinity).flatMap(tileRect =>
        planBlocks(tileRect, source),
      ),
    /** Returns the next blocks around `area`, and none once all are up to date. */
    planPrefetch(area: Rect, source: LayerSource): Block[] {
      const center = getRectCenter(scaleRect(area, 1 / extent));
      for (const tileRect of listUncheckedRects(
        inflateRect(area, extent * PREFETCH_MARGIN_IN_TILES),
        source,
        MAX_PREFETCH_TILE_COUNT,
      ).sort(
        (first, second) =>
          getDistanceToRect(center, first) - getDistanceToRect(center, second),
      )) {
        const blocks = planBlocks(tileRect, source);
        if (blocks.length > 0) {
          return blocks;
        }
      }
      return [];
    },
    /**
     * Shows the planned tiles, whose bitmaps it removes from the start of
     * `bitmaps`, and frees the tiles that are more than one away from `area`.
     */
    commitTiles(bitmaps: ImageBitmap[], area: Rect): void {
      emptiedTiles.splice(0).forEach(view.removeTile);
      plannedTiles
        .splice(0)
        .forEach(tile => view.setTile(tile, bitmaps.shift() as ImageBitmap));
      tracker
        .retainCells(inflateRect(getGridRect(area, extent), 1))
        .forEach(view.removeTile);
    },
  };
}
