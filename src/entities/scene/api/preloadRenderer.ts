import type { MapTree } from '@abstract/records/tree';

import type { FontStore } from '../lib/text/types';
import { loadRenderer } from './loadRenderer';

/** Prepares to draw maps like `sampleTree`. `signal` stops optional work. */
export async function preloadRenderer(
  sampleTree: MapTree,
  fontStore: FontStore,
  _signal: AbortSignal,
): Promise<void> {
  await loadRenderer(sampleTree.map.font, fontStore);
}
