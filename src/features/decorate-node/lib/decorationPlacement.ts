import type { DecorationAnchor } from '@abstract/records/types';
import {
  createCenteredRect,
  getRectCenter,
  rectsIntersect,
} from '@entities/scene/lib/geometry/rects';
import type { Point, Rect } from '@entities/scene/lib/geometry/types';
import { getConnectorBounds } from '@entities/scene/lib/layout/connectors';
import { measureNote } from '@entities/scene/lib/layout/elements/noteElement';
import { listDecorationsInRect } from '@entities/scene/lib/layout/queries/findElements';
import { listSubtreesInRect } from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';

import { roundCoordinate } from './strokePoints';

const NOTE_GAP = 14;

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

function isFreeArea(scene: Scene, rect: Rect): boolean {
  return (
    listDecorationsInRect(scene, rect).length === 0 &&
    !listSubtreesInRect(scene.root, rect).some(
      node =>
        rectsIntersect(node, rect) ||
        (node.parent &&
          rectsIntersect(getConnectorBounds(node.parent, node), rect)),
    )
  );
}

/** Returns a free position next to `node`, else the one under it, where the layout reserves space. */
export function findNotePosition(scene: Scene, node: SceneNode): Point {
  const size = measureNote('', scene).bounds;
  const { x, y } = getRectCenter(node);
  const distanceX = (node.width + size.width) / 2 + NOTE_GAP;
  const distanceY = (node.height + size.height) / 2 + NOTE_GAP;
  const below = { x, y: y + distanceY };
  return (
    [
      { x: node.direction === 'left' ? x - distanceX : x + distanceX, y },
      below,
      { x, y: y - distanceY },
    ]
      // Branches will grow beside the root.
      .slice(node.parent ? 0 : 1)
      .find(position =>
        isFreeArea(scene, createCenteredRect(position, size)),
      ) ?? below
  );
}
