import { useEffect } from 'react';

import { preloadRenderer } from '@entities/scene/api/renderMap';
import { getDefaultMapFont } from '@shared/lib/i18n/getDefaultMapFont';

import { loadEditorWorkspace } from '../editor/loadEditorWorkspace';

/** Lets the list and its cached thumbnails paint first. */
const PRELOAD_DELAY_MS = 300;

export function useEditorPreload(): void {
  useEffect(() => {
    // The editor reports a failure when it needs these modules.
    const preloadEditor = () =>
      void Promise.allSettled([
        loadEditorWorkspace(),
        preloadRenderer(getDefaultMapFont()),
      ]);
    const timeoutId = setTimeout(preloadEditor, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}
