import { useEffect } from 'react';

import {
  MIN_STAGED_MAP_COUNT,
  writeLaunchMapIds,
} from '@entities/map/api/launchMapIds';
import { useServices } from '@shared/lib/store/hooks';

import type { useListContent } from './useListContent';

/** Fills the largest window. */
const FIRST_CARD_COUNT = 24;

/** Records the first cards, and one map of each notebook, for the next launch to read first. */
export function useLaunchMapIds({
  visibleSummaries,
  notebooks,
  openNotebook,
}: ReturnType<typeof useListContent>): void {
  const { storage } = useServices();
  const joinedIds =
    !openNotebook &&
    visibleSummaries.length >= MIN_STAGED_MAP_COUNT &&
    [
      ...visibleSummaries.slice(0, FIRST_CARD_COUNT),
      ...notebooks.flatMap(
        ({ name }) =>
          visibleSummaries.find(({ map }) => map?.notebookName === name) ?? [],
      ),
    ]
      .map(({ id }) => id)
      .join();

  useEffect(() => {
    if (joinedIds) {
      writeLaunchMapIds(storage, joinedIds.split(','));
    }
  }, [joinedIds, storage]);
}
