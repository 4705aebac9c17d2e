/** The Cache Storage entry that the service worker serves font files from. */
export const FONT_CACHE_NAME = 'inksprig-fonts';
