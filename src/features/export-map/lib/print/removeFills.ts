import { colord } from 'colord';

import type { Path } from '@entities/scene/lib/geometry/paths';
import { getDistance, unpackPoints } from '@entities/scene/lib/geometry/points';
import {
  DRAWING_PASSES,
  type Drawable,
  type Shape,
  type ShapesByPass,
} from '@entities/scene/lib/shapes/types';
import {
  INK_COLOR,
  ON_INK_COLOR,
  PAPER_COLOR_VALUES,
} from '@shared/config/mapColors';

/** A closed ink path that is thinner on average is a pen line. */
const MAX_LINE_WIDTH = 4;
/** A fainter stroke is a shadow. */
const MIN_STROKE_OPACITY = 0.05;
/** The white fill hides the inner half. */
const OUTLINE_WIDTH = 2.2;
const OUTLINE_DARKENING = 0.12;

function getMeanWidth([contour]: Path): number {
  const points = unpackPoints(contour?.splines.flat() ?? []);
  let doubleArea = 0;
  let perimeter = 0;
  points.forEach((point, index) => {
    const previous = points.at(index - 1) ?? point;
    doubleArea += previous.x * point.y - point.x * previous.y;
    perimeter += getDistance(previous, point);
  });
  return Math.abs(doubleArea) / perimeter;
}

/** Returns the replacement of `shape`, and an outline to draw under it. */
function convertShape(shape: Shape): { outline?: Shape; body?: Shape } {
  if ('children' in shape) {
    return { body: { ...shape, children: convertShapes(shape.children) } };
  }
  if ('runs' in shape) {
    if (shape.color !== ON_INK_COLOR) {
      return { body: shape };
    }
    const pathGlyphs = shape.pathGlyphs?.map(glyph => ({
      ...glyph,
      children: glyph.children.map(layer =>
        'fill' in layer && layer.fill === ON_INK_COLOR
          ? { ...layer, fill: INK_COLOR }
          : layer,
      ),
    }));
    return { body: { ...shape, color: INK_COLOR, pathGlyphs } };
  }
  const { path, fill, stroke, opacity = 1 } = shape;
  if (!fill || typeof path === 'string') {
    return opacity < MIN_STROKE_OPACITY ? {} : { body: shape };
  }
  const isLine =
    !path[0]?.isClosed ||
    (fill === INK_COLOR && getMeanWidth(path) < MAX_LINE_WIDTH);
  if (isLine && (opacity === 1 || fill === INK_COLOR)) {
    return { body: shape };
  }
  if (opacity < 1) {
    return stroke ? { body: { ...shape, fill: undefined } } : {};
  }
  const color = colord(fill).darken(OUTLINE_DARKENING).toHex();
  const hasOutline = !stroke && fill !== ON_INK_COLOR;
  return {
    outline: hasOutline
      ? { path, stroke: color, strokeWidth: OUTLINE_WIDTH }
      : undefined,
    body: { ...shape, fill: PAPER_COLOR_VALUES.white },
  };
}

function convertShapes(shapes: Shape[], outlines?: Shape[]): Shape[] {
  const results: Shape[] = [];
  for (const { outline, body } of shapes.map(convertShape)) {
    if (outline) {
      (outlines ?? results).push(outline);
    }
    if (body) {
      results.push(body);
    }
  }
  return results;
}

/**
 * Replaces each opaque area of `drawable` with its outline, and omits the
 * translucent ones. Lines, text, stickers and photos stay.
 */
export function removeFills(drawable: Drawable): Drawable {
  return {
    ...drawable,
    key: `outlined ${drawable.key}`,
    createShapes() {
      const sourceShapes = drawable.createShapes();
      // Under every branch, outlines show only around the union of the branches.
      const branchOutlines: Shape[] = [];
      const shapes: ShapesByPass = {};
      for (const pass of DRAWING_PASSES) {
        shapes[pass] = convertShapes(
          sourceShapes[pass] ?? [],
          pass === 'marker' || pass === 'ink' ? branchOutlines : undefined,
        );
      }
      return { ...shapes, edge: branchOutlines.concat(shapes.edge ?? []) };
    },
  };
}
