import type { Scene } from '../../layout/types';
import { createOverviewDrawable } from '../../shapes/drawables/createOverviewDrawable';
import { createRasterizer } from '../skia/createRasterizer.web';
import type { TextureSource } from '../skia/textures/createTextureCache';
import { createPage, listPageDrawables } from './createPage';
import { createPageRecorder } from './createPageRecorder';
import { getImageSize } from './getImageSize';
import { MIN_DETAIL_SCALE } from './renderSmallImage';

const MAX_SCALE = 3;
/** About an A4 page at 250 dpi. */
const MAX_PIXEL_COUNT = 6_000_000;

/** Draws all of `scene` synchronously. An image that `textures` lacks is a placeholder. */
export function createPrintCanvas(
  scene: Scene,
  textures: TextureSource,
): HTMLCanvasElement {
  const page = createPage(scene, true, null);
  const { region } = page;
  const { scale, ...size } = getImageSize(region, MAX_SCALE, MAX_PIXEL_COUNT);
  const picture = createPageRecorder(page, scale).recordDrawables(
    region,
    scale < MIN_DETAIL_SCALE
      ? [createOverviewDrawable(scene, 1 / scale)]
      : textures.attachTextures(listPageDrawables(page, region)),
  );
  const canvas = Object.assign(document.createElement('canvas'), size);
  const rasterizer = createRasterizer(size.width * size.height);
  canvas
    .getContext('2d')
    ?.putImageData(rasterizer.rasterizePicture(picture, size, false), 0, 0);
  rasterizer.dispose();
  picture.dispose();
  return canvas;
}
