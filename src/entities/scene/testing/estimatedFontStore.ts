import { estimatedTextEngine } from '../lib/text/estimatedTextEngine';

/** A font store that needs neither Skia nor the font files. */
export const estimatedFontStore = {
  getTextEngine: () => estimatedTextEngine,
  isFontLoading: () => false,
  hasFailedFonts: () => false,
  subscribe: () => () => {},
  computeWithFonts: async compute => compute(),
};
