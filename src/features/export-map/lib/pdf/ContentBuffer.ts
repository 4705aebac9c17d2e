import type { PathSink } from '@entities/scene/lib/geometry/tracePath';

import { AsciiBuffer } from '../encoders/AsciiBuffer';

/** Collects the operators of a content stream. Each text ends with white space. */
export class ContentBuffer extends AsciiBuffer implements PathSink {
  private currentX = 0;
  private currentY = 0;

  moveTo(x: number, y: number): void {
    this.writeEndPoint(x, y, 'm\n');
  }

  lineTo(x: number, y: number): void {
    this.writeEndPoint(x, y, 'l\n');
  }

  /** PDF has only cubic curves. */
  quadTo(controlX: number, controlY: number, x: number, y: number): void {
    this.writeCoordinate((this.currentX + 2 * controlX) / 3);
    this.writeCoordinate((this.currentY + 2 * controlY) / 3);
    this.writeCoordinate((x + 2 * controlX) / 3);
    this.writeCoordinate((y + 2 * controlY) / 3);
    this.writeEndPoint(x, y, 'c\n');
  }

  close(): void {
    this.writeText('h\n');
  }

  private writeEndPoint(x: number, y: number, operator: string): void {
    this.writeCoordinate(x);
    this.writeCoordinate(y);
    this.writeText(operator);
    this.currentX = x;
    this.currentY = y;
  }

  /** Rounds `value` to 0.1. */
  private writeCoordinate(value: number): void {
    this.writeHundredths((Math.round(value * 10) * 10) | 0);
    this.writeText(' ');
  }
}
