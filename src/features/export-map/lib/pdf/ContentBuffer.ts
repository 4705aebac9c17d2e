import type { PathSink } from '@entities/scene/lib/geometry/tracePath';

const ZERO_CODE = 48;
const MINUS_CODE = 45;
const POINT_CODE = 46;
const SPACE_CODE = 32;
const MAX_COORDINATE_LENGTH = 16;

/**
 * Collects the operators of a content stream. A map has about a thousand
 * coordinates per node, so they are written as bytes, without strings.
 */
export class ContentBuffer implements PathSink {
  length = 0;
  private bytes = new Uint8Array(1024);
  private currentX = 0;
  private currentY = 0;

  /** `operators` is ASCII, and ends with white space. */
  writeOperators(operators: string): void {
    this.reserveBytes(operators.length);
    for (let index = 0; index < operators.length; index++) {
      this.bytes[this.length++] = operators.charCodeAt(index);
    }
  }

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
    this.writeOperators('h\n');
  }

  /** Empties the buffer. The result is valid until the next write. */
  drainBytes(): Uint8Array {
    const bytes = this.bytes.subarray(0, this.length);
    this.length = 0;
    return bytes;
  }

  private reserveBytes(byteCount: number): void {
    if (this.length + byteCount > this.bytes.length) {
      const bytes = new Uint8Array(2 * (this.length + byteCount));
      bytes.set(this.bytes);
      this.bytes = bytes;
    }
  }

  private writeEndPoint(x: number, y: number, operator: string): void {
    this.writeCoordinate(x);
    this.writeCoordinate(y);
    this.writeOperators(operator);
    this.currentX = x;
    this.currentY = y;
  }

  /** Rounds `value` to 0.1. */
  private writeCoordinate(value: number): void {
    this.reserveBytes(MAX_COORDINATE_LENGTH);
    const { bytes } = this;
    let endIndex = this.length;
    if (value < 0) {
      bytes[endIndex++] = MINUS_CODE;
    }
    const tenths = (Math.abs(value) * 10 + 0.5) | 0;
    let integer = (tenths / 10) | 0;
    for (let rest = integer; rest > 0; rest = (rest / 10) | 0) {
      endIndex++;
    }
    for (let index = endIndex; integer > 0; integer = (integer / 10) | 0) {
      bytes[--index] = ZERO_CODE + (integer % 10);
    }
    bytes[endIndex++] = POINT_CODE;
    bytes[endIndex++] = ZERO_CODE + (tenths % 10);
    bytes[endIndex++] = SPACE_CODE;
    this.length = endIndex;
  }
}
