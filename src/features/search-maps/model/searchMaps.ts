import type { MapSummary } from '@entities/map/api/types';

import { foldText, matchesTerms } from '../lib/foldText';
import type { SearchEntry } from '../lib/searchEntries';
import type { SearchIndex } from './useSearchIndex';

export type MapSearchResult = {
  summary: MapSummary;
  isTitleMatch: boolean;
  /** All texts of the map; `undefined` until it is indexed. */
  entries?: SearchEntry[];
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
      entries: index.get(summary.id)?.entries,
    }))
    .filter(
      ({ isTitleMatch, entries }) =>
        isTitleMatch ||
        entries?.some(entry => matchesTerms(entry.foldedText, terms)),
    )
    .sort(
      (first, second) =>
        Number(second.isTitleMatch) - Number(first.isTitleMatch),
    );
}
