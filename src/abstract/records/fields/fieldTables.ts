import type { AnyRecord } from '../types';
import { NOTE_FIELDS, STICKER_FIELDS, STROKE_FIELDS } from './decorationFields';
import { MAP_FIELDS } from './mapFields';
import { NODE_FIELDS } from './nodeFields';
import { RELATION_FIELDS } from './relationFields';
import type { FieldTable } from './types';

/** Declares every field once. A new field is a row here and a rule in `firestore.rules`. */
export const FIELDS_BY_KIND = {
  map: MAP_FIELDS,
  node: NODE_FIELDS,
  note: NOTE_FIELDS,
  sticker: STICKER_FIELDS,
  stroke: STROKE_FIELDS,
  relation: RELATION_FIELDS,
};

export function getFieldTable(record: AnyRecord): FieldTable {
  if ('parentId' in record) {
    return NODE_FIELDS;
  }
  if ('kind' in record) {
    return FIELDS_BY_KIND[record.kind];
  }
  return 'title' in record ? MAP_FIELDS : RELATION_FIELDS;
}
