import type { MapTree } from '@abstract/records/tree';

import { loadRenderer } from './loadRenderer';

export async function preloadRenderer(
  sampleTree: MapTree,
  signal: AbortSignal,
): Promise<void> {
  const textEngine = await loadRenderer(sampleTree.map.font);
  const { warmUpRenderer } = await import('../lib/tiles/warmUpRenderer.web');
  await warmUpRenderer(sampleTree, textEngine, signal);
}
