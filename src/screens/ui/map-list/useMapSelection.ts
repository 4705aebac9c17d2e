import { useCallback, useState } from 'react';

import type { MapSummary } from '@entities/map/api/types';

export type MapSelection = ReturnType<typeof useMapSelection>;

/** Only maps in `visibleSummaries` count, so a command never reaches a hidden map. */
export function useMapSelection(visibleSummaries: readonly MapSummary[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  if (ids && visibleSummaries.length === 0) {
    setIds(null);
  }
  const summaries = ids ? visibleSummaries.filter(({ id }) => ids.has(id)) : [];
  const isAllSelected = summaries.length === visibleSummaries.length;

  const toggleMap = useCallback(
    (mapId: string) =>
      setIds(previousIds => {
        const nextIds = new Set(previousIds);
        return nextIds.delete(mapId) ? nextIds : nextIds.add(mapId);
      }),
    [],
  );

  return {
    /** `null` unless maps are being selected. */
    ids,
    summaries,
    isAllSelected,
    toggleMap,
    toggleAll: () =>
      setIds(
        new Set(isAllSelected ? [] : visibleSummaries.map(({ id }) => id)),
      ),
    toggleSelecting: () => setIds(ids ? null : new Set()),
    endSelection: () => setIds(null),
  };
}
