import { inflateRect, unionRects } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { getCollapseBadgeRect } from '../nodeGeometry';
import type { Scene } from '../types';

const MARGIN = 12;

/** Returns the area of the root and its children, with their badges. */
export function getMajorBounds({ root }: Pick<Scene, 'root'>): Rect {
  return inflateRect(
    root.children
      .flatMap(node => [node, getCollapseBadgeRect(node) ?? node])
      .reduce(unionRects, root),
    MARGIN,
  );
}
