import { useEffect, useState } from 'react';

import { selectMapSummary } from '@entities/map/model/librarySlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { loadVersionList } from './loadVersionList';
import type { VersionList } from './types';

type LoadResult = VersionList | 'loading' | 'empty' | 'failed';

/** Reads the versions of the open map, and again when another tab or device changes it. */
export function useVersionList() {
  const dispatch = useAppDispatch();
  const mapId = useAppSelector(state => state.openMap.mapId ?? '');
  const revision = useAppSelector(
    state => selectMapSummary(state, mapId)?.revision,
  );
  const [result, setResult] = useState<LoadResult>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    // The map's lock resolves the reads in order.
    dispatch(loadVersionList(mapId)).then(
      list => setResult(list ?? 'empty'),
      () => setResult('failed'),
    );
  }, [dispatch, mapId, revision, retryCount]);

  return { result, retryLoad: () => setRetryCount(retryCount + 1) };
}
