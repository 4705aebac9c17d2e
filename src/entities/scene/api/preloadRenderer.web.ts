import type { MapTree } from '@abstract/records/tree';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';

import type { FontStore } from '../lib/text/types';
import { loadRenderer } from './loadRenderer';

export async function preloadRenderer(
  sampleTree: MapTree,
  fontStore: FontStore,
  signal: AbortSignal,
): Promise<void> {
  const textEngine = await loadRenderer(sampleTree.map.font, fontStore);
  const { warmUpRenderer } =
    await import('../lib/renderers/tiles/warmUpRenderer.web');
  await warmUpRenderer(sampleTree, textEngine, signal);
  // The in-place editor uses the browser's own copy of the typeface.
  const [family] = getMapFontStyle(sampleTree.map.font, 1).fontFamily.split(
    ',',
  );
  await document.fonts.load(`1em ${family}`);
}
