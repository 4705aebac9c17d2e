import type { DecorationRecord } from '@abstract/records/types';
import { compareStrings } from '@abstract/records/versions';

import { addVector, getDirection, ORIGIN } from '../geometry/points';
import { getRectCenter, translateRect } from '../geometry/rects';
import type { Point } from '../geometry/types';
import { measureDecoration } from './elements/elementKinds';
import {
  getExitDistance,
  areColliding,
  lacksClearance,
} from './packing/bodies';
import type { Body } from './packing/types';
import type { DecorationLayout, MeasureContext, NodeBox } from './types';

/** Returns `start`, or the first clear position on the ray from it along `direction`. */
function findClearPosition(
  body: Body,
  start: Point,
  direction: Point,
  obstacles: readonly Body[],
): Point {
  let position = start;
  let distance = 0;
  let isBlocked = obstacles.some(obstacle =>
    areColliding(body, obstacle, start.x, start.y),
  );
  while (isBlocked) {
    isBlocked = false;
    for (const obstacle of obstacles) {
      if (lacksClearance(body, obstacle, position.x, position.y)) {
        const cover = translateRect(body.cover, position);
        distance += getExitDistance(cover, obstacle.cover, direction);
        position = addVector(start, direction, distance);
        isBlocked = true;
      }
    }
  }
  return position;
}

/**
 * Positions the decorations of one node relative to its `box`. One that would
 * hide text of `nodeBodies` or of another decoration moves away from the node.
 */
export function positionDecorations(
  records: readonly DecorationRecord[],
  box: NodeBox,
  nodeBodies: readonly Body[],
  context: MeasureContext,
): { decorations: DecorationLayout[]; bodies: Body[] } {
  const bodies = [...nodeBodies];
  const textBodies = [...nodeBodies];
  const positionDecoration = (record: DecorationRecord): DecorationLayout => {
    const part = box.parts.find(
      candidate =>
        candidate.kind === 'sticker' && candidate.decorationId === record.id,
    );
    if (part) {
      return { record, position: getRectCenter(part.rect), bounds: part.rect };
    }
    const { bounds, body } = measureDecoration(record, context);
    const offset = { x: record.dx, y: record.dy };
    let position = addVector({ x: box.width / 2, y: box.height / 2 }, offset);
    if (body) {
      position = findClearPosition(
        body,
        position,
        getDirection(ORIGIN, offset),
        body.text ? bodies : textBodies,
      );
      const cover = translateRect(body.cover, position);
      const text = body.text && translateRect(body.text, position);
      bodies.push({ ...body, cover, text });
      if (text) {
        textBodies.push({ cover, text });
      }
    }
    return { record, position, bounds: translateRect(bounds, position) };
  };
  // Notes come before stickers, in an order that no edit changes.
  const decorations = [...records]
    .sort(
      (first, second) =>
        compareStrings(first.kind, second.kind) ||
        compareStrings(first.id, second.id),
    )
    .map(positionDecoration);
  return { decorations, bodies };
}
