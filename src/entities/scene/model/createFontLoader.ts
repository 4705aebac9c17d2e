import type { FontId } from '@shared/lib/fonts/typefaces';

import type { FontState, LoadedFont } from '../lib/text/types';

/** How long text stays blank for its font, as in CSS `font-display`. */
const BLOCK_PERIOD_MS = 1_000;

/** Loads each font once, and calls `onChange` when the state of one changes. */
export function createFontLoader(
  loadFont: (fontId: FontId) => Promise<LoadedFont>,
  onChange: () => void,
) {
  /** In the order of the first requests, which is the order of preference. */
  const fontStates = new Map<FontId, FontState>();
  const pendingLoads = new Set<Promise<void>>();
  let isRetrying = false;

  const setFontState = (fontId: FontId, state: FontState) => {
    fontStates.set(fontId, state);
    onChange();
  };
  const trackLoad = (load: Promise<void>) => {
    const trackedLoad = load.finally(() => pendingLoads.delete(trackedLoad));
    pendingLoads.add(trackedLoad);
  };
  const attemptLoad = (fontId: FontId) =>
    loadFont(fontId).catch(() => 'failed' as const);
  const listFailedFonts = () =>
    [...fontStates.keys()].filter(id => fontStates.get(id) === 'failed');

  const startLoad = async (fontId: FontId) => {
    fontStates.set(fontId, 'loading');
    const timeoutId = setTimeout(
      () => setFontState(fontId, 'delayed'),
      BLOCK_PERIOD_MS,
    );
    const state = await attemptLoad(fontId);
    clearTimeout(timeoutId);
    setFontState(fontId, state);
  };

  /**
   * A font stays failed during its retry, so its substitute does not flicker.
   * After one success the others load on demand, since most were its substitutes.
   */
  const retryUntilSuccess = async () => {
    isRetrying = true;
    for (const fontId of listFailedFonts()) {
      const state = await attemptLoad(fontId);
      if (state !== 'failed') {
        listFailedFonts()
          .filter(id => id !== fontId)
          .forEach(id => fontStates.delete(id));
        setFontState(fontId, state);
        break;
      }
    }
    isRetrying = false;
  };

  return {
    getFontState: (fontId: FontId) => fontStates.get(fontId),
    requestFont: (fontId: FontId): FontState => {
      if (!fontStates.has(fontId)) {
        trackLoad(startLoad(fontId));
      }
      return fontStates.get(fontId) ?? 'loading';
    },
    hasFailedFonts: () => listFailedFonts().length > 0,
    retryFailedFonts: () => {
      if (!isRetrying && listFailedFonts().length > 0) {
        trackLoad(retryUntilSuccess());
      }
    },
    computeWithFonts: async <Result>(compute: () => Result) => {
      for (;;) {
        const result = compute();
        if (pendingLoads.size === 0) {
          return result;
        }
        await Promise.all(pendingLoads);
      }
    },
  };
}
