import { useEffect, useRef, useState } from 'react';

import type { MapSummary } from '@entities/map/api/types';
import { useDependencies } from '@shared/lib/store/hooks';

import { foldDocumentText } from '../lib/foldDocumentText';

/** Doubles with each batch, so the first results appear early. */
const INITIAL_BATCH_SIZE = 2;
const MAX_BATCH_SIZE = 64;
/** Storage reads one batch while another is decoded. */
const CONCURRENT_BATCH_COUNT = 2;
/** The results are updated when the number of indexed maps has grown by this factor. */
const REPORT_GROWTH_FACTOR = 4;

type IndexedMap = { revision: MapSummary['revision']; foldedText?: string };
export type SearchIndex = ReadonlyMap<string, IndexedMap>;

/**
 * While `isEnabled`, reads the text of every changed map in `summaries`, in
 * order. The returned index grows meanwhile.
 */
export function useSearchIndex(
  summaries: readonly MapSummary[],
  isEnabled: boolean,
): SearchIndex {
  const { mapRepository } = useDependencies();
  const [index, setIndex] = useState<SearchIndex>(new Map());
  const latestIndexRef = useRef(new Map<string, IndexedMap>());

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const latestIndex = latestIndexRef.current;
    const staleSummaries = summaries.filter(
      ({ id, revision }) => latestIndex.get(id)?.revision !== revision,
    );
    let isCancelled = false;
    let batchSize = INITIAL_BATCH_SIZE;
    let reportedCount = latestIndex.size;

    const reportIndex = () => {
      reportedCount = latestIndex.size;
      setIndex(new Map(latestIndex));
    };
    const indexBatches = async () => {
      while (staleSummaries.length > 0) {
        const batch = staleSummaries.splice(0, batchSize);
        batchSize = Math.min(2 * batchSize, MAX_BATCH_SIZE);
        const texts = new Map<string, string>();
        await mapRepository.scanDocuments(
          batch.map(({ id }) => id),
          document => texts.set(document.map.id, foldDocumentText(document)),
        );
        if (isCancelled) {
          return;
        }
        batch.forEach(({ id, revision }) =>
          latestIndex.set(id, { revision, foldedText: texts.get(id) }),
        );
        if (latestIndex.size >= REPORT_GROWTH_FACTOR * reportedCount) {
          reportIndex();
        }
      }
    };
    void Promise.all(
      Array.from({ length: CONCURRENT_BATCH_COUNT }, indexBatches),
    ).then(reportIndex);
    return () => {
      isCancelled = true;
    };
  }, [isEnabled, mapRepository, summaries]);

  return index;
}
