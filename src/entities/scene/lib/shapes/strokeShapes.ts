import { STROKE_COLOR_VALUES } from '@shared/config/mapColors';

import { createRibbonPath, createSmoothPath } from '../geometry/paths';
import {
  addVector,
  getDirection,
  getDistance,
  getDotProduct,
  getLength,
  subtractPoints,
  unpackPoints,
} from '../geometry/points';
import { subdividePolyline } from '../geometry/polylines';
import type { Point } from '../geometry/types';
import { getStrokeWidth } from '../layout/strokeStyles';
import type { LiveStroke } from './overlayTypes';
import type { Shape } from './types';

type Vertex = Point & { width: number };

const HIGHLIGHTER_OPACITY = 0.52;
/** Removes the steps of whole-pixel input, and is too short to shrink a small loop. */
const MAX_SMOOTHING_DISTANCE = 0.35;
const MAX_CORNER_CUT = 4;
/** A ribbon narrows where it turns by more than about 45 degrees. */
const MIN_TURN_COSINE = 0.7;

function removeJitter(points: Point[]): Point[] {
  return points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) {
      return point;
    }
    // From the point to the middle of its neighbours.
    const dx = (previous.x + next.x) / 2 - point.x;
    const dy = (previous.y + next.y) / 2 - point.y;
    const ratio = Math.min(0.5, MAX_SMOOTHING_DISTANCE / getLength(dx, dy));
    return { x: point.x + dx * ratio, y: point.y + dy * ratio };
  });
}

function interpolateVertex(start: Vertex, end: Vertex, ratio: number): Vertex {
  return {
    ...addVector(start, subtractPoints(end, start), ratio),
    width: start.width + (end.width - start.width) * ratio,
  };
}

/** One step of Chaikin's algorithm, which keeps both end points. */
function cutCorners(vertices: Vertex[]): Vertex[] {
  return vertices.flatMap((vertex, index) => {
    const previous = vertices[index - 1];
    const next = vertices[index + 1];
    return previous && next
      ? [previous, next].map(neighbor =>
          interpolateVertex(
            vertex,
            neighbor,
            Math.min(0.25, MAX_CORNER_CUT / getDistance(vertex, neighbor)),
          ),
        )
      : vertex;
  });
}

/** Adjacent sections share the vertex of the turn, where their round caps form a join. */
function splitAtSharpTurns(vertices: Vertex[]): Vertex[][] {
  const sections: Vertex[][] = [[]];
  vertices.forEach((vertex, index) => {
    const previous = vertices[index - 1];
    const next = vertices[index + 1];
    sections.at(-1)?.push(vertex);
    if (
      previous &&
      next &&
      getDotProduct(
        getDirection(previous, vertex),
        getDirection(vertex, next),
      ) < MIN_TURN_COSINE
    ) {
      sections.push([vertex]);
    }
  });
  return sections;
}

/** Only pressure varies the width: a taper would thin out small writing. */
export function createStrokeShape(stroke: LiveStroke): Shape {
  const { pressures, strokeTool } = stroke;
  const color = STROKE_COLOR_VALUES[stroke.color];
  const centerline = removeJitter(unpackPoints(stroke.points));
  if (strokeTool === 'pen' && pressures) {
    const vertices = centerline.map((point, index) => ({
      ...point,
      width: getStrokeWidth(stroke, pressures[index]),
    }));
    return {
      fill: color,
      path: splitAtSharpTurns(cutCorners(vertices)).flatMap(section =>
        createRibbonPath(
          section,
          (_distance, _length, index) => (section[index] as Vertex).width,
        ),
      ),
    };
  }
  return {
    path: createSmoothPath(subdividePolyline(centerline)),
    stroke: color,
    strokeWidth: getStrokeWidth(stroke),
    ...(strokeTool === 'highlighter' && {
      opacity: HIGHLIGHTER_OPACITY,
      isMultiplied: true,
    }),
  };
}
