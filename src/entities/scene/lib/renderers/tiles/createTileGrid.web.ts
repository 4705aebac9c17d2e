import {
  getDistanceToRect,
  getRectCenter,
  inflateRect,
  rectsIntersect,
  scaleRect,
  unionRects,
} from '../../geometry/rects';
import type { Rect, Viewport } from '../../geometry/types';
import type { LayerContent } from '../../shapes/types';
import { createPainter } from '../skia/createPainter';
import { createRasterizer } from '../skia/createRasterizer.web';
import { recordRegion } from '../skia/recordPicture';
import { createDamageTracker, type LayerSource } from './createDamageTracker';
import { createTileStore, TILE_SIZE } from './createTileStore.web';
import { getGridRect } from './gridRects';
import { partitionCells } from './partitionCells';

export type TileGrid = ReturnType<typeof createTileGrid>;

const CELLS_PER_TILE_SIDE = 4;
const CELL_SIZE = TILE_SIZE / CELLS_PER_TILE_SIDE;
/** A line costs nearly as much in each block that it crosses, so large blocks are fastest. */
const MAX_BLOCK_CELL_COUNT = 320;
/** Small blocks let the work stop close to a deadline. */
const MAX_TIMED_BLOCK_CELL_COUNT = 24;

const painter = createPainter();
const rasterizer = createRasterizer(MAX_BLOCK_CELL_COUNT * CELL_SIZE ** 2);

/**
 * Caches one layer at `scale` device pixels per map pixel. Only the cells
 * whose drawables have changed or moved are rasterized again.
 */
export function createTileGrid(scale: number) {
  const cellExtent = CELL_SIZE / scale;
  const tracker = createDamageTracker(cellExtent);
  const store = createTileStore();
  let damage: Rect | null = null;

  const rasterizeBlock = (block: Rect, { paper, drawables }: LayerContent) => {
    const region = scaleRect(block, cellExtent);
    const pixelRect = scaleRect(block, CELL_SIZE);
    const picture = recordRegion(region, scale, canvas =>
      painter.drawContent(canvas, region, {
        paper,
        drawables: drawables.filter(({ bounds }) =>
          rectsIntersect(bounds, region),
        ),
      }),
    );
    store.writePixels(
      rasterizer.rasterizePicture(picture, pixelRect, !paper),
      pixelRect,
    );
    picture.dispose();
    damage = unionRects(region, damage ?? region);
  };

  return {
    scale,
    /** The side of a tile in map space. */
    extent: TILE_SIZE / scale,
    /** Updates `area` from its centre. Returns false if `deadline` passed first. */
    updateTiles(area: Rect, source: LayerSource, deadline = Infinity): boolean {
      const center = getRectCenter(scaleRect(area, 1 / cellExtent));
      return partitionCells(
        tracker.listUncheckedCells(getGridRect(area, cellExtent), source),
        deadline === Infinity ? Infinity : MAX_TIMED_BLOCK_CELL_COUNT,
      )
        .sort(
          (first, second) =>
            getDistanceToRect(center, first) -
            getDistanceToRect(center, second),
        )
        .every(block => {
          if (performance.now() > deadline) {
            return false;
          }
          const content = source(scaleRect(block, cellExtent));
          partitionCells(
            tracker.recordContent(block, source, content),
            MAX_BLOCK_CELL_COUNT,
          ).forEach(changedBlock => rasterizeBlock(changedBlock, content));
          return true;
        });
    },
    /** Returns the part of map space that was rasterized since the last call. */
    takeDamage(): Rect | null {
      const takenDamage = damage;
      damage = null;
      return takenDamage;
    },
    /** `transform` maps to device pixels. */
    drawTiles(
      context: CanvasRenderingContext2D,
      area: Rect,
      transform: Viewport,
    ): void {
      store.drawTiles(context, scaleRect(area, scale), {
        ...transform,
        zoom: transform.zoom / scale,
      });
    },
    /** Frees what is more than one tile away from `area`. */
    evictTiles(area: Rect): void {
      const tileRect = inflateRect(getGridRect(area, TILE_SIZE / scale), 1);
      store.retainTiles(scaleRect(tileRect, TILE_SIZE));
      tracker.retainCells(scaleRect(tileRect, CELLS_PER_TILE_SIDE));
    },
    dispose: store.dispose,
  };
}
