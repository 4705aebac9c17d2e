import { createId } from '../../createId';
import { moveAttachments } from '../sourceNodes';
import type { SourceNode } from '../types';
import { NOTE_MARKER, RELATION_MARKER } from './quoteMarkers';
import { readBlocks } from './readBlocks';

/** A quoted paragraph or code block that directly follows the label of `owner`. */
export type Quote = { owner: SourceNode; node: SourceNode; source: string };

/** The target's label, its number among equal labels, and the relation's label. */
const RELATION_PATTERN = new RegExp(
  `^${RELATION_MARKER}([^:\\n]*?)(?: \\[(\\d+)\\])?(?:: ([^\\n]*))?$`,
);

const readText = (source = '') => readBlocks(source, {})[0]?.node.text ?? '';

function groupNodesByText(
  nodes: SourceNode[],
  groups = new Map<string, SourceNode[]>(),
) {
  for (const node of nodes) {
    const group = groups.get(node.text) ?? [];
    group.push(node);
    groups.set(node.text, group);
    groupNodesByText(node.children, groups);
  }
  return groups;
}

/** Makes each of `quotes` a relation, a sticky note or details of its owner. */
export function attachQuotes(document: SourceNode, quotes: Quote[]): void {
  const nodesByText = groupNodesByText(
    quotes.length > 0 ? document.children : [],
  );
  for (const { owner, node, source } of quotes) {
    const match = RELATION_PATTERN.exec(source);
    const target =
      match && nodesByText.get(readText(match[1]))?.[Number(match[2] ?? 1) - 1];
    if (target) {
      (owner.relations ??= []).push({
        fromKey: (owner.key ??= createId()),
        toKey: (target.key ??= createId()),
        label: readText(match[3]),
      });
    } else if (source.startsWith(NOTE_MARKER)) {
      (owner.stickyNotes ??= []).push(node.text.slice(NOTE_MARKER.length));
    } else {
      owner.notes.push(node.isStruckThrough ? `~~${node.text}~~` : node.text);
    }
    moveAttachments(node, owner);
  }
}
