import type { MapTree } from '@abstract/records/tree';

import { getTextEngine } from './fontStore';
import type { Scene } from './types';
import { buildScene } from '../lib/buildScene';

const sceneCache = new WeakMap<MapTree, Scene>();

/** Returns the same scene until `tree` or the loaded fonts change. */
export function getScene(tree: MapTree): Scene {
  const textEngine = getTextEngine(tree.map.font);
  const cachedScene = sceneCache.get(tree);
  const scene =
    cachedScene?.textEngine === textEngine
      ? cachedScene
      : buildScene(tree, textEngine);
  sceneCache.set(tree, scene);
  return scene;
}
