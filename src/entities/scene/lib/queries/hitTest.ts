import type { ElementReference } from '@abstract/records/tree';

import type {
  Point,
  Scene,
  SceneDecoration,
  SceneNode,
  SceneRelation,
} from '../../model/types';
import { subtractPoints, unpackPoints } from '../geometry/points';
import { getDistanceToPolyline, sampleCurve } from '../geometry/polylines';
import { getDistanceToRect, inflateRect } from '../geometry/rects';
import { getCollapseBadgeRect } from '../layout/nodeGeometry';
import { STROKE_STYLES } from '../shapes/strokeStyles';
import {
  findNearestNode,
  listSubtreesInRect,
  type NodePredicate,
} from './findNodes';

const RELATION_HIT_RADIUS = 3;

function isDecorationAt(
  { record, position, bounds }: SceneDecoration,
  point: Point,
  tolerance: number,
): boolean {
  return (
    getDistanceToRect(point, bounds) <= tolerance &&
    (record.kind !== 'stroke' ||
      getDistanceToPolyline(
        subtractPoints(point, position),
        unpackPoints(record.points),
      ) <=
        tolerance + STROKE_STYLES[record.strokeTool].width / 2)
  );
}

function isRelationAt(
  { record, maxBounds, getRoute }: SceneRelation,
  point: Point,
  tolerance: number,
): boolean {
  if (getDistanceToRect(point, maxBounds) > tolerance) {
    return false;
  }
  const { curve, labelBounds } = getRoute();
  return (
    (Boolean(record.label) &&
      getDistanceToRect(point, labelBounds) <= tolerance) ||
    getDistanceToPolyline(point, sampleCurve(curve)) <=
      tolerance + RELATION_HIT_RADIUS
  );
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
  const area = inflateRect({ ...point, width: 0, height: 0 }, tolerance);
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
  return scene.decorations.filter(
    decoration =>
      decoration.record.kind === 'stroke' &&
      isDecorationAt(decoration, point, tolerance),
  );
}

function findElementAt(
  scene: Scene,
  point: Point,
  tolerance: number,
): ElementReference | null {
  const decorations = scene.decorations
    .filter(decoration => isDecorationAt(decoration, point, tolerance))
    .reverse();
  const opaqueDecoration = decorations.find(
    ({ record }) => record.kind !== 'stroke',
  );
  if (opaqueDecoration) {
    return { kind: 'decoration', id: opaqueDecoration.id };
  }
  const node = findNodeAt(scene, point, tolerance);
  if (node) {
    return { kind: 'node', id: node.id };
  }
  const relation = scene.relations.find(candidate =>
    isRelationAt(candidate, point, tolerance),
  );
  if (relation) {
    return { kind: 'relation', id: relation.id };
  }
  return decorations[0] ? { kind: 'decoration', id: decorations[0].id } : null;
}

/**
 * Returns the element under `point`, else one within `tolerance`. Notes and
 * stickers take precedence over nodes, then relations, then strokes.
 */
export function hitTest(
  scene: Scene,
  point: Point,
  tolerance: number,
): ElementReference | null {
  return (
    findElementAt(scene, point, 0) ?? findElementAt(scene, point, tolerance)
  );
}
