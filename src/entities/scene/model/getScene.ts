import type { MapTree } from '@abstract/records/tree';

import { buildScene } from '../lib/layout/buildScene';
import type { Scene } from '../lib/layout/types';
import type { FontStore } from '../lib/text/types';

const sceneCache = new WeakMap<MapTree, Scene>();

/** Returns the same scene until `tree` or the loaded fonts change. */
export function getScene(tree: MapTree, fontStore: FontStore): Scene {
  const { font } = tree.map;
  const textEngine = fontStore.getTextEngine(font);
  const cachedScene = sceneCache.get(tree);
  if (cachedScene?.textEngine === textEngine) {
    return cachedScene;
  }
  const isProvisional =
    textEngine.font === null || fontStore.isFontLoading(font);
  const scene = buildScene(tree, textEngine, isProvisional);
  sceneCache.set(tree, scene);
  return scene;
}
