import type { SourceNode } from '../types';
import type { ListMarker } from './findListMarkers';

/** `prefix` is the marker as written, with the white space after it. */
export type ListNumber = {
  value: number;
  prefix: string;
  followsBullet?: boolean;
};

const TASK_PATTERN = /^\[([ xX])\](?:[ \t]+(?=\S)|(?=\n>)|$)/;
/** The start of `2 eggs` or `1.1 litres`. */
const QUANTITY_PATTERN = /\d $/;

export function readListNumber(
  content: string,
  marker: ListMarker | undefined,
): ListNumber | undefined {
  const value = marker?.values?.at(-1);
  return value === undefined
    ? undefined
    : { value, prefix: content.slice(0, marker?.length) };
}

export function formatTaskPrefix({
  taskState,
}: Pick<SourceNode, 'taskState'>): string {
  return taskState ? { open: '[ ] ', done: '[x] ' }[taskState] : '';
}

/** Separates a leading `[ ] ` or `[x] ` from `content`. */
export function splitTaskPrefix(
  content: string,
): Pick<SourceNode, 'text' | 'taskState'> {
  const match = TASK_PATTERN.exec(content);
  return match
    ? {
        text: content.slice(match[0].length),
        taskState: match[1] === ' ' ? 'open' : 'done',
      }
    : { text: content };
}

/**
 * Sets `hasNumberedChildren` where the numbers only count the children. Any
 * other number carries meaning, as in `12. März`, and returns to the text.
 */
export function resolveListNumbers(
  parent: SourceNode,
  numbersByNode: Map<SourceNode, ListNumber | undefined>,
  isParentNumbered = false,
): void {
  const numbers = parent.children.map(child => numbersByNode.get(child));
  const firstPrefix = numbers[0]?.prefix ?? '';
  const canBeText =
    QUANTITY_PATTERN.test(firstPrefix) ||
    // A pasted list has no parent that could number it.
    (numbers[0]?.followsBullet && !parent.text) ||
    (firstPrefix === '1. ' &&
      numbers.length === 1 &&
      !parent.children[0]?.children.some(node => numbersByNode.get(node)));
  const isNumbered =
    numbers.length > 0 &&
    (isParentNumbered || !canBeText) &&
    (numbers.every((number, index) => number?.value === index + 1) ||
      // Markdown allows `1.` on every item.
      numbers.every(number => number?.value === 1 && !number.followsBullet));
  parent.hasNumberedChildren ||= isNumbered;
  parent.children.forEach((child, index) => {
    const prefix = isNumbered ? undefined : numbers[index]?.prefix;
    if (prefix) {
      child.text = (prefix.replace(/\s+$/, ' ') + child.text).trimEnd();
    }
    resolveListNumbers(child, numbersByNode, isNumbered);
  });
}
