import type { MapTree } from '@abstract/records/tree';

import { buildScene } from '../buildScene';
import { listSceneDrawables } from '../drawables/sceneDrawables';
import { ORIGIN } from '../geometry/points';
import { createCenteredRect } from '../geometry/rects';
import { getNodeStyle } from '../layout/nodeStyles';
import { getPaper } from '../shapes/paper';
import type { TextEngine } from '../text/types';
import type { LayerSource } from './createDamageTracker';
import { createTileGrid } from './createTileGrid.web';

const ZOOM_LEVELS = [1, 0.8, 0.6, 0.5, 0.4, 0.3, 0.25, 0.25, 0.25, 1];
const TIME_SLICE_MS = 6;

/** Shapes words that are not cached yet, by rotating each label by `offset`. */
function shapeNewWords(
  tree: MapTree,
  textEngine: TextEngine,
  offset: number,
): void {
  for (const { record, depth } of tree.nodes) {
    const characters = [...record.text.replace(/\s/g, '')];
    characters.push(' ', ...characters.splice(0, offset));
    textEngine.shapeText(characters.join(''), getNodeStyle(depth));
  }
}

/**
 * Draws `tree` off screen in short slices. A browser compiles CanvasKit's
 * functions on first use and optimizes them after many calls, which would
 * otherwise take most of the time that the first map needs to open.
 */
export async function warmUpRenderer(
  tree: MapTree,
  textEngine: TextEngine,
  signal: AbortSignal,
): Promise<void> {
  for (const [index, zoom] of ZOOM_LEVELS.entries()) {
    // Another wobble gives shapes that are not cached yet.
    const map = { ...tree.map, wobble: tree.map.wobble - index };
    const scene = buildScene({ ...tree, map }, textEngine);
    const source: LayerSource = region => ({
      paper: getPaper(map, zoom),
      drawables: listSceneDrawables(scene, region),
    });
    const area =
      zoom === 1
        ? createCenteredRect(ORIGIN, { width: innerWidth, height: innerHeight })
        : scene.bounds;
    const grid = createTileGrid(zoom * devicePixelRatio);
    do {
      await new Promise(resolve => setTimeout(resolve));
    } while (
      !signal.aborted &&
      !grid.updateTiles(area, source, performance.now() + TIME_SLICE_MS)
    );
    grid.dispose();
    if (signal.aborted) {
      return;
    }
    shapeNewWords(tree, textEngine, index + 1);
  }
}
