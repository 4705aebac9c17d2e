import { MAP_FONTS } from '@abstract/records/constants';
import type { MapFont } from '@abstract/records/types';
import type { FontId } from '@shared/lib/fonts/typefaces';
import type { Services } from '@shared/services/types';

import { loadSkia } from '../lib/renderers/skia/loadSkia';
import { estimatedTextEngine } from '../lib/text/estimatedTextEngine';
import type { FontStore, LoadedFont, TextEngine } from '../lib/text/types';
import { createFontLoader } from './createFontLoader';

declare module '@shared/lib/store/types' {
  interface AppDependencies {
    fontStore: FontStore;
  }
}

const RETRY_INTERVAL_MS = 20_000;

async function importTextModules(fonts: Services['fonts']) {
  await loadSkia();
  const [{ registerFont }, { textShaper }, { createTextEngine }, systemFont] =
    await Promise.all([
      import('../lib/renderers/skia/skiaFonts'),
      import('../lib/renderers/skia/textShaper'),
      import('../lib/text/createTextEngine'),
      fonts.loadSystemFont(),
    ]);
  return { registerFont, textShaper, createTextEngine, systemFont };
}

export function createFontStore({
  fonts,
  network,
}: Pick<Services, 'fonts' | 'network'>): FontStore {
  const listeners = new Set<() => void>();
  const enginesByFont = new Map<MapFont, TextEngine>();
  let textModules: Awaited<ReturnType<typeof importTextModules>> | undefined;
  let lastUsedFont: MapFont = 'patrickHand';
  let revision = 0;
  let stopRetrying: (() => void) | undefined;

  const invalidateEngines = () => {
    revision++;
    enginesByFont.clear();
    listeners.forEach(listener => listener());
  };
  const loadFont = async (fontId: FontId): Promise<LoadedFont> => {
    const fileResults = Promise.allSettled([fonts.readFontFile(fontId)]);
    // Substitutes need the modules even when the file is unavailable.
    textModules = await importTextModules(fonts);
    if (getFontState(fontId) === 'delayed') {
      invalidateEngines();
    }
    const [fileResult] = await fileResults;
    if (fileResult.status === 'rejected') {
      throw fileResult.reason;
    }
    return textModules.registerFont(fontId, fileResult.value);
  };
  const { getFontState, requestFont, ...loader } = createFontLoader(
    loadFont,
    invalidateEngines,
  );

  const isFontLoaded = (font: MapFont) =>
    typeof getFontState(font) === 'object';
  const isFontLoading = (font: MapFont) =>
    requestFont(font) !== 'failed' && !isFontLoaded(font);

  /** Prefers loaded typefaces to those that the browser may have cached. */
  const selectTypeface = (font: MapFont): MapFont => {
    const candidates = [font, lastUsedFont, ...MAP_FONTS];
    requestFont(font);
    return (
      candidates.find(isFontLoaded) ?? candidates.find(isFontLoading) ?? font
    );
  };

  const getTextEngine = (requestedFont: MapFont): TextEngine => {
    const font = selectTypeface(requestedFont);
    if (!textModules || getFontState(font) === 'loading') {
      return estimatedTextEngine;
    }
    lastUsedFont = font;
    const engine =
      enginesByFont.get(font) ??
      textModules.createTextEngine({
        key: `${font}${revision}`,
        font,
        requestFont,
        getFontState,
        systemFont: textModules.systemFont,
        fontShaper: textModules.textShaper,
      });
    enginesByFont.set(font, engine);
    return engine;
  };

  const startRetrying = () => {
    const timerId = setInterval(loader.retryFailedFonts, RETRY_INTERVAL_MS);
    const unsubscribe = network.subscribe(
      isOnline => isOnline && loader.retryFailedFonts(),
    );
    return () => {
      clearInterval(timerId);
      unsubscribe();
    };
  };

  return {
    ...loader,
    getTextEngine,
    isFontLoading,
    getFontFile: fontId => {
      const state = getFontState(fontId);
      if (typeof state !== 'object') {
        throw new Error(`fontId ${fontId} is not loaded`);
      }
      return state.file;
    },
    subscribe: listener => {
      stopRetrying ??= startRetrying();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopRetrying?.();
          stopRetrying = undefined;
        }
      };
    },
  };
}
