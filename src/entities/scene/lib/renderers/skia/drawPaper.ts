import { PointMode, type SkCanvas } from '@shopify/react-native-skia';

import { inflateRect } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { RULING_LINE_WIDTH, type Paper } from '../../shapes/paper';
import { getPaint } from './drawShapes';

function listMultiples(
  spacing: number,
  start: number,
  length: number,
): number[] {
  const firstIndex = Math.floor(start / spacing);
  return Array.from(
    { length: Math.ceil(length / spacing) + 2 },
    (_, index) => (firstIndex + index) * spacing,
  );
}

export function drawPaper(canvas: SkCanvas, paper: Paper, region: Rect): void {
  const { type, color, rulingColor, rulingOpacity, spacing, dotDiameter } =
    paper;
  const area = inflateRect(region, spacing);
  canvas.drawRect(area, getPaint(color));
  if (type === 'plain') {
    return;
  }
  const columns = listMultiples(spacing, region.x, region.width);
  const rows = listMultiples(spacing, region.y, region.height);
  if (type === 'dot') {
    const radius = dotDiameter / 2;
    canvas.drawPoints(
      PointMode.Points,
      rows.flatMap(y => columns.map(x => ({ x: x + radius, y: y + radius }))),
      getPaint(rulingColor, rulingOpacity, { strokeWidth: dotDiameter }),
    );
    return;
  }
  const paint = getPaint(rulingColor, rulingOpacity);
  rows.forEach(y =>
    canvas.drawRect({ ...area, y, height: RULING_LINE_WIDTH }, paint),
  );
  if (type === 'grid') {
    columns.forEach(x =>
      canvas.drawRect({ ...area, x, width: RULING_LINE_WIDTH }, paint),
    );
  }
}
