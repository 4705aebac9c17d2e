import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { MapSummary } from '@entities/map/api/types';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { refreshThumbnail } from './refreshThumbnail';

export function useThumbnailUri(summary: MapSummary): string | null {
  const dispatch = useAppDispatch();
  const [uri, setUri] = useState<string | null>(null);
  const { id, revision } = summary;
  const isReadable = !summary.isLoading && !summary.isUnreadable;

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      if (isReadable) {
        void dispatch(
          refreshThumbnail({ id, revision }, controller.signal, setUri),
        );
      }
      return () => controller.abort();
    }, [dispatch, id, isReadable, revision]),
  );

  return uri;
}
