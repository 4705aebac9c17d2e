import { getLength } from './points';
import type { Point, Rect, Size, Viewport } from './types';

export function getRectCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createCenteredRect(
  center: Point,
  { width, height }: Size,
): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function inflateRect(rect: Rect, margin: number): Rect {
  'worklet';
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
}

export function translateRect(
  { x, y, width, height }: Rect,
  offset: Point,
): Rect {
  return { x: x + offset.x, y: y + offset.y, width, height };
}

export function scaleRect({ x, y, width, height }: Rect, factor: number): Rect {
  return {
    x: x * factor,
    y: y * factor,
    width: width * factor,
    height: height * factor,
  };
}

/** The result has no area when the rectangles are disjoint. */
export function intersectRects(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return {
    x,
    y,
    width: Math.max(0, right - x),
    height: Math.max(0, bottom - y),
  };
}

/** Grows `target` in place until it contains `rect`. */
export function extendRect(target: Rect, rect: Rect): Rect {
  const right = Math.max(target.x + target.width, rect.x + rect.width);
  const bottom = Math.max(target.y + target.height, rect.y + rect.height);
  target.x = Math.min(target.x, rect.x);
  target.y = Math.min(target.y, rect.y);
  target.width = right - target.x;
  target.height = bottom - target.y;
  return target;
}

export function unionRects({ x, y, width, height }: Rect, second: Rect): Rect {
  return extendRect({ x, y, width, height }, second);
}

export function getBoundingRect(points: readonly Point[]): Rect {
  'worklet';
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function rectsIntersect(first: Rect, second: Rect): boolean {
  return (
    first.y < second.y + second.height &&
    second.y < first.y + first.height &&
    first.x < second.x + second.width &&
    second.x < first.x + first.width
  );
}

export function areRectsEqual(first: Rect, second: Rect): boolean {
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.width === second.width &&
    first.height === second.height
  );
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  'worklet';
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Returns 0 for a point inside `rect`. */
export function getDistanceToRect(point: Point, rect: Rect): number {
  const dx = Math.max(rect.x - point.x, 0, point.x - rect.x - rect.width);
  const dy = Math.max(rect.y - point.y, 0, point.y - rect.y - rect.height);
  return getLength(dx, dy);
}

/** Returns the part of map space that a view of `size` shows. */
export function getVisibleRect({ x, y, zoom }: Viewport, size: Size): Rect {
  'worklet';
  return {
    x: -x / zoom,
    y: -y / zoom,
    width: size.width / zoom,
    height: size.height / zoom,
  };
}
