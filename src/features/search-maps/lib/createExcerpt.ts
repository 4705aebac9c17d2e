import { foldText } from './foldText';

/** A code point and the marks that `foldText` removes or composes with it. */
const CLUSTER_PATTERN =
  /[\s\S](?:[\u0300-\u036F]|[\u1160-\u11FF]|[\u3099-\u309A]|[\uFF9E-\uFF9F]|\uFE0F)*/gu;
const MAX_LEADING_CLUSTER_COUNT = 20;

export type ExcerptSegment = { text: string; isMatch: boolean };

/** Splits `text` at the occurrences of `terms`, and starts near the first. */
export function createExcerpt(text: string, terms: string[]): ExcerptSegment[] {
  const clusters = text.replace(/\s+/g, ' ').match(CLUSTER_PATTERN) ?? [];
  const foldedClusters = clusters.map(foldText);
  const foldedText = foldedClusters.join('');
  const clusterIndexByOffset = foldedClusters.flatMap((cluster, index) =>
    new Array<number>(cluster.length).fill(index),
  );

  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      clusterIndexByOffset
        .slice(offset, offset + term.length)
        .forEach(index => matchedIndexes.add(index));
      offset = foldedText.indexOf(term, offset + term.length);
    }
  }

  const firstIndex = clusters.findIndex((_, index) =>
    matchedIndexes.has(index),
  );
  const startIndex = Math.max(0, firstIndex - MAX_LEADING_CLUSTER_COUNT);
  const segments = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  clusters.slice(startIndex).forEach((cluster, index) => {
    const isMatch = matchedIndexes.has(startIndex + index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += cluster;
    } else {
      segments.push({ text: cluster, isMatch });
    }
  });
  return segments;
}
