import { parseOrdinals, type Ordinal } from './parseOrdinals';

export type ListMarker = {
  /** The number of characters to remove from the start of the line. */
  length: number;
  /** Equal for the markers of one list. */
  style: string;
  /** The preceding number or letter is on an earlier line. */
  hasPredecessor?: boolean;
  /** The values of a number or letter, outermost first. Absent for a bullet. */
  values?: number[];
};

/** Word writes its bullets as U+F0xx, or as `·`, `o` and `§` before a wide gap. */
const BULLET_PATTERNS: [style: string, pattern: RegExp][] = [
  ['◦', /^(?:◦|o(?=\t|\s\s))\s*/],
  ['▪', /^(?:[▪▫\uF0A7]\uFE0F?|§(?=\t|\s\s))\s*/],
  ['-', /^(?:[-*+–—·－＊](?=\s|$)|[-－](?=[ぁ-鿿])|[•‣⁃➢\uF020-\uF0FF])\s*/],
  // ○○, ○月○日 and ○× are words.
  ['○', /^[○◯〇](?!.?[○◯〇]|×|$)\s*/],
  ['●', /^●(?!.?●|$)\s*/],
  ['・', /^[・･](?![・･])\s*/],
  ...[...'■□◆◇◎▼'].map((symbol): [string, RegExp] => [
    symbol,
    new RegExp(`^${symbol}(?!${symbol}|$)\\s*`),
  ]),
];

function findBullet(content: string): ListMarker | undefined {
  for (const [style, pattern] of BULLET_PATTERNS) {
    const match = pattern.exec(content);
    if (match) {
      return { style, length: match[0].length };
    }
  }
  return undefined;
}

function getOrdinalKey({ style, values }: Ordinal, step = 0): string {
  return [style, ...values.slice(0, -1), (values.at(-1) ?? 0) + step].join();
}

/**
 * Returns the list marker of each line of `contents`, which has no indentation.
 * A prefix that can be text, as in `1914. War`, `1.5 litres` or `A. Lincoln`,
 * is a marker only as part of a sequence.
 */
export function findListMarkers(
  contents: string[],
): (ListMarker | undefined)[] {
  const ordinalsByLine = contents.map(parseOrdinals);
  const candidateKeys = new Set(
    ordinalsByLine.flat().map(ordinal => getOrdinalKey(ordinal)),
  );
  const hasSubsections = contents
    .find(content => /^(?:1\.1|2)\s/.test(content))
    ?.startsWith('1.1');
  const acceptedKeys = new Set<string>();
  const acceptedValues = new Set<string>();

  const hasPredecessor = (ordinal: Ordinal) =>
    acceptedKeys.has(getOrdinalKey(ordinal, -1));

  const canStartList = (ordinal: Ordinal) => {
    const { style, values, separator } = ordinal;
    const value = values.at(-1) ?? 0;
    const isDelimited = /[.)、①]$/.test(style);
    const hasSuccessor = candidateKeys.has(getOrdinalKey(ordinal, 1));
    if (/^1[.)]$/.test(style) || (isDelimited && separator.includes('\t'))) {
      return Math.max(...values) < 1000;
    }
    if (value !== 1) {
      return false;
    }
    if (values.length > 1) {
      return (
        acceptedValues.has(values.slice(0, -1).join()) ||
        (isDelimited && hasSuccessor)
      );
    }
    return isDelimited
      ? hasSuccessor || (acceptedKeys.size > 0 && !/^[AI]\.$/.test(style))
      : (hasSuccessor && separator === '\u3000') ||
          (hasSubsections && style === '1');
  };

  return contents.map((content, index) => {
    const ordinals = ordinalsByLine[index] ?? [];
    const ordinal =
      ordinals.find(hasPredecessor) ?? ordinals.filter(canStartList).at(-1);
    if (!ordinal) {
      return findBullet(content);
    }
    acceptedKeys.add(getOrdinalKey(ordinal));
    acceptedValues.add(ordinal.values.join());
    return { ...ordinal, hasPredecessor: hasPredecessor(ordinal) };
  });
}
