import type { Path, Spline } from '@entities/scene/lib/geometry/paths';

import type { AsciiBuffer } from './AsciiBuffer';

/** Rounds to 0.1, so that the midpoint of two results is an integer too. */
function getHundredths(spline: Spline, index: number): number {
  return (Math.round((spline[index] as number) * 10) * 10) | 0;
}

function writeVector(buffer: AsciiBuffer, x: number, y: number): void {
  buffer.writeHundredths(x, true);
  buffer.writeHundredths(y, true);
}

/** Each `t` command implies its control point exactly, so rounding errors do not add up. */
function writeSpline(buffer: AsciiBuffer, spline: Spline): void {
  const lastIndex = spline.length - 2;
  let currentX = getHundredths(spline, 0);
  let currentY = getHundredths(spline, 1);
  writeVector(buffer, currentX, currentY);
  if (lastIndex === 0) {
    return;
  }
  let controlX = getHundredths(spline, 2);
  let controlY = getHundredths(spline, 3);
  if (lastIndex > 2) {
    buffer.writeText('q');
    writeVector(buffer, controlX - currentX, controlY - currentY);
  }
  for (let index = 4; index <= lastIndex; index += 2) {
    const nextX = getHundredths(spline, index);
    const nextY = getHundredths(spline, index + 1);
    const x = (controlX + nextX) >> 1;
    const y = (controlY + nextY) >> 1;
    if (index === 6) {
      buffer.writeText('t');
    }
    writeVector(buffer, x - currentX, y - currentY);
    currentX = x;
    currentY = y;
    controlX = nextX;
    controlY = nextY;
  }
  buffer.writeText('l');
  writeVector(buffer, controlX - currentX, controlY - currentY);
}

/** Writes SVG path data, with points rounded to 0.1. */
export function writePathData(buffer: AsciiBuffer, path: Path): void {
  for (const { splines, isClosed } of path) {
    for (let index = 0; index < splines.length; index++) {
      buffer.writeText(index === 0 ? 'M' : 'L');
      writeSpline(buffer, splines[index] as Spline);
    }
    // Closing gives a single point its round cap.
    if (isClosed || (splines.length === 1 && splines[0]?.length === 2)) {
      buffer.writeText('z');
    }
  }
}
