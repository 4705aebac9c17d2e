import { colord } from 'colord';
import parsePathData from 'svgpath';

import type { Rect } from '@entities/scene/lib/geometry/types';
import type { GroupShape } from '@entities/scene/lib/shapes/types';

import { formatNumber } from '../encoders/createShapeSerializer';

/** The smallest step that `String` writes without an exponent. */
const MATRIX_PRECISION = 1e6;

const colorCache = new Map<string, string>();

export function formatNumbers(values: number[], precision?: number): string {
  return values.map(value => formatNumber(value, precision)).join(' ');
}

/** Returns the operands of `rg` and `RG`. */
export function formatColor(color: string): string {
  let operands = colorCache.get(color);
  if (!operands) {
    const { r, g, b } = colord(color).toRgb();
    operands = formatNumbers([r / 255, g / 255, b / 255], 1000);
    colorCache.set(color, operands);
  }
  return operands;
}

export function formatTransform({
  x,
  y,
  rotation = 0,
  scale = 1,
}: Omit<GroupShape, 'children'>): string {
  const cosine = formatNumber(scale * Math.cos(rotation), MATRIX_PRECISION);
  const sine = formatNumber(scale * Math.sin(rotation), MATRIX_PRECISION);
  return `${cosine} ${sine} ${-Number(sine)} ${cosine} ${formatNumber(x)} ${formatNumber(y)} cm\n`;
}

export function formatClip({ x, y, width, height }: Rect): string {
  return `${formatNumbers([x, y, width, height])} re W n\n`;
}

/** Converts SVG path data to path construction operators. */
export function formatPathData(pathData: string): string {
  let operators = '';
  const appendOperator = (operator: string, operands: number[]) => {
    operators += `${formatNumbers(operands)} ${operator}\n`;
  };
  parsePathData(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate(([command, ...operands], _index, startX, startY) => {
      const [first = 0, second = 0, x = 0, y = 0] = operands;
      if (command === 'Q') {
        appendOperator('c', [
          (startX + 2 * first) / 3,
          (startY + 2 * second) / 3,
          (x + 2 * first) / 3,
          (y + 2 * second) / 3,
          x,
          y,
        ]);
      } else if (command === 'H') {
        appendOperator('l', [first, startY]);
      } else if (command === 'V') {
        appendOperator('l', [startX, first]);
      } else {
        appendOperator(command.toLowerCase().replace('z', 'h'), operands);
      }
    });
  return operators;
}
