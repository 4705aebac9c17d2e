import type { ElementReference, MapTree } from '@abstract/records/tree';

import { foldText, matchesTerms } from './foldText';

export type SearchEntry = {
  element: ElementReference;
  /** The node that the element belongs to. */
  nodeId: string;
  text: string;
  foldedText: string;
};

/** Lists the texts of `tree`: nodes and notes in outline order, then relations. */
export function listSearchEntries(tree: MapTree): SearchEntry[] {
  const entries: SearchEntry[] = [];
  const addEntry = (element: ElementReference, nodeId: string, text = '') => {
    if (text) {
      entries.push({ element, nodeId, text, foldedText: foldText(text) });
    }
  };

  for (const { id, record, decorations } of tree.nodes) {
    addEntry({ kind: 'node', id }, id, record.text);
    for (const decoration of decorations) {
      if (decoration.kind === 'note') {
        addEntry(
          { kind: 'decoration', id: decoration.id },
          id,
          decoration.text,
        );
      }
    }
  }
  for (const { id, fromNodeId, label } of tree.relations) {
    addEntry({ kind: 'relation', id }, fromNodeId, label);
  }
  return entries;
}

export function findMatches(
  entries: readonly SearchEntry[],
  terms: string[],
): SearchEntry[] {
  return entries.filter(entry => matchesTerms(entry.foldedText, terms));
}
