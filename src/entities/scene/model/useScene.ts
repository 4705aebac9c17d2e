import { useSyncExternalStore } from 'react';

import type { MapTree } from '@abstract/records/tree';

import { subscribeToFonts } from './fontStore';
import { getScene } from './getScene';
import type { Scene } from './types';

export function useScene(tree: MapTree): Scene {
  return useSyncExternalStore(subscribeToFonts, () => getScene(tree));
}
