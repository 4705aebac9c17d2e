import {
  MAX_NODE_TEXT_LENGTH,
  MAX_NOTE_TEXT_LENGTH,
  MAX_RELATION_LABEL_LENGTH,
} from '@abstract/records/limits';
import type { OutlineNode, OutlineRelation } from '@abstract/records/outline';

import { normalizeText } from '../text/normalizeText';
import { splitText, truncateText } from '../text/truncateText';
import { assertSourceSize } from './sourceNodes';
import type {
  OmissionKind,
  ParsedOutline,
  SourceNode,
  SourceOutline,
} from './types';

const WEB_ADDRESS_PATTERN = /^(?:https?:|ftp:|mailto:|tel:|www\.)/i;
/** Below the node. An import replaces it with a position that is unoccupied. */
const DEFAULT_NOTE_OFFSET = { dx: 0, dy: 64 };

/** Returns nodes whose texts, concatenated, equal `text`. */
function createTextNodes(text: string): OutlineNode[] {
  assertSourceSize({
    nodeCount: Math.ceil(text.length / MAX_NODE_TEXT_LENGTH),
  });
  return splitText(normalizeText(text), MAX_NODE_TEXT_LENGTH).map(chunk => ({
    text: chunk,
    children: [],
  }));
}

/** A short note becomes a note decoration, and a long one child nodes. */
function attachNote(node: OutlineNode, note: string): void {
  const text = normalizeText(note).trim();
  if (text.length > MAX_NOTE_TEXT_LENGTH) {
    node.children = node.children.concat(
      text.split(/\n\s*\n/).flatMap(createTextNodes),
    );
  } else if (text) {
    (node.decorations ??= []).push({
      kind: 'note',
      text,
      color: 'yellow',
      ...DEFAULT_NOTE_OFFSET,
    });
  }
}

function convertRelations(
  sourceRelations: OutlineRelation[],
  nodesByKey: Map<string, OutlineNode>,
  fallbackNode: OutlineNode,
): OutlineRelation[] {
  const relationsByEnds = new Map<string, OutlineRelation>();
  for (const { fromKey, toKey, label: sourceLabel = '' } of sourceRelations) {
    const from = nodesByKey.get(fromKey);
    const to = nodesByKey.get(toKey);
    const ends = JSON.stringify([fromKey, toKey]);
    let label = normalizeText(sourceLabel).trim();
    if (
      !from ||
      !to ||
      from === to ||
      from.children.includes(to) ||
      to.children.includes(from) ||
      relationsByEnds.has(ends)
    ) {
      attachNote(from ?? to ?? fallbackNode, label);
      continue;
    }
    if (label.length > MAX_RELATION_LABEL_LENGTH) {
      from.children = from.children.concat(createTextNodes(label));
      label = `${truncateText(label, MAX_RELATION_LABEL_LENGTH - 1)}…`;
    }
    relationsByEnds.set(ends, { fromKey, toKey, label });
  }
  return [...relationsByEnds.values()];
}

/** Fits a source to the rules of a map. No text is dropped. */
export function convertSourceOutline({
  title,
  nodes: sourceNodes,
  relations: sourceRelations = [],
}: SourceOutline): ParsedOutline {
  const omissions: OmissionKind[] = [];
  const nodesByKey = new Map<string, OutlineNode>();

  const convertNode = (source: SourceNode): OutlineNode => {
    const { key, side, collapsed } = source;
    const [firstChunk, ...children] = createTextNodes(source.text);
    const node = {
      text: firstChunk?.text ?? '',
      children,
      key,
      side,
      collapsed,
    };
    source.notes.forEach(note => attachNote(node, note));
    source.omissions.forEach(kind => omissions.push(kind));
    for (const link of new Set(source.links)) {
      if (!WEB_ADDRESS_PATTERN.test(link)) {
        omissions.push('fileLink');
      } else if (!source.text.includes(link.replace(/^mailto:/, ''))) {
        node.children.push(...createTextNodes(link));
      }
    }
    if (key !== undefined) {
      nodesByKey.set(key, node);
    }
    node.children = node.children.concat(source.children.map(convertNode));
    node.collapsed &&= source.children.length > 0;
    return node;
  };

  const nodes = sourceNodes.map(convertNode);
  const relations = nodes[0]
    ? convertRelations(sourceRelations, nodesByKey, nodes[0])
    : [];
  const omittedRelations = new Array<OmissionKind>(
    sourceRelations.length - relations.length,
  ).fill('relation');
  return {
    title,
    nodes,
    relations,
    omissions: omissions.concat(omittedRelations),
  };
}
