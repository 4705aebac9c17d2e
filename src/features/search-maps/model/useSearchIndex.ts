import { useEffect, useRef, useState } from 'react';

import type { MapSummary } from '@entities/map/api/types';
import { buildTree } from '@entities/map/lib/buildTree';
import { readDocument } from '@entities/map/model/libraryThunks';
import { useAppDispatch } from '@shared/lib/store/hooks';
import type { AppThunk } from '@shared/lib/store/types';

import { listSearchEntries, type SearchEntry } from '../lib/searchEntries';

/** Doubles with each batch, so the first results appear early. */
const INITIAL_BATCH_SIZE = 2;
const MAX_BATCH_SIZE = 32;

type IndexedMap = { revision: MapSummary['revision']; entries: SearchEntry[] };
export type SearchIndex = ReadonlyMap<string, IndexedMap>;

function indexMap({
  id,
  revision,
}: MapSummary): AppThunk<Promise<[string, IndexedMap]>> {
  return async dispatch => {
    const document = await dispatch(readDocument(id));
    const entries = document ? listSearchEntries(buildTree(document)) : [];
    return [id, { revision, entries }];
  };
}

/**
 * While `isEnabled`, reads the texts of every changed map in `summaries`, in
 * order. The returned index grows after each batch.
 */
export function useSearchIndex(
  summaries: readonly MapSummary[],
  isEnabled: boolean,
): SearchIndex {
  const dispatch = useAppDispatch();
  const [index, setIndex] = useState<SearchIndex>(new Map());
  const latestIndex = useRef(index);

  useEffect(() => {
    let isCancelled = !isEnabled;
    const staleSummaries = summaries.filter(
      ({ id, revision }) => latestIndex.current.get(id)?.revision !== revision,
    );
    const updateIndex = async () => {
      let batchSize = INITIAL_BATCH_SIZE;
      while (staleSummaries.length > 0 && !isCancelled) {
        const batch = await Promise.all(
          staleSummaries
            .splice(0, batchSize)
            .map(summary => dispatch(indexMap(summary))),
        );
        batchSize = Math.min(2 * batchSize, MAX_BATCH_SIZE);
        if (!isCancelled) {
          latestIndex.current = new Map([...latestIndex.current, ...batch]);
          setIndex(latestIndex.current);
        }
      }
    };
    void updateIndex();
    return () => {
      isCancelled = true;
    };
  }, [dispatch, isEnabled, summaries]);

  return index;
}
