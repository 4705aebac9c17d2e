import type { DecorationAnchor } from '@abstract/records/types';
import {
  createCenteredRect,
  getRectCenter,
  rectsIntersect,
} from '@entities/scene/lib/geometry/rects';
import { listNodesInRect } from '@entities/scene/lib/queries/findNodes';
import type { Point, Scene, SceneNode } from '@entities/scene/model/types';

import { roundCoordinate } from './strokePoints';

/** The area that a new decoration needs, margin included. */
const RESERVED_SIZES = {
  sticker: { width: 56, height: 56 },
  note: { width: 170, height: 120 },
};
const SEARCH_RING_COUNT = 3;
const SEARCH_DIRECTIONS = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
];

export function computeAnchor(
  node: SceneNode,
  position: Point,
): DecorationAnchor {
  const center = getRectCenter(node);
  return {
    nodeId: node.id,
    dx: roundCoordinate(position.x - center.x),
    dy: roundCoordinate(position.y - center.y),
  };
}

/** Returns a position beside `node` that covers no node, note or sticker. */
export function findFreePosition(
  scene: Scene,
  node: SceneNode,
  kind: keyof typeof RESERVED_SIZES,
): Point {
  const { width, height } = RESERVED_SIZES[kind];
  const center = getRectCenter(node);
  const outwardSign = node.direction === 'left' ? -1 : 1;
  for (let ringIndex = 0; ringIndex < SEARCH_RING_COUNT; ringIndex++) {
    const distanceX = node.width / 2 + width * (ringIndex + 0.5) + 1;
    const distanceY = node.height / 2 + height * (ringIndex + 0.5) + 1;
    for (const direction of SEARCH_DIRECTIONS) {
      const x = center.x + direction.x * outwardSign * distanceX;
      const y = center.y + direction.y * distanceY;
      const rect = createCenteredRect({ x, y }, { width, height });
      if (
        listNodesInRect(scene, rect).length === 0 &&
        !scene.decorations.some(
          ({ record, bounds }) =>
            record.kind !== 'stroke' && rectsIntersect(bounds, rect),
        )
      ) {
        return { x, y };
      }
    }
  }
  return { x: center.x, y: node.y - height / 2 };
}
