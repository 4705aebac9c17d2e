import type { MapTree } from '@abstract/records/tree';
import type { MapFont } from '@abstract/records/types';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';

import type { FontStore } from '../lib/text/types';
import { loadRenderer } from './loadRenderer';

export async function preloadRenderer(
  font: MapFont,
  createTree: () => MapTree,
  fontStore: FontStore,
  signal: AbortSignal,
): Promise<void> {
  const textEngine = await loadRenderer(font, fontStore);
  const { warmUpRenderer } =
    await import('../lib/renderers/tiles/warmUpRenderer.web');
  await warmUpRenderer(createTree, textEngine, signal);
  // The in-place editor uses the browser's own copy of the typeface.
  const [family] = getMapFontStyle(font, 1).fontFamily.split(',');
  await document.fonts.load(`1em ${family}`);
}
