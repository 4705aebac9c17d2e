import type { MenuAnchor } from './menuTypes';

const ANCHOR_GAP = 4;

type Size = { width: number; height: number };
type Bounds = { left: number; top: number; right: number; bottom: number };

/**
 * Positions a menu below `anchor`, or above it when only that fits, and inside
 * `bounds`. It starts at a point anchor and is right-aligned to a rectangle.
 */
export function computeMenuPosition(
  { x, y, width = 0, height = 0 }: MenuAnchor,
  menuSize: Size,
  bounds: Bounds,
): { left: number; top: number } {
  const left = width > 0 ? x + width - menuSize.width : x;
  const topBelow = y + height + ANCHOR_GAP;
  const topAbove = y - ANCHOR_GAP - menuSize.height;
  const maxTop = bounds.bottom - menuSize.height;
  const top = topBelow > maxTop && topAbove >= bounds.top ? topAbove : topBelow;

  return {
    left: Math.max(bounds.left, Math.min(left, bounds.right - menuSize.width)),
    top: Math.max(bounds.top, Math.min(top, maxTop)),
  };
}
