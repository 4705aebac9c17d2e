import { TEXT_STYLES } from '@abstract/records/constants';
import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import type { OutlineNode } from '@abstract/records/outline';

import { normalizeText } from '../../text/normalizeText';
import type { SourceNode } from '../types';
import { attachDetails, summarizeText } from './attachText';
import { convertLinks } from './convertLinks';

/** Returns a node with the label, details, link and styles of `source`. */
export function convertContent(
  source: SourceNode,
  sourceText: string,
): OutlineNode {
  const { linkUrl, otherLinks } = convertLinks(
    source.links,
    [sourceText, ...source.notes].join('\n'),
  );
  const text = normalizeText(sourceText || (linkUrl ?? ''));
  const label =
    source.isCodeBlock || text.length > MAX_NODE_TEXT_LENGTH
      ? summarizeText(text)
      : text;
  const styleFlags = {
    bold: source.isBold,
    box: source.isBoxed,
    strikethrough: source.isStruckThrough,
  };
  const textStyles = TEXT_STYLES.filter(style => styleFlags[style]);
  const node: OutlineNode = {
    text: label,
    children: [],
    taskState: source.taskState,
    linkUrl: linkUrl && linkUrl !== label ? normalizeText(linkUrl) : undefined,
    textStyles: textStyles.length > 0 ? textStyles : undefined,
    hasBoundary: source.hasBoundary || undefined,
    hasNumberedChildren:
      (source.hasNumberedChildren && source.children.length > 0) || undefined,
  };
  attachDetails(node, [
    label === text ? '' : text,
    // The indentation of a first line of code is kept.
    ...source.notes.map(note => note.replace(/^\s*\n/, '').trimEnd()),
    otherLinks.join('\n'),
  ]);
  return node;
}
