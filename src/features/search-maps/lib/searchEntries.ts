import type {
  ElementReference,
  MapTree,
  TreeNode,
} from '@abstract/records/tree';

import { foldText, matchesTerms } from './foldText';

export const SEARCHED_NODE_FIELDS = ['details', 'linkUrl'] as const;

/** Without `field`, the text is the element's label. */
export type TextReference = ElementReference & {
  field?: (typeof SEARCHED_NODE_FIELDS)[number];
};

export type SearchEntry = {
  element: TextReference;
  /** The node that the element belongs to. */
  nodeId: string;
  text: string;
  foldedText: string;
  /** The text of the parent node, which tells equal matches apart. */
  contextText: string;
};

/** Lists the texts of `tree`: nodes and notes in outline order, then relations. */
export function listSearchEntries(tree: MapTree): SearchEntry[] {
  const entries: SearchEntry[] = [];
  const addEntry = (element: TextReference, node: TreeNode, text = '') => {
    const parent =
      element.kind === 'node' && !element.field ? node.parent : node;
    const contextText =
      parent && parent !== tree.root ? parent.record.text : '';
    if (text) {
      entries.push({
        element,
        nodeId: node.id,
        text,
        foldedText: foldText(text),
        contextText,
      });
    }
  };

  for (const node of tree.nodes) {
    addEntry({ kind: 'node', id: node.id }, node, node.record.text);
    for (const field of SEARCHED_NODE_FIELDS) {
      addEntry({ kind: 'node', id: node.id, field }, node, node.record[field]);
    }
    for (const decoration of node.decorations) {
      if (decoration.kind === 'note') {
        addEntry(
          { kind: 'decoration', id: decoration.id },
          node,
          decoration.text,
        );
      }
    }
  }
  for (const { id, fromNodeId, label } of tree.relations) {
    const node = tree.nodesById.get(fromNodeId) ?? tree.root;
    addEntry({ kind: 'relation', id }, node, label);
  }
  return entries;
}

export function findMatches(
  entries: readonly SearchEntry[],
  terms: string[],
): SearchEntry[] {
  return entries.filter(entry => matchesTerms(entry.foldedText, terms));
}
