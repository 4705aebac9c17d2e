import type { MapTree } from '@abstract/records/tree';

import { buildScene } from '../../layout/buildScene';
import { listSceneDrawables } from '../../shapes/drawables/sceneDrawables';
import { getPaper } from '../../shapes/paper';
import type { TextEngine } from '../../text/types';
import { rasterizeInWorker } from '../blocks/rasterizeInWorker.web';
import { createTileGrid } from './createTileGrid.web';

const ZOOM_LEVELS = [1, 0.5, 0.25];

/**
 * Draws maps off screen, so that the browser has compiled the renderer before
 * the first one opens. `createTree` must return new ids, or caches skip the work.
 */
export async function warmUpRenderer(
  createTree: () => MapTree,
  textEngine: TextEngine,
  signal: AbortSignal,
): Promise<void> {
  for (const zoom of ZOOM_LEVELS) {
    if (signal.aborted) {
      return;
    }
    const tree = createTree();
    const scene = buildScene(tree, textEngine);
    await rasterizeInWorker(
      createTileGrid(zoom * devicePixelRatio, true).planUpdate(
        scene.bounds,
        region => ({
          paper: getPaper(tree.map, zoom),
          drawables: listSceneDrawables(scene, region),
        }),
      ),
    );
  }
}
