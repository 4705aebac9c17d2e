import type { MapFont } from '@abstract/records/types';

import type { TextEngine } from '../lib/text/types';
import { computeWithFonts, getTextEngine } from '../model/fontStore';
import { loadSurface } from '../ui/loadSurface';

/** Loads Skia, the canvas and `font`. */
export async function loadRenderer(font: MapFont): Promise<TextEngine> {
  const [textEngine] = await Promise.all([
    computeWithFonts(() => getTextEngine(font)),
    loadSurface(),
  ]);
  return textEngine;
}
