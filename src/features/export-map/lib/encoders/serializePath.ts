import type { Path, Spline } from '@entities/scene/lib/geometry/paths';

/** Points are rounded to two units, so that their midpoints are whole units too. */
const UNITS_PER_PIXEL = 20;
const MAX_CACHED_UNITS = 1_000;

const formattedLengths = new Array<string>(2 * MAX_CACHED_UNITS).fill('');

/** The result starts with a separator: a space or its minus sign. */
function formatUnits(units: number): string {
  return `${units < 0 ? '' : ' '}${units / UNITS_PER_PIXEL}`;
}

function formatLength(units: number): string {
  return Math.abs(units) < MAX_CACHED_UNITS
    ? (formattedLengths[units + MAX_CACHED_UNITS] ||= formatUnits(units))
    : formatUnits(units);
}

function getUnits(spline: Spline, index: number): number {
  return Math.round(((spline[index] as number) * UNITS_PER_PIXEL) / 2) << 1;
}

/** Each `t` command implies its control point exactly, so rounding errors do not add up. */
function appendSpline(tokens: string[], spline: Spline): void {
  const lastIndex = spline.length - 2;
  let currentX = getUnits(spline, 0);
  let currentY = getUnits(spline, 1);
  tokens.push(formatLength(currentX), formatLength(currentY));
  let controlX = getUnits(spline, Math.min(2, lastIndex));
  let controlY = getUnits(spline, Math.min(2, lastIndex) + 1);
  if (lastIndex > 2) {
    tokens.push(
      'q',
      formatLength(controlX - currentX),
      formatLength(controlY - currentY),
    );
  }
  for (let index = 4; index <= lastIndex; index += 2) {
    const nextX = getUnits(spline, index);
    const nextY = getUnits(spline, index + 1);
    const x = (controlX + nextX) >> 1;
    const y = (controlY + nextY) >> 1;
    if (index === 6) {
      tokens.push('t');
    }
    tokens.push(formatLength(x - currentX), formatLength(y - currentY));
    currentX = x;
    currentY = y;
    controlX = nextX;
    controlY = nextY;
  }
  if (lastIndex > 0) {
    tokens.push(
      'l',
      formatLength(controlX - currentX),
      formatLength(controlY - currentY),
    );
  }
}

/** Returns SVG path data, with points rounded to 0.1. */
export function serializePath(path: Path): string {
  const tokens: string[] = [];
  for (const { splines, isClosed } of path) {
    splines.forEach((spline, index) => {
      tokens.push(index === 0 ? 'M' : 'L');
      appendSpline(tokens, spline);
    });
    // Closing gives a single point its round cap.
    if (isClosed || (splines.length === 1 && splines[0]?.length === 2)) {
      tokens.push('z');
    }
  }
  return tokens.join('');
}
