import { VitePWA } from 'vite-plugin-pwa';

import { FONT_CACHE_NAME } from '../src/shared/config/fontCacheName';
import { lightTheme } from '../src/shared/config/theme/themes';

/** Any other font is cached when a map first uses it. */
const PRECACHED_FONTS = [
  'Feather',
  'PatrickHand',
  'Caveat',
  'Kalam',
  'PlaypenSans',
  'Twemoji',
  'NotoSansArabic',
  'NotoSansDevanagari',
  'NotoSansHebrew',
  'NotoSansThai',
];

export function createPwaPlugin() {
  return VitePWA({
    // src/jobs/enableOfflineUse.web.ts registers the worker. An update waits
    // until the user applies it or the last tab closes.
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
      globPatterns: [
        '**/*.{html,js,css,wasm,svg,png}',
        `**/{${PRECACHED_FONTS.join()}}*.ttf`,
      ],
      // Routes are query strings of index.html, so no fallback route is needed.
      ignoreURLParametersMatching: [/./],
      navigateFallback: null,
      maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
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
