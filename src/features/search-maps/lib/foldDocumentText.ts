import type { MapDocument } from '@abstract/records/types';

import { foldText } from './foldText';
import { SEARCHED_NODE_FIELDS } from './searchEntries';

export const TEXT_SEPARATOR = '\u0000';

/** Joins the folded texts of `listSearchEntries`, in any order and without linking a tree. */
export function foldDocumentText({
  nodes,
  decorations,
  relations,
}: MapDocument): string {
  const texts: string[] = [];
  const addText = (text?: string) => text && texts.push(foldText(text));
  const isLive = (nodeId: string) => nodes.get(nodeId)?.deletedAt === null;

  nodes.forEach(record => {
    if (!record.deletedAt) {
      addText(record.text);
      SEARCHED_NODE_FIELDS.forEach(field => addText(record[field]));
    }
  });
  decorations.forEach(record => {
    if (!record.deletedAt && record.kind === 'note') {
      addText(record.text);
    }
  });
  relations.forEach(({ deletedAt, fromNodeId, toNodeId, label }) => {
    if (!deletedAt && isLive(fromNodeId) && isLive(toNodeId)) {
      addText(label);
    }
  });
  return texts.join(TEXT_SEPARATOR);
}
