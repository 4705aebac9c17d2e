import type { ElementReference } from '@abstract/records/tree';

import type { Rect, Scene } from '../../model/types';
import { findDecoration, findRelation } from './findElements';

/** Returns `null` for an element that is deleted or hidden. */
export function getElementBounds(
  scene: Scene,
  { kind, id }: ElementReference,
): Rect | null {
  if (kind === 'decoration') {
    return findDecoration(scene, id)?.bounds ?? null;
  }
  if (kind === 'relation') {
    return findRelation(scene, id)?.getRoute().bounds ?? null;
  }
  const node = scene.nodesById.get(id);
  return node
    ? { x: node.x, y: node.y, width: node.width, height: node.height }
    : null;
}
