import { convertSourceOutline } from '../convertSourceOutline';
import { createHierarchyBuilder, createSourceNode } from '../sourceNodes';
import type { ParsedOutline } from '../types';
import { isThematicBreak, measureIndent, splitLines } from './textLines';
import { BULLET_PATTERN } from './textPatterns';

/** Less than one column for any bullet rank, so that indentation takes precedence. */
const LEVEL_PER_BULLET_RANK = 0.01;

/**
 * Orders lines of equal indentation: a bullet nests under a plain line, and a
 * word processor marks deeper levels only by their bullets.
 */
function getBulletRank(bullet: string): number {
  if (/^[◦○o]/.test(bullet)) {
    return 2;
  }
  if (/^[▪\uF0A7]/.test(bullet)) {
    return 3;
  }
  return bullet.match(/\d+/g)?.length ?? Number(bullet !== '');
}

export function parseIndentedText(text: string): ParsedOutline {
  const { lines, title } = splitLines(text);
  const hierarchy = createHierarchyBuilder();
  for (const line of lines) {
    const content = line.trim();
    if (content && !isThematicBreak(content)) {
      const bullet = BULLET_PATTERN.exec(content)?.[0] ?? '';
      hierarchy.appendNode(
        createSourceNode(content.slice(bullet.length)),
        measureIndent(line) + getBulletRank(bullet) * LEVEL_PER_BULLET_RANK,
      );
    }
  }
  return convertSourceOutline({ title, nodes: hierarchy.nodes });
}
