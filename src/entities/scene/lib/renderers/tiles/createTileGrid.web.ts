import {
  getDistanceToRect,
  getRectCenter,
  inflateRect,
  intersectRects,
  rectsIntersect,
  scaleRect,
  unionRects,
} from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import type { Drawable } from '../../shapes/types';
import { MAX_BLOCK_PIXEL_COUNT } from '../blocks/limits';
import type { Block } from '../blocks/types';
import { createDamageTracker, type LayerSource } from './createDamageTracker';
import { createTileView } from './createTileView.web';
import { containsCell, getGridRect, listGridPoints } from './gridRects';
import { partitionCells } from './partitionCells';
import { OPAQUE_OVERLAP, TILE_SIZE } from './tileMetrics.web';

export type TileGrid = ReturnType<typeof createTileGrid>;

const MAX_BLOCK_TILE_COUNT = Math.floor(
  MAX_BLOCK_PIXEL_COUNT / (TILE_SIZE + OPAQUE_OVERLAP) ** 2,
);
/** An edit waits for the prefetched block that the worker is rasterizing. */
const MAX_PREFETCH_TILE_COUNT = 6;
const PREFETCH_MARGIN_IN_TILES = 0.75;
/** A transparent tile keeps its size, and so its memory, while its content grows within this step. */
const CONTENT_CROP_STEP = 64;

/** Returns the device pixels that `drawables` can paint, or nothing if there are none. */
function getContentPixelRect(drawables: Drawable[], scale: number) {
  const [first, ...others] = drawables.map(({ bounds }) =>
    scaleRect(bounds, scale),
  );
  return (
    first &&
    scaleRect(
      getGridRect(
        inflateRect(others.reduce(unionRects, first), 1),
        CONTENT_CROP_STEP,
      ),
      CONTENT_CROP_STEP,
    )
  );
}

/**
 * Caches one layer at `scale` device pixels per map pixel. Only the tiles
 * whose drawables have changed or moved are rasterized again.
 */
export function createTileGrid(scale: number, isOpaque: boolean) {
  const extent = TILE_SIZE / scale;
  const overlap = isOpaque ? OPAQUE_OVERLAP : 0;
  const tracker = createDamageTracker(extent);
  const view = createTileView(scale, isOpaque);
  /** The tiles of the planned blocks, in order. */
  const plannedTiles: { tile: Point; pixelRect: Rect }[] = [];
  const emptiedTiles: Point[] = [];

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

  const planBlocks = (tileRect: Rect, source: LayerSource): Block[] => {
    const content = source(scaleRect(tileRect, extent));
    const cropArea = !isOpaque && getContentPixelRect(content.drawables, scale);
    const getCroppedRect = (cells: Point | Rect) =>
      cropArea
        ? intersectRects(getPixelRect(cells), cropArea)
        : getPixelRect(cells);
    const changedCells = tracker.recordContent(tileRect, source, content);
    emptiedTiles.push(...changedCells.filter(cell => !cell.signature.length));
    const tiles = changedCells.filter(cell => cell.signature.length);
    return partitionCells(tiles, MAX_BLOCK_TILE_COUNT).map(blockRect => {
      const pixelRect = getCroppedRect(blockRect);
      const region = scaleRect(pixelRect, 1 / scale);
      const blockTiles = tiles
        .filter(tile => containsCell(blockRect, tile))
        .map(tile => ({ tile, pixelRect: getCroppedRect(tile) }));
      plannedTiles.push(...blockTiles);
      return {
        scale,
        pixelRect,
        tileRects: blockTiles.map(blockTile => blockTile.pixelRect),
        paper: content.paper,
        drawables: content.drawables.filter(({ bounds }) =>
          rectsIntersect(bounds, region),
        ),
      };
    });
  };

  /** Covers the tiles of `area` that were not checked against `source`, from its centre outwards. */
  const listUncheckedRects = (
    area: Rect,
    source: LayerSource,
    maxTileCount: number,
  ) => {
    const center = getRectCenter(scaleRect(area, 1 / extent));
    return partitionCells(
      listGridPoints(getGridRect(area, extent)).filter(
        tile => !tracker.isChecked(tile, source),
      ),
      maxTileCount,
    ).sort(
      (first, second) =>
        getDistanceToRect(center, first) - getDistanceToRect(center, second),
    );
  };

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
      for (const tileRect of listUncheckedRects(
        inflateRect(area, extent * PREFETCH_MARGIN_IN_TILES),
        source,
        MAX_PREFETCH_TILE_COUNT,
      )) {
        const blocks = planBlocks(tileRect, source);
        if (blocks.length > 0) {
          return blocks;
        }
      }
      return [];
    },
    /** Makes the next commit remove the tiles that `area` does not touch. */
    planEviction(area: Rect): void {
      emptiedTiles.push(...tracker.retainCells(getGridRect(area, extent)));
    },
    /**
     * Shows the planned tiles, whose bitmaps it removes from the start of
     * `bitmaps`, and frees the tiles that are more than one away from `area`.
     */
    commitTiles(bitmaps: ImageBitmap[], area: Rect): void {
      emptiedTiles.splice(0).forEach(view.removeTile);
      for (const { tile, pixelRect } of plannedTiles.splice(0)) {
        view.setTile(tile, pixelRect, bitmaps.shift() as ImageBitmap);
      }
      tracker
        .retainCells(inflateRect(getGridRect(area, extent), 1))
        .forEach(view.removeTile);
    },
  };
}
