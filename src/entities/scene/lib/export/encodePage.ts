import { getPaper } from '../shapes/paper';
import { createPainter } from '../skia/createPainter';
import { recordRegion } from '../skia/recordPicture';
import { listPageDrawables } from './createPage';
import { createPngEncoder } from './createPngEncoder';
import { runSteps } from './runSteps';
import type { ImageSize, Page, ProgressOptions } from './types';

const STRIP_PIXEL_COUNT = 1_000_000;

/** Renders `page` as a PNG file, one horizontal strip at a time. */
export async function encodePage(
  page: Page,
  { width, height, scale }: ImageSize,
  options: ProgressOptions,
): Promise<Uint8Array | Blob> {
  const stripHeight = Math.min(height, Math.ceil(STRIP_PIXEL_COUNT / width));
  const paper = page.hasPaper ? getPaper(page.scene.tree.map, scale) : null;
  const encoder = createPngEncoder({
    width,
    height,
    stripHeight,
    isTransparent: !paper,
  });
  const painter = createPainter();

  const drawStrip = async (index: number) => {
    const top = index * stripHeight;
    const region = {
      x: page.region.x,
      y: page.region.y + top / scale,
      width: width / scale,
      height: stripHeight / scale,
    };
    const drawables = listPageDrawables(page, region);
    const picture = recordRegion(region, scale, canvas =>
      painter.drawContent(canvas, region, { paper, drawables }),
    );
    try {
      await encoder.drawStrip(picture, top);
    } finally {
      picture.dispose();
    }
  };

  try {
    await runSteps(Math.ceil(height / stripHeight), drawStrip, options);
    const encoding = encoder.encodeImage();
    // Runs while the image is encoded.
    painter.dispose();
    return await encoding;
  } finally {
    painter.dispose();
    encoder.dispose();
  }
}
