import { normalizeElement } from '@abstract/records/drawings';
import type { ElementReference } from '@abstract/records/tree';

import { getDistanceToRect, inflateRect } from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import { getElementDefinition } from '../elements/elementKinds';
import { HIT_LAYERS } from '../elements/types';
import { getCollapseBadgeRect } from '../nodeGeometry';
import type { Scene, SceneDecoration, SceneElement, SceneNode } from '../types';
import { listDecorationsInRect } from './findElements';
import {
  findNearestNode,
  listNodesInRect,
  listSubtreesInRect,
  type NodePredicate,
} from './findNodes';
import { listEnlargedLabels } from './listEnlargedLabels';

/** Also intersects a rectangle at a distance of exactly `tolerance`. */
function getSearchArea({ x, y }: Point, tolerance: number): Rect {
  return inflateRect({ x, y, width: 0, height: 0 }, tolerance + 1);
}

function getHitLayer(element: SceneElement, point: Point, tolerance: number) {
  return getElementDefinition(element).getHitLayer(element, point, tolerance);
}

export function findNodeAt(
  scene: Scene,
  point: Point,
  tolerance: number,
  isExcluded?: NodePredicate,
): SceneNode | null {
  const node = findNearestNode(scene, point, isExcluded);
  return getDistanceToRect(point, node) <= tolerance && !isExcluded?.(node)
    ? node
    : null;
}

export function findCollapseBadgeAt(
  scene: Scene,
  point: Point,
  tolerance: number,
): SceneNode | null {
  const area = getSearchArea(point, tolerance);
  return (
    listSubtreesInRect(scene.root, area).find(node => {
      const badgeRect = getCollapseBadgeRect(node);
      return (
        badgeRect &&
        getDistanceToRect(point, badgeRect) <=
          Math.min(tolerance, getDistanceToRect(point, node))
      );
    }) ?? null
  );
}

export function findStrokesAt(
  scene: Scene,
  point: Point,
  tolerance: number,
): SceneDecoration[] {
  return listDecorationsInRect(scene, getSearchArea(point, tolerance)).filter(
    decoration => getHitLayer(decoration, point, tolerance) === 'stroke',
  );
}

function findElementAt(
  scene: Scene,
  point: Point,
  tolerance: number,
): ElementReference | null {
  const area = getSearchArea(point, tolerance);
  const elements = [
    findNearestNode(scene, point),
    ...listNodesInRect(scene, area),
    ...listDecorationsInRect(scene, area).reverse(),
    ...scene.relations,
  ];
  const layers = elements.map(element =>
    getHitLayer(element, point, tolerance),
  );
  const topLayer = HIT_LAYERS.find(layer => layers.includes(layer));
  const element = topLayer && elements[layers.indexOf(topLayer)];
  return element
    ? normalizeElement(scene.tree.decorations, {
        kind: element.kind,
        id: element.id,
      })
    : null;
}

/** Returns the element under `point`, else one within `tolerance`. */
export function hitTest(
  scene: Scene,
  point: Point,
  tolerance: number,
  zoom = 1,
): ElementReference | null {
  const label = listEnlargedLabels(scene, zoom).find(
    ({ rect }) => getDistanceToRect(point, rect) === 0,
  );
  if (label) {
    return { kind: 'node', id: label.node.id };
  }
  return (
    findElementAt(scene, point, 0) ?? findElementAt(scene, point, tolerance)
  );
}
