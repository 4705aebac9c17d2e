import type { MapDocument, RecordEntry } from '@abstract/records/types';

import { findRecord } from './mapDocument';
import { getText, listTextFields } from './recordContent';

const MAX_REPLACED_TEXT_COUNT = 200;

/** The texts that the user has typed over in the latest draft. */
export type ReplacedTexts = { recordId: string; texts: string[] };

/** Returns `replacedTexts` after `entries` are written to `document`. */
export function trackReplacedTexts(
  replacedTexts: ReplacedTexts | null,
  document: MapDocument,
  entries: RecordEntry[],
  draftRecordId: string | undefined,
): ReplacedTexts | null {
  const findEntry = (id?: string) =>
    entries.find(({ record }) => record.id === id);
  const entry = findEntry(draftRecordId);
  if (!entry) {
    // An undo can bring a replaced text back.
    return findEntry(replacedTexts?.recordId) ? null : replacedTexts;
  }
  const { collection, record } = entry;
  const fields = listTextFields(record);
  const previous = findRecord(document, collection, record.id) ?? record;
  const texts = [
    ...(replacedTexts?.recordId === record.id ? replacedTexts.texts : []),
    ...fields.map(field => getText(previous, field)),
  ].filter(text => fields.every(field => getText(record, field) !== text));
  return { recordId: record.id, texts: texts.slice(-MAX_REPLACED_TEXT_COUNT) };
}
