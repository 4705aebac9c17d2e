import { selectLibraryStatus } from '@entities/map/model/librarySlice';
import type { FontStore } from '@entities/scene/lib/text/types';
import { loadSurface } from '@entities/scene/ui/loadSurface';
import type { AppStore } from '@shared/lib/store/types';

/** Lets the first screen paint and request its typeface. */
const POLL_INTERVAL_MS = 500;

/** Resolves when Skia and the requested fonts have loaded or failed. */
export async function waitForRenderer(
  store: AppStore,
  fontStore: FontStore,
): Promise<void> {
  for (let isLibraryLoading = true; isLibraryLoading;) {
    isLibraryLoading = selectLibraryStatus(store.getState()) === 'loading';
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  await Promise.allSettled([loadSurface()]);
  await fontStore.computeWithFonts(() => null);
}
