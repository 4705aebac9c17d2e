import { useSyncExternalStore } from 'react';

import type { MapTree } from '@abstract/records/tree';
import { useDependencies } from '@shared/lib/store/hooks';

import type { Scene } from '../lib/layout/types';
import { getScene } from './getScene';

export function useScene(tree: MapTree): Scene {
  const { fontStore } = useDependencies();
  return useSyncExternalStore(fontStore.subscribe, () =>
    getScene(tree, fontStore),
  );
}
