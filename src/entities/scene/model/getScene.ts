import type { MapTree } from '@abstract/records/tree';

import { buildScene } from '../lib/buildScene';
import { getTextEngine, listFailedFonts } from './fontStore';
import type { Scene } from './types';

const sceneCache = new WeakMap<MapTree, Scene>();

/** Returns the same scene until `tree` or the loaded fonts change. */
export function getScene(tree: MapTree): Scene {
  const { font } = tree.map;
  const textEngine = getTextEngine(font);
  const cachedScene = sceneCache.get(tree);
  if (cachedScene?.textEngine === textEngine) {
    return cachedScene;
  }
  const isProvisional =
    textEngine.font === null ||
    (textEngine.font !== font && !listFailedFonts().includes(font));
  const scene = buildScene(tree, textEngine, isProvisional);
  sceneCache.set(tree, scene);
  return scene;
}
