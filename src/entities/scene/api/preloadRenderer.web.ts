import type { MapTree } from '@abstract/records/tree';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';

import { loadRenderer } from './loadRenderer';

export async function preloadRenderer(
  sampleTree: MapTree,
  signal: AbortSignal,
): Promise<void> {
  const textEngine = await loadRenderer(sampleTree.map.font);
  const { warmUpRenderer } = await import('../lib/tiles/warmUpRenderer.web');
  await warmUpRenderer(sampleTree, textEngine, signal);
  // The in-place editor uses the browser's own copy of the typeface.
  const [family] = getMapFontStyle(sampleTree.map.font, 1).fontFamily.split(
    ',',
  );
  await document.fonts.load(`1em ${family}`);
}
