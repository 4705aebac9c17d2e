import type { MapFont } from '@abstract/records/types';

import type { FontStore, TextEngine } from '../lib/text/types';
import { loadSurface } from '../ui/loadSurface';

/** Loads Skia, the canvas and `font`. */
export async function loadRenderer(
  font: MapFont,
  { computeWithFonts, getTextEngine }: FontStore,
): Promise<TextEngine> {
  const [textEngine] = await Promise.all([
    computeWithFonts(() => getTextEngine(font)),
    loadSurface(),
  ]);
  return textEngine;
}
