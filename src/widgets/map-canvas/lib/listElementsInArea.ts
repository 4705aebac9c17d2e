import { normalizeElements } from '@abstract/records/drawings';
import type { ElementReference } from '@abstract/records/tree';
import { addVector, unpackPoints } from '@entities/scene/lib/geometry/points';
import {
  getBoundingRect,
  rectsIntersect,
} from '@entities/scene/lib/geometry/rects';
import type { Point, Rect } from '@entities/scene/lib/geometry/types';
import { listDecorationsInRect } from '@entities/scene/lib/layout/queries/findElements';
import { listNodesInRect } from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene, SceneDecoration } from '@entities/scene/lib/layout/types';

/** Decides about a `rect` that intersects the bounding rectangle of `outline`. */
export type AreaTest = (rect: Rect, outline: Point[]) => boolean;

/** A stroke counts by its points, so an area inside a drawn loop misses it. */
function listParts({ record, position, bounds }: SceneDecoration): Rect[] {
  return record.kind === 'stroke'
    ? unpackPoints(record.points).map(point =>
        getBoundingRect([addVector(position, point)]),
      )
    : [bounds];
}

/** Returns the decorations, then the nodes, that a marquee or a lasso selects. */
export function listElementsInArea(
  scene: Scene,
  outline: Point[],
  isInArea: AreaTest,
): ElementReference[] {
  const area = getBoundingRect(outline);
  const isSelected = (rect: Rect) =>
    rectsIntersect(rect, area) && isInArea(rect, outline);
  return normalizeElements(scene.tree.decorations, [
    ...listDecorationsInRect(scene, area)
      .filter(decoration => listParts(decoration).some(isSelected))
      .map(({ id }) => ({ kind: 'decoration', id }) as const),
    ...listNodesInRect(scene, area)
      .filter(isSelected)
      .map(({ id }) => ({ kind: 'node', id }) as const),
  ]);
}
