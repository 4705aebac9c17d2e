import type { MapSortOrder } from '@shared/config/mapSortOrders';
import { createTextComparator } from '@shared/lib/text/createTextComparator';

import type { MapSummary } from '../api/types';
import { getDisplayTitle } from './getDisplayTitle';

export function getSortTimestamp(summary: MapSummary, order: MapSortOrder) {
  return (order === 'created' && summary.map?.createdAt) || summary.updatedAt;
}

/**
 * Puts pinned maps first. A time that a wrong clock wrote counts as being as far
 * in the past as it is in the future, so it does not stay first.
 */
export function sortSummaries(
  summaries: readonly MapSummary[],
  order: MapSortOrder,
  currentTime: number,
): MapSummary[] {
  const sortByKey = <Key>(
    getKey: (summary: MapSummary) => Key,
    compareKeys: (first: Key, second: Key) => number,
  ) =>
    summaries
      .map(summary => ({
        summary,
        rank: summary.map?.isPinned ? 0 : 1,
        key: getKey(summary),
      }))
      .sort(
        (first, second) =>
          first.rank - second.rank || compareKeys(first.key, second.key),
      )
      .map(({ summary }) => summary);

  return order === 'title'
    ? sortByKey(getDisplayTitle, createTextComparator())
    : sortByKey(
        summary =>
          Math.abs(currentTime - Date.parse(getSortTimestamp(summary, order))),
        (first, second) => first - second,
      );
}
