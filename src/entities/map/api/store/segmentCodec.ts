import { decodeRows, encodeRows } from './rowCodec';
import type { Row } from './types';

/** The last element of a segment. Format 1 segments have none. */
const LENGTH_ELEMENT = /,(\d+)\]$/;
const MAX_LENGTH_ELEMENT_LENGTH = 12;

/** Each segment ends with the length of its rows, which reveals lost characters. */
export function encodeSegments(rows: readonly Row[]): string[] {
  return encodeRows(rows).map(json => `${json.slice(0, -1)},${json.length}]`);
}

/** Returns `null` unless `value` is an intact segment of map `mapId`. */
export function decodeSegment(mapId: string, value: string): Row[] | null {
  const match = LENGTH_ELEMENT.exec(value.slice(-MAX_LENGTH_ELEMENT_LENGTH));
  const json = match ? `${value.slice(0, -match[0].length)}]` : value;
  try {
    return !match || Number(match[1]) === json.length
      ? decodeRows(mapId, json)
      : null;
  } catch {
    return null;
  }
}
