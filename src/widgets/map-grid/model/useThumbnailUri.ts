import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, useSyncExternalStore } from 'react';

import type { MapSummary } from '@entities/map/api/types';
import { selectIsOnline } from '@entities/map/model/librarySlice';
import type { ThumbnailKind } from '@entities/scene/lib/shapes/thumbnail/thumbnailFormats';
import {
  useAppDispatch,
  useAppSelector,
  useDependencies,
} from '@shared/lib/store/hooks';

import { refreshThumbnail } from './refreshThumbnail';

export function useThumbnailUri(
  summary: MapSummary,
  kind: ThumbnailKind,
): string | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { fontStore } = useDependencies();
  const hasFailedFonts = useSyncExternalStore(
    fontStore.subscribe,
    fontStore.hasFailedFonts,
  );
  const [uri, setUri] = useState<string | null>(null);
  const lastUriRef = useRef(uri);
  const { id, revision } = summary;
  const isReadable = !summary.isLoading && !summary.isUnreadable;

  // `isOnline` and `hasFailedFonts` repeat a render that lacked the renderer or a font.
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
          refreshThumbnail(
            { id, revision },
            kind,
            controller.signal,
            updateUri,
          ),
        );
      }
      return () => controller.abort();
      // eslint-disable-next-line react-hooks/exhaustive-deps
    }, [dispatch, hasFailedFonts, id, isOnline, isReadable, kind, revision]),
  );

  return uri;
}
