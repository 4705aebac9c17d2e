import { VitePWA } from 'vite-plugin-pwa';

import { FONT_CACHE_NAME } from '../src/shared/config/fontCacheName';
import { lightTheme } from '../src/shared/config/theme/themes';

/** A larger font is cached when a map first uses it. */
const MAX_PRECACHED_FONT_BYTES = 1_000_000;

export function createPwaPlugin() {
  return VitePWA({
    // src/jobs/enableOfflineUse.web.ts registers the worker. Without
    // `skipWaiting`, an update activates only after the last tab has closed.
    injectRegister: false,
    includeManifestIcons: false,
    manifest: {
      name: 'Inksprig',
      short_name: 'Inksprig',
      description: 'The mind map notebook',
      categories: ['productivity', 'education'],
      background_color: lightTheme.background,
      theme_color: lightTheme.background,
      icons: [
        { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
        {
          src: 'icon-maskable-512.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
    },
    workbox: {
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      globPatterns: ['**/*.{html,js,css,wasm,svg,png,ttf}'],
      // Routes are query strings of index.html, so no fallback route is needed.
      ignoreURLParametersMatching: [/./],
      navigateFallback: null,
      maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
      manifestTransforms: [
        entries => ({
          manifest: entries.filter(
            ({ url, size }) =>
              !url.endsWith('.ttf') || size <= MAX_PRECACHED_FONT_BYTES,
          ),
        }),
      ],
      runtimeCaching: [
        {
          urlPattern: /\.ttf$/,
          handler: 'CacheFirst',
          options: {
            cacheName: FONT_CACHE_NAME,
            matchOptions: { ignoreVary: true },
          },
        },
      ],
    },
  });
}
