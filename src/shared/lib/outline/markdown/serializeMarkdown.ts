import { getLinkUrl } from '@abstract/records/links';
import type { MapTree, TreeNode } from '@abstract/records/tree';
import type { NodeRecord } from '@abstract/records/types';

import { formatTaskPrefix } from '../text/listItems';
import { encodeCharacter, escapeMarkdown } from './escapeMarkdown';
import { NOTE_MARKER, RELATION_MARKER } from './quoteMarkers';

/** From the innermost. */
const STYLE_DELIMITERS = [
  ['box', '<kbd>', '</kbd>'],
  ['bold', '**', '**'],
  ['strikethrough', '~~', '~~'],
] as const;

function serializeLabel(record: NodeRecord): string {
  const { textStyles = [] } = record;
  const url = getLinkUrl(record);
  let label = escapeMarkdown(
    record.text || (url ?? ''),
    !!url || textStyles.length > 0,
  );
  if (url) {
    const destination = url.replace(/[\\<>()]|&(?=#?\w+;)/g, '\\$&');
    label = `[${label.replace(/]/g, encodeCharacter)}](${destination})`;
  }
  return STYLE_DELIMITERS.filter(
    ([style]) => label && textStyles.includes(style),
  ).reduce((content, [, start, end]) => start + content + end, label);
}

/** Two trailing spaces are a hard line break. */
function listDetailsParagraphs({ details }: NodeRecord): string[] {
  return (details?.split(/(?<=[^\n])\n\n(?=[^\n])/) ?? []).map(paragraph =>
    paragraph
      .split(/(?<=[^\n])\n(?=[^\n])/)
      .map(line =>
        escapeMarkdown(line, true).replace(/^[=|:→📌]/u, encodeCharacter),
      )
      .join('  \n'),
  );
}

/** Names each target by its label, and by its number among equal labels. */
function groupRelationParagraphs({ nodes, relations }: MapTree) {
  const targetIds = new Set(relations.map(({ toNodeId }) => toNodeId));
  const countsByText = new Map<string, number>();
  const namesByNodeId = new Map<string, string>();
  for (const { id, record } of relations.length > 0 ? nodes : []) {
    const count = (countsByText.get(record.text) ?? 0) + 1;
    countsByText.set(record.text, count);
    if (targetIds.has(id)) {
      const name = escapeMarkdown(record.text, true).replace(
        /:/g,
        encodeCharacter,
      );
      namesByNodeId.set(id, count > 1 || !name ? `${name} [${count}]` : name);
    }
  }
  const paragraphsByNodeId = new Map<string, string[]>();
  for (const { fromNodeId, toNodeId, label } of relations) {
    const name = namesByNodeId.get(toNodeId);
    if (name) {
      paragraphsByNodeId.set(fromNodeId, [
        ...(paragraphsByNodeId.get(fromNodeId) ?? []),
        RELATION_MARKER +
          name +
          (label ? `: ${escapeMarkdown(label, true)}` : ''),
      ]);
    }
  }
  return paragraphsByNodeId;
}

function listNoteParagraphs({ decorations }: TreeNode): string[] {
  return decorations.flatMap(record =>
    record.kind === 'note' && record.text
      ? NOTE_MARKER + escapeMarkdown(record.text)
      : [],
  );
}

/**
 * Writes the root as a heading and every other node, folded or not, as a list
 * item. Its details, sticky notes and relations follow in a block quote.
 */
export function serializeMarkdown(tree: MapTree): string {
  const relationParagraphs = groupRelationParagraphs(tree);
  const numbersByNodeId = new Map<string, string>();
  const blocks = tree.nodes.map(node => {
    const { id, depth, record, children } = node;
    // On import, the number of an only child would be part of its text.
    if (record.hasNumberedChildren && children.length > 1) {
      children.forEach((child, index) =>
        numbersByNodeId.set(child.id, `${index + 1}. `),
      );
    }
    const marker = depth === 0 ? '#' : `${'  '.repeat(depth - 1)}-`;
    const line =
      `${marker} ${formatTaskPrefix(record)}${numbersByNodeId.get(id) ?? ''}${serializeLabel(record)}`.trimEnd();
    const quoteLines = [
      ...listDetailsParagraphs(record),
      ...listNoteParagraphs(node),
      ...(relationParagraphs.get(id) ?? []),
    ]
      .flatMap(paragraph => ['', ...paragraph.split('\n')])
      .slice(1)
      .map(text => `\n${'  '.repeat(depth)}>${text && ` ${text}`}`);
    const quote = quoteLines.join('');
    return depth === 0 ? `${line}\n${quote && `${quote}\n`}` : line + quote;
  });
  return `${blocks.join('\n').trimEnd()}\n`;
}
