import type { MapSummary } from '@entities/map/api/types';

import type { SearchIndex } from './useSearchIndex';
import { foldText, matchesTerms } from '../lib/foldText';
import { findMatches, type SearchEntry } from '../lib/searchEntries';

export type MapSearchResult = {
  summary: MapSummary;
  isTitleMatch: boolean;
  matches: SearchEntry[];
};

/** Returns title matches first, and otherwise keeps the order of `summaries`. */
export function searchMaps(
  summaries: readonly MapSummary[],
  index: SearchIndex,
  terms: string[],
): MapSearchResult[] {
  return summaries
    .map(summary => ({
      summary,
      isTitleMatch: matchesTerms(foldText(summary.title), terms),
      matches: findMatches(index.get(summary.id)?.entries ?? [], terms),
    }))
    .filter(({ isTitleMatch, matches }) => isTitleMatch || matches.length > 0)
    .sort(
      (first, second) =>
        Number(second.isTitleMatch) - Number(first.isTitleMatch),
    );
}
