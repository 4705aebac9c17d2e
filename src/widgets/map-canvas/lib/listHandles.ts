import type { NodeImage } from '@abstract/records/images';
import type { ElementReference } from '@abstract/records/tree';
import type { RelationEnd } from '@abstract/records/types';
import {
  addVector,
  convertToRadians,
  getDirection,
  getDistance,
  rotateVector,
} from '@entities/scene/lib/geometry/points';
import { getCurvePoint } from '@entities/scene/lib/geometry/polylines';
import {
  createCenteredRect,
  translateRect,
} from '@entities/scene/lib/geometry/rects';
import type { Point, Rect, Viewport } from '@entities/scene/lib/geometry/types';
import { TAPE_OVERHANG } from '@entities/scene/lib/layout/imagePart';
import { findElement } from '@entities/scene/lib/layout/queries/findElements';
import type {
  Scene,
  SceneDecoration,
  SceneNode,
  SceneRelation,
} from '@entities/scene/lib/layout/types';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';

/** `rect` is the touch target, in screen space. */
export type Handle = { rect: Rect } & (
  | { kind: 'resize' | 'rotate'; sticker: SceneDecoration<'sticker'> }
  | { kind: 'resizeImage'; nodeId: string; image: NodeImage }
  | { kind: 'bend' | RelationEnd; relation: SceneRelation }
);

const TARGET_SIZE = { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE };
/** Two targets this far apart overlap in no direction. */
const MIN_SPACING = TOUCH_TARGET_SIZE * Math.SQRT2;
const FRAME_MARGIN = 4;

/** Round a small sticker the handles keep their distance, so that it can still be dragged. */
function listStickerHandles(
  sticker: SceneDecoration<'sticker'>,
  viewport: Viewport,
): Handle[] {
  const { record, position, bounds } = sticker;
  const center = addVector(viewport, position, viewport.zoom);
  const distance = Math.max(
    MIN_SPACING / 2,
    (bounds.width / 2 + FRAME_MARGIN) * viewport.zoom,
  );
  const angle = convertToRadians(record.rotation ?? 0);
  const createRect = (x: number) =>
    createCenteredRect(
      addVector(center, rotateVector({ x, y: 1 }, angle), distance),
      TARGET_SIZE,
    );
  return [
    { kind: 'rotate', sticker, rect: createRect(-1) },
    { kind: 'resize', sticker, rect: createRect(1) },
  ];
}

/** On a short arrow, the end handles move outwards until the three are apart. */
function listRelationHandles(
  relation: SceneRelation,
  viewport: Viewport,
): Handle[] {
  const { curve } = relation.getRoute();
  const convertPoint = (point: Point) =>
    addVector(viewport, point, viewport.zoom);
  const middle = convertPoint(getCurvePoint(curve, 0.5));
  const createEndRect = (end: Point, otherEnd: Point) => {
    const direction = getDirection(otherEnd, end);
    const shortfall = MIN_SPACING - getDistance(end, otherEnd) * viewport.zoom;
    let center = addVector(
      convertPoint(end),
      direction,
      Math.max(0, shortfall / 2),
    );
    while (
      Math.max(Math.abs(center.x - middle.x), Math.abs(center.y - middle.y)) <=
      TOUCH_TARGET_SIZE
    ) {
      center = addVector(center, direction);
    }
    return createCenteredRect(center, TARGET_SIZE);
  };
  return [
    { kind: 'from', relation, rect: createEndRect(curve[0], curve[3]) },
    { kind: 'bend', relation, rect: createCenteredRect(middle, TARGET_SIZE) },
    { kind: 'to', relation, rect: createEndRect(curve[3], curve[0]) },
  ];
}

/** An image that the handle would cover on screen has none. */
function listImageHandles(node: SceneNode, viewport: Viewport): Handle[] {
  return node.metrics.box.parts.flatMap(part => {
    const { x, y, width, height } = translateRect(part.rect, node);
    if (
      part.kind !== 'image' ||
      Math.max(width, height) * viewport.zoom < 2 * TOUCH_TARGET_SIZE
    ) {
      return [];
    }
    const corner = {
      x: x + width - TAPE_OVERHANG,
      y: y + height - TAPE_OVERHANG,
    };
    const rect = createCenteredRect(
      addVector(viewport, corner, viewport.zoom),
      TARGET_SIZE,
    );
    return { kind: 'resizeImage', nodeId: node.id, image: part.image, rect };
  });
}

export function listHandles(
  scene: Scene,
  reference: ElementReference | null,
  viewport: Viewport,
): Handle[] {
  const element = reference && findElement(scene, reference);
  if (element?.kind === 'node') {
    return listImageHandles(element, viewport);
  }
  if (element?.kind === 'relation') {
    return listRelationHandles(element, viewport);
  }
  return element?.kind === 'decoration' && element.record.kind === 'sticker'
    ? listStickerHandles({ ...element, record: element.record }, viewport)
    : [];
}
