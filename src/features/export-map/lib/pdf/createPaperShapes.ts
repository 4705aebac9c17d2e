import { createPolygonPath } from '@entities/scene/lib/geometry/paths';
import type { Rect } from '@entities/scene/lib/geometry/types';
import {
  type Paper,
  RULING_LINE_WIDTH,
} from '@entities/scene/lib/shapes/paper';
import type { Shape } from '@entities/scene/lib/shapes/types';

/** Some readers skip a dash of length 0. */
const DOT_DASH_LENGTH = 0.1;

/** Returns paper that covers `region` of map space. A row of dots is one dashed line. */
export function createPaperShapes(paper: Paper, region: Rect): Shape[] {
  const { type, spacing } = paper;
  const strokeWidth = type === 'dot' ? paper.dotDiameter : RULING_LINE_WIDTH;
  const listPositions = (start: number, length: number) =>
    Array.from(
      { length: Math.ceil(length / spacing) + 3 },
      (_, index) =>
        (Math.floor(start / spacing) + index - 1) * spacing + strokeWidth / 2,
    );
  const columns = listPositions(region.x, region.width);
  const rows = listPositions(region.y, region.height);
  const [left = 0, right = 0] = [columns[0], columns.at(-1)];
  const [top = 0, bottom = 0] = [rows[0], rows.at(-1)];
  const lines = [
    ...(type === 'plain' ? [] : rows).map(y =>
      [left, right].map(x => ({ x, y })),
    ),
    ...(type === 'grid' ? columns : []).map(x =>
      [top, bottom].map(y => ({ x, y })),
    ),
  ];
  return [
    {
      path: createPolygonPath([
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
      ]),
      fill: paper.color,
    },
    {
      path: lines.flatMap(points => createPolygonPath(points, false)),
      stroke: paper.rulingColor,
      strokeWidth,
      opacity: paper.rulingOpacity,
      ...(type === 'dot' && {
        dashPattern: [DOT_DASH_LENGTH, spacing - DOT_DASH_LENGTH],
      }),
    },
  ];
}
