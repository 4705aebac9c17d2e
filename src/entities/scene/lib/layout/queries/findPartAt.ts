import { getDistanceToRect, translateRect } from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import { getLabelRect } from '../nodeGeometry';
import type { SceneNode } from '../types';

const CONTROL_KINDS = [
  'checkbox',
  'link',
  'mapLink',
  'details',
  'image',
] as const;

export type ControlKind = (typeof CONTROL_KINDS)[number];
type ControlPart = { kind: ControlKind; rect: Rect };

/** Lists the parts of `node` that respond to a tap, in map space. */
export function listControlParts(node: SceneNode): ControlPart[] {
  return node.metrics.box.parts.flatMap(part => {
    const kind = CONTROL_KINDS.find(controlKind => controlKind === part.kind);
    return kind ? { kind, rect: translateRect(part.rect, node) } : [];
  });
}

/** Returns the nearest control within `tolerance`, unless the label is nearer. */
export function findPartAt(
  node: SceneNode,
  point: Point,
  tolerance: number,
): ControlPart | undefined {
  const getDistance = ({ rect }: ControlPart) => getDistanceToRect(point, rect);
  const maxDistance = Math.min(
    tolerance,
    getDistanceToRect(point, getLabelRect(node)),
  );
  return listControlParts(node)
    .filter(part => getDistance(part) <= maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
