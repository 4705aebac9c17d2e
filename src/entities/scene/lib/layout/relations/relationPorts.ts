import { getDotProduct } from '../../geometry/points';
import { getRectCenter, inflateRect, unionRects } from '../../geometry/rects';
import type { Point } from '../../geometry/types';
import { getConnectorDirection } from '../connectors';
import { getCollapseBadgeRect } from '../nodeGeometry';
import type { SceneNode } from '../types';

/** Costs are in pixels of curve length. */
export type Port = { point: Point; normal: Point; cost: number };

const SIDE_NORMALS = {
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  down: { x: 0, y: 1 },
  up: { x: 0, y: -1 },
};
const PORT_GAP = 6;
/** Separates two opposite relations between the same nodes. */
const PORT_SHIFT = 4;
const OCCUPIED_PORT_COST = 260;

export function listPorts(node: SceneNode, end: 'from' | 'to'): Port[] {
  const shift = end === 'from' ? PORT_SHIFT : -PORT_SHIFT;
  const box = inflateRect(
    unionRects(node, getCollapseBadgeRect(node) ?? node),
    PORT_GAP,
  );
  const center = getRectCenter(box);
  return Object.values(SIDE_NORMALS).map(normal => {
    const facesParent =
      node.parent !== null &&
      getDotProduct(normal, SIDE_NORMALS[node.direction]) < 0;
    const facesChildren = node.children.some(
      child => SIDE_NORMALS[getConnectorDirection(child)] === normal,
    );
    return {
      point: {
        x: center.x + (normal.x * box.width) / 2 + normal.y * shift,
        y: center.y + (normal.y * box.height) / 2 + normal.x * shift,
      },
      normal,
      cost: facesParent || facesChildren ? OCCUPIED_PORT_COST : 0,
    };
  });
}
