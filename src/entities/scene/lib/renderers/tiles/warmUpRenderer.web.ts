import { createMapTree, type MapTree } from '@abstract/records/tree';
import { yieldToEventLoop } from '@shared/lib/yieldToEventLoop';

import { ORIGIN } from '../../geometry/points';
import { createCenteredRect } from '../../geometry/rects';
import { buildScene } from '../../layout/buildScene';
import { listSceneDrawables } from '../../shapes/drawables/sceneDrawables';
import { getPaper } from '../../shapes/paper';
import type { TextEngine } from '../../text/types';
import { rasterizeInWorker } from '../blocks/rasterizeInWorker.web';
import type { LayerSource } from './createDamageTracker';
import { createTileGrid } from './createTileGrid.web';

const ZOOM_LEVELS = [1, 0.8, 0.6, 0.5, 0.4, 0.3, 0.25, 0.25, 0.25, 1];
/** Layout and shapes cost little per call, and need more calls to be optimized. */
const SCENES_PER_ZOOM_LEVEL = 5;

/** Each `index` gives labels, a layout and shapes that are not cached yet. */
function buildSceneVariant(
  tree: MapTree,
  textEngine: TextEngine,
  index: number,
) {
  const varyText = (text: string) => text.replace(/\s|$/g, `${index}$&`);
  return buildScene(
    createMapTree(tree, { map: { ...tree.map, wobble: 20 + index } }),
    {
      ...textEngine,
      key: `warmUp${index}`,
      measureText: (text, style) =>
        textEngine.measureText(varyText(text), style),
      shapeText: (text, style) => textEngine.shapeText(varyText(text), style),
    },
  );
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
  const windowSize = { width: innerWidth, height: innerHeight };
  const sceneCount = ZOOM_LEVELS.length * SCENES_PER_ZOOM_LEVEL;
  for (let index = 0; index < sceneCount && !signal.aborted; index++) {
    const scene = buildSceneVariant(tree, textEngine, index);
    const zoom = ZOOM_LEVELS[index / SCENES_PER_ZOOM_LEVEL];
    if (zoom === undefined) {
      listSceneDrawables(scene, scene.bounds).forEach(drawable =>
        drawable.createShapes(),
      );
    } else {
      const source: LayerSource = region => ({
        paper: getPaper(tree.map, zoom),
        drawables: listSceneDrawables(scene, region),
      });
      const area =
        zoom === 1 ? createCenteredRect(ORIGIN, windowSize) : scene.bounds;
      const bitmaps = await rasterizeInWorker(
        createTileGrid(zoom * devicePixelRatio, true).planUpdate(area, source),
      );
      bitmaps.forEach(bitmap => bitmap.close());
    }
    await yieldToEventLoop();
  }
}
