import type { MapFont } from '@abstract/records/types';
import { readFontFile } from '@shared/lib/fonts/readFontFile';
import type { FontId } from '@shared/lib/fonts/typefaces';

import { loadSkia } from '../lib/skia/loadSkia';
import { estimatedTextEngine } from '../lib/text/estimatedTextEngine';
import type { FontRequester, LoadedFont, TextEngine } from '../lib/text/types';

const RETRY_DELAY_MS = 20_000;

const loadedFonts = new Map<FontId, LoadedFont>();
const pendingLoads = new Map<FontId, Promise<void>>();
const failedFontIds = new Set<FontId>();
const listeners = new Set<() => void>();
const enginesByFont = new Map<MapFont, TextEngine>();
let textModules: Awaited<ReturnType<typeof importTextModules>> | undefined;
let lastUsedFont: MapFont = 'patrickHand';
let revision = 0;

async function importTextModules() {
  await loadSkia();
  const [{ registerFont }, { textShaper }, { createTextEngine }] =
    await Promise.all([
      import('../lib/skia/skiaFonts'),
      import('../lib/skia/textShaper'),
      import('../lib/text/createTextEngine'),
    ]);
  return { registerFont, textShaper, createTextEngine };
}

function invalidateEngines(): void {
  revision++;
  enginesByFont.clear();
  listeners.forEach(listener => listener());
}

async function loadFont(fontId: FontId): Promise<void> {
  try {
    const [file, modules] = await Promise.all([
      readFontFile(fontId),
      importTextModules(),
    ]);
    textModules = modules;
    loadedFonts.set(fontId, modules.registerFont(fontId, file));
  } catch {
    // The canvas continues with the other fonts, and exports check `listFailedFonts`.
    failedFontIds.add(fontId);
  }
  pendingLoads.delete(fontId);
  invalidateEngines();
}

const requestFont: FontRequester = fontId => {
  const state =
    loadedFonts.get(fontId) ??
    (failedFontIds.has(fontId) ? 'failed' : 'loading');
  if (state === 'loading' && !pendingLoads.has(fontId)) {
    pendingLoads.set(fontId, loadFont(fontId));
  }
  return state;
};

/** Returns the engine for `font`, or a substitute while `font` is not loaded. */
export function getTextEngine(font: MapFont): TextEngine {
  const loadedFont = requestFont(font);
  if (typeof loadedFont === 'string' || !textModules) {
    const hasSubstitute =
      font !== lastUsedFont &&
      (loadedFont === 'failed' || loadedFonts.has(lastUsedFont));
    return hasSubstitute ? getTextEngine(lastUsedFont) : estimatedTextEngine;
  }
  lastUsedFont = font;
  const engine =
    enginesByFont.get(font) ??
    textModules.createTextEngine({
      key: `${font}${revision}`,
      font,
      baselineRatio: loadedFont.baselineRatio,
      requestFont,
      textShaper: textModules.textShaper,
    });
  enginesByFont.set(font, engine);
  return engine;
}

/** Makes the next use of each font that failed to load request it again. */
export function resetFailedFonts(): void {
  if (failedFontIds.size > 0) {
    failedFontIds.clear();
    invalidateEngines();
  }
}

export function listFailedFonts(): FontId[] {
  return [...failedFontIds];
}

/** Calls `listener` when the loaded fonts change, and retries failed ones meanwhile. */
export function subscribeToFonts(listener: () => void): () => void {
  const retryTimer = setInterval(resetFailedFonts, RETRY_DELAY_MS);
  listeners.add(listener);
  return () => {
    clearInterval(retryTimer);
    listeners.delete(listener);
  };
}

/** Repeats `compute` until it needs no font that is still loading. */
export async function computeWithFonts<Result>(
  compute: () => Result,
): Promise<Result> {
  for (;;) {
    const result = compute();
    if (pendingLoads.size === 0) {
      return result;
    }
    await Promise.all(pendingLoads.values());
  }
}
