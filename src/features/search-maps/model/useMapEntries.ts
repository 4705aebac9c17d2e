import { useEffect, useReducer } from 'react';

import type { MapDocument } from '@abstract/records/types';
import type { MapSummary } from '@entities/map/api/types';
import { buildTree } from '@entities/map/lib/buildTree';
import { useDependencies } from '@shared/lib/store/hooks';

import { listSearchEntries, type SearchEntry } from '../lib/searchEntries';

/** Every change to a map replaces its summary. */
const entriesBySummary = new WeakMap<MapSummary, SearchEntry[]>();

/** Omits the root's label while it equals the title, which a result already shows. */
export function listMapEntries(document: MapDocument): SearchEntry[] {
  const tree = buildTree(document);
  return listSearchEntries(tree).filter(
    ({ element: { id, field }, text }) =>
      id !== tree.root.id || field !== undefined || text !== tree.map.title,
  );
}

/** Reads the single texts of a map only once its result is on screen. Empty until then. */
export function useMapEntries(summary: MapSummary): SearchEntry[] {
  const { mapRepository } = useDependencies();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const entries = entriesBySummary.get(summary);

  useEffect(() => {
    if (!entries) {
      void mapRepository.scanDocuments([summary.id], document => {
        entriesBySummary.set(summary, listMapEntries(document));
        requestRender();
      });
    }
  }, [entries, mapRepository, summary]);

  return entries ?? [];
}
