import type { ComponentType } from 'react';

import { loadSkia } from '../lib/skia/loadSkia';
import type { SceneViewProps } from './types';

// React.lazy would suspend even after a preload, and React then delays the first frame.
let loadedSurface: ComponentType<SceneViewProps> | undefined;

export async function loadSurface(): Promise<void> {
  await loadSkia();
  loadedSurface = (await import('./SceneSurface')).SceneSurface;
}

export function getLoadedSurface(): ComponentType<SceneViewProps> | undefined {
  return loadedSurface;
}
