import { schemaByCollection } from '@abstract/records/schemas';

import { decodeSegment } from '../segmentCodec';
import type { Row } from '../types';

/** JSON escapes the quotes in a string, so users' text never matches. */
const ROW_START = /(?=\["[a-z]",)/;

/** Returns the row with which `text` starts, if it is valid. */
function recoverLeadingRow(mapId: string, text: string): Row[] {
  for (const { index } of text.matchAll(/\]/g)) {
    const rows = decodeSegment(mapId, `[${text.slice(0, index + 1)}]`);
    if (rows) {
      return rows.filter(
        row =>
          row.collection !== 'queue' &&
          schemaByCollection[row.collection].safeParse(row.record).success,
      );
    }
  }
  return [];
}

/** Returns the valid records of a damaged segment. Queue rows cannot be validated. */
export function recoverRows(mapId: string, value: string): Row[] {
  return value.split(ROW_START).flatMap(text => recoverLeadingRow(mapId, text));
}
