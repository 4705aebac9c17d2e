import {
  containsRect,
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
import { createTileView, TILE_SIZE } from './createTileView.web';
import { containsCell, getGridRect, listGridPoints } from './gridRects';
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

  /** Whether an opaque `tile` was cropped, and lacks a part of `pixelArea`. */
  const isIncomplete = (tile: Point, pixelArea: Rect) => {
    const shownRect = view.getPixelRect(tile);
    return (
      isOpaque &&
      !!shownRect &&
      !containsRect(shownRect, intersectRects(getPixelRect(tile), pixelArea))
    );
  };

  /** Returns functions that each plan one part of `area`. */
  const listPlanners = (
    area: Rect,
    source: LayerSource,
    maxTileCount: number,
    isCropped = false,
  ) => {
    // The margin covers the rounding of the layer's translation.
    const pixelArea = inflateRect(getGridRect(scaleRect(area, scale), 1), 1);

    const planBlocks = (tileRect: Rect): Block[] => {
      const content = source(scaleRect(tileRect, extent));
      const cropArea = isOpaque
        ? isCropped && pixelArea
        : getContentPixelRect(content.drawables, scale);
      const cropRect = (rect: Rect) =>
        cropArea ? intersectRects(rect, cropArea) : rect;
      const changedCells = tracker.recordContent(tileRect, source, content);
      emptiedTiles.push(...changedCells.filter(cell => !cell.signature.length));
      const tiles = listGridPoints(tileRect).filter(
        tile =>
          isIncomplete(tile, pixelArea) ||
          changedCells.some(
            ({ x, y, signature }) =>
              x === tile.x && y === tile.y && signature.length,
          ),
      );
      return partitionCells(tiles, MAX_BLOCK_TILE_COUNT).map(blockRect => {
        const pixelRect = cropRect(getPixelRect(blockRect));
        const region = scaleRect(pixelRect, 1 / scale);
        const blockTiles = tiles
          .filter(tile => containsCell(blockRect, tile))
          .map(tile => ({ tile, pixelRect: cropRect(getPixelRect(tile)) }));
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

    const center = getRectCenter(scaleRect(area, 1 / extent));
    return partitionCells(
      listGridPoints(getGridRect(area, extent)).filter(
        tile =>
          !tracker.isChecked(tile, source) || isIncomplete(tile, pixelArea),
      ),
      maxTileCount,
    )
      .sort(
        (first, second) =>
          getDistanceToRect(center, first) - getDistanceToRect(center, second),
      )
      .map(tileRect => () => planBlocks(tileRect));
  };

  return {
    scale,
    view,
    /**
     * Returns the blocks that bring `area` up to date. With `isCropped` they
     * end at its edge, and a later plan completes the tiles there.
     */
    planUpdate: (area: Rect, source: LayerSource, isCropped = false): Block[] =>
      listPlanners(area, source, Infinity, isCropped).flatMap(plan => plan()),
    /** Returns the next blocks around `area`, and none once all are up to date. */
    planPrefetch(area: Rect, source: LayerSource): Block[] {
      for (const plan of listPlanners(
        inflateRect(area, extent * PREFETCH_MARGIN_IN_TILES),
        source,
        MAX_PREFETCH_TILE_COUNT,
      )) {
        const blocks = plan();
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
