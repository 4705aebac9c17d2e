import { useEffect, useState } from 'react';

import { selectLibraryStatus } from '@entities/map/model/librarySlice';
import { useAppSelector } from '@shared/lib/store/hooks';

import type * as ListTools from './listTools';

/** Lets the list paint first. */
const PRELOAD_DELAY_MS = 150;

/**
 * Returns the list's menus, dialogs and search, which load once the cards are
 * shown or when `isNeeded`. Only then does a failure reach the error boundary.
 */
export function useListTools(isNeeded: boolean): typeof ListTools | null {
  const [tools, setTools] = useState<typeof ListTools | null>(null);
  const isLoading = useAppSelector(selectLibraryStatus) === 'loading';

  useEffect(() => {
    if (tools || (isLoading && !isNeeded)) {
      return undefined;
    }
    const reportFailure = (error: unknown) =>
      isNeeded &&
      setTools(() => {
        throw error;
      });
    const timeoutId = setTimeout(
      () => void import('./listTools').then(setTools, reportFailure),
      isNeeded ? 0 : PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isLoading, isNeeded, tools]);

  // They act on the whole library.
  return isLoading ? null : tools;
}
