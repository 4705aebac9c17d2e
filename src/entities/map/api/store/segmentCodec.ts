import { decodeRow, type EncodedRow, encodeRows } from './rowCodec';
import type { Row } from './types';

/** Each segment ends with the length of its rows, which reveals lost characters. */
export function encodeSegments(rows: readonly Row[]): string[] {
  return encodeRows(rows).map(json => `${json.slice(0, -1)},${json.length}]`);
}

/** Returns `null` unless `value` is an intact segment of map `mapId`. */
export function decodeSegment(mapId: string, value: string): Row[] | null {
  try {
    const elements = JSON.parse(value) as (EncodedRow | number)[];
    const length = elements.at(-1);
    // Format 1 segments have no length element.
    if (typeof length === 'number') {
      elements.pop();
      if (length !== value.length - `,${length}`.length) {
        return null;
      }
    }
    return (elements as EncodedRow[]).map(row => decodeRow(mapId, row));
  } catch {
    return null;
  }
}
