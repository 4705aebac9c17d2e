import type { MapSummary } from '@entities/map/api/types';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';

import { TEXT_SEPARATOR } from '../lib/foldDocumentText';
import { foldText, matchesTerms } from '../lib/foldText';
import { findMatches, type SearchEntry } from '../lib/searchEntries';
import type { SearchIndex } from './useSearchIndex';

/** Reads only the texts of `foldedText` that contain the first term. */
function hasTextWithAllTerms(foldedText: string, terms: string[]): boolean {
  const [firstTerm = ''] = terms;
  for (let offset = foldedText.indexOf(firstTerm); offset !== -1;) {
    const start = foldedText.lastIndexOf(TEXT_SEPARATOR, offset) + 1;
    const end = foldedText.indexOf(TEXT_SEPARATOR, offset) + 1 || Infinity;
    if (matchesTerms(foldedText.slice(start, end), terms)) {
      return true;
    }
    offset = end < foldedText.length ? foldedText.indexOf(firstTerm, end) : -1;
  }
  return false;
}

/**
 * Lists the maps that have each term somewhere: first those with all terms in
 * the title, then in one text, then in different parts of the map.
 */
export function searchMaps(
  summaries: readonly MapSummary[],
  index: SearchIndex,
  terms: string[],
): MapSummary[] {
  const titleMatches: MapSummary[] = [];
  const textMatches: MapSummary[] = [];
  const crossTextMatches: MapSummary[] = [];
  for (const summary of summaries) {
    const title = foldText(getDisplayTitle(summary));
    const text = index.get(summary.id)?.foldedText ?? '';
    if (matchesTerms(title, terms)) {
      titleMatches.push(summary);
    } else if (
      terms.every(term => title.includes(term) || text.includes(term))
    ) {
      (hasTextWithAllTerms(text, terms) ? textMatches : crossTextMatches).push(
        summary,
      );
    }
  }
  return [...titleMatches, ...textMatches, ...crossTextMatches];
}

/**
 * Lists the entries that have all terms. Without one, lists those that have a
 * term which `title` lacks, starting with the first entry of each such term.
 */
export function listResultEntries(
  entries: readonly SearchEntry[],
  title: string,
  terms: string[],
): SearchEntry[] {
  const matches = findMatches(entries, terms);
  if (matches.length > 0) {
    return matches;
  }
  const matchesByTerm = terms
    .filter(term => !foldText(title).includes(term))
    .map(term => findMatches(entries, [term]));
  return [
    ...new Set([
      ...matchesByTerm.flatMap(termMatches => termMatches.slice(0, 1)),
      ...matchesByTerm.flat(),
    ]),
  ];
}

/** Returns the words of `query` with which Find, which compares single texts, matches `entry`. */
export function narrowQuery(
  query: string,
  { foldedText }: SearchEntry,
): string {
  return query
    .split(/\s+/)
    .filter(word => word && foldedText.includes(foldText(word)))
    .join(' ');
}
