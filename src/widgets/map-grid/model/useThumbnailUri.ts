import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { MapSummary } from '@entities/map/api/types';
import { selectIsOnline } from '@entities/map/model/librarySlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { refreshThumbnail } from './refreshThumbnail';

export function useThumbnailUri(summary: MapSummary): string | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [uri, setUri] = useState<string | null>(null);
  const lastUriRef = useRef(uri);
  const { id, revision } = summary;
  const isReadable = !summary.isLoading && !summary.isUnreadable;

  // `isOnline` retries a render that failed to download a font or the renderer.
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      // React retains each redundant update until the component renders again.
      const updateUri = (nextUri: string) => {
        if (nextUri !== lastUriRef.current) {
          lastUriRef.current = nextUri;
          setUri(nextUri);
        }
      };
      if (isReadable) {
        void dispatch(
          refreshThumbnail({ id, revision }, controller.signal, updateUri),
        );
      }
      return () => controller.abort();
      // eslint-disable-next-line react-hooks/exhaustive-deps
    }, [dispatch, id, isOnline, isReadable, revision]),
  );

  return uri;
}
