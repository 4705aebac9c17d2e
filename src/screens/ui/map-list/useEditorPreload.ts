import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getTree } from '@entities/map/lib/buildTree';
import { createDocument } from '@entities/map/model/commands/createDocument';
import { selectLibraryStatus } from '@entities/map/model/librarySlice';
import { preloadRenderer } from '@entities/scene/api/preloadRenderer';
import { createExampleContent } from '@features/manage-map/lib/createExampleContent';
import { createId } from '@shared/lib/createId';
import { getDefaultMapFont } from '@shared/lib/i18n/getDefaultMapFont';
import { useAppSelector, useDependencies } from '@shared/lib/store/hooks';

import { loadEditorWorkspace } from '../editor/loadEditorWorkspace';

/** Lets the list and its cached thumbnails paint first. */
const PRELOAD_DELAY_MS = 300;

/** Prepares the editor once, while the list is on screen. */
export function useEditorPreload(): void {
  const { t } = useTranslation('library');
  const { fontStore } = useDependencies();
  const isLoading = useAppSelector(selectLibraryStatus) === 'loading';
  const hasStarted = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasStarted.current || isLoading) {
        return undefined;
      }
      const controller = new AbortController();
      const preloadEditor = () => {
        hasStarted.current = true;
        const sampleDocument = createDocument(
          { time: 0, deviceId: createId(), createId },
          {
            ...createExampleContent(t, { hasPointer: true, isWide: true }),
            style: { font: getDefaultMapFont() },
          },
        );
        // The editor reports a failure when it needs these modules.
        void Promise.allSettled([
          loadEditorWorkspace(),
          preloadRenderer(
            getTree(sampleDocument),
            fontStore,
            controller.signal,
          ),
        ]);
      };
      const timeoutId = setTimeout(preloadEditor, PRELOAD_DELAY_MS);
      return () => {
        clearTimeout(timeoutId);
        controller.abort();
      };
    }, [fontStore, isLoading, t]),
  );
}
