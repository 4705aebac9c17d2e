import { ORIGIN } from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import type { Rect, Size } from '@entities/scene/lib/geometry/types';

import { getContentFrame } from './pageGeometry';
import type { Tile } from './types';

/** In points. */
export const TILE_OVERLAP = 28;
/** Keeps a map of a few words from filling the page. */
const MAX_SCALE = 1.1;

type Options = {
  paperSize: Size;
  hasHeading: boolean;
  /** 0 gives one page. */
  minScale: number;
};

function computeGrid(bounds: Size, size: Size, options: Options) {
  const frame = getContentFrame(size, options.hasHeading);
  const measureAxis = (dimension: keyof Size) => {
    const step = frame[dimension] - TILE_OVERLAP;
    const count = Math.max(
      1,
      Math.ceil((bounds[dimension] * options.minScale - TILE_OVERLAP) / step),
    );
    const length = count * step + TILE_OVERLAP;
    return { step, count, length, maxScale: length / bounds[dimension] };
  };
  const columns = measureAxis('width');
  const rows = measureAxis('height');
  return {
    size,
    frame,
    columns,
    rows,
    tileCount: columns.count * rows.count,
    maxScale: Math.min(columns.maxScale, rows.maxScale),
  };
}

/**
 * Centres `bounds` on the fewest pages that reach `minScale`, as large as they
 * allow. Tiles are in reading order.
 */
export function computeTiling(
  bounds: Rect,
  options: Options,
): { size: Size; scale: number; tiles: Tile[] } {
  const { width, height } = options.paperSize;
  const portrait = computeGrid(bounds, { width, height }, options);
  const landscape = computeGrid(
    bounds,
    { width: height, height: width },
    options,
  );
  const isLandscape =
    (portrait.tileCount - landscape.tileCount ||
      landscape.maxScale - portrait.maxScale) > 0;
  const grid = isLandscape ? landscape : portrait;
  const { size, columns, rows, tileCount } = grid;
  const scale = Math.min(grid.maxScale, MAX_SCALE);
  const center = getRectCenter(bounds);
  // The paper of a single page also covers its margins.
  const frame = tileCount > 1 ? grid.frame : { ...ORIGIN, ...size };
  const left = frame.x - grid.frame.x - columns.length / 2;
  const top = frame.y - grid.frame.y - rows.length / 2;
  const tiles = Array.from({ length: tileCount }, (_, index) => {
    const rowIndex = Math.floor(index / columns.count);
    const columnIndex = index % columns.count;
    const region = {
      x: center.x + (left + columnIndex * columns.step) / scale,
      y: center.y + (top + rowIndex * rows.step) / scale,
      width: frame.width / scale,
      height: frame.height / scale,
    };
    return { rowIndex, columnIndex, frame, region, scale };
  });
  return { size, scale, tiles };
}
