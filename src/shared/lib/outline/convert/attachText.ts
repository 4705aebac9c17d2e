import { MAX_DETAILS_LENGTH } from '@abstract/records/limits';
import type { OutlineNode } from '@abstract/records/outline';

import { normalizeText } from '../../text/normalizeText';
import { splitText } from '../../text/truncateText';
import { assertSourceSize } from '../sourceNodes';

const MAX_SUMMARY_LENGTH = 80;

/** Returns a label for a text that is kept in details: the start of its first line. */
export function summarizeText(text: string): string {
  const content = text.trim();
  const [line = ''] = content.slice(0, 2 * MAX_SUMMARY_LENGTH).split('\n');
  const [summary = ''] = splitText(line, MAX_SUMMARY_LENGTH);
  return summary === content ? summary : `${summary.trimEnd()}…`;
}

/** Appends `paragraphs` to the details. What does not fit continues in new children. */
export function attachDetails(node: OutlineNode, paragraphs: string[]): void {
  const text = [node.details, ...paragraphs]
    .filter(paragraph => paragraph?.trim())
    .join('\n\n');
  if (!text) {
    return;
  }
  assertSourceSize({ nodeCount: Math.ceil(text.length / MAX_DETAILS_LENGTH) });
  const [firstChunk, ...chunks] = splitText(
    normalizeText(text),
    MAX_DETAILS_LENGTH,
  );
  node.details = firstChunk;
  node.children = node.children.concat(
    chunks.map(details => ({
      text: summarizeText(details),
      details,
      children: [],
    })),
  );
}
