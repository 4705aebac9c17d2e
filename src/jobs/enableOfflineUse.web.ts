import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { FONT_CACHE_NAME } from '@shared/config/fontCacheName';
import { FONT_SOURCES } from '@shared/lib/fonts/fontSources.web';
import type { AppDependencies, AppStore } from '@shared/lib/store/types';
import { watchSelector } from '@shared/lib/store/watchSelector';

import { waitForRenderer } from './waitForRenderer.web';

async function cacheFontFile(url: string): Promise<void> {
  if (!(await caches.match(url, { ignoreVary: true }))) {
    const cache = await caches.open(FONT_CACHE_NAME);
    await cache.add(url);
  }
}

/**
 * Caches the fonts that the service worker does not see requested: those
 * fetched before it controlled the page, and those of maps not yet drawn.
 */
function cacheUsedFonts(store: AppStore): void {
  const fontUrls = new Set<string>();
  const cacheFontFiles = (urls: string[]) =>
    void Promise.allSettled(urls.map(cacheFontFile));
  const addFontUrl = (url: string) => {
    if (url.endsWith('.ttf') && !fontUrls.has(url)) {
      fontUrls.add(url);
      cacheFontFiles([url]);
    }
  };

  watchSelector(store, selectMapSummaries, summaries =>
    summaries.forEach(
      ({ map }) => map && addFontUrl(String(FONT_SOURCES[map.font])),
    ),
  );
  new PerformanceObserver(entryList =>
    entryList.getEntries().forEach(entry => addFontUrl(entry.name)),
  ).observe({ type: 'resource', buffered: true });
  // Retries the downloads that failed while offline.
  window.addEventListener('online', () => cacheFontFiles([...fontUrls]));
}

/** Never rejects: without a service worker the app still works online. */
export async function enableOfflineUse(
  store: AppStore,
  { fontStore }: AppDependencies,
): Promise<void> {
  try {
    if (!navigator.serviceWorker.controller) {
      // The precache would take most of a slow connection from the first map.
      await waitForRenderer(store, fontStore);
    }
    await navigator.serviceWorker.register('./sw.js');
    await navigator.serviceWorker.ready;
    cacheUsedFonts(store);
  } catch (error) {
    console.warn('Service worker registration failed', error);
  }
}
