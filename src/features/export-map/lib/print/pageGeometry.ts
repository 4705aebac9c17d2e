import type { Rect, Size } from '@entities/scene/lib/geometry/types';

import type { PrintOptions, Tile } from './types';

/** Portrait, in points. */
export const PAPER_SIZES: Record<PrintOptions['paperSize'], Size> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
  a3: { width: 841.89, height: 1190.55 },
};

/** 10 mm, which is outside the unprintable border of common printers. */
export const PAGE_MARGIN = 28;
export const FOOTER_HEIGHT = 18;
const HEADING_HEIGHT = 28;

/** Returns the part of a page between its margins, heading and footer. */
export function getContentFrame(
  { width, height }: Size,
  hasHeading: boolean,
): Rect {
  const y = PAGE_MARGIN + (hasHeading ? HEADING_HEIGHT : 0);
  return {
    x: PAGE_MARGIN,
    y,
    width: width - 2 * PAGE_MARGIN,
    height: height - y - PAGE_MARGIN - FOOTER_HEIGHT,
  };
}

/** Returns the transform from map space to page space. */
export function getTileTransform({ frame, region, scale }: Tile) {
  return {
    x: frame.x - region.x * scale,
    y: frame.y - region.y * scale,
    scale,
  };
}
