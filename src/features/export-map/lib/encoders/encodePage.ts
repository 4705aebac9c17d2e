import { createPageRecorder } from '@entities/scene/lib/renderers/page/createPageRecorder';
import type { ImageSize, Page } from '@entities/scene/lib/renderers/page/types';

import { createPngEncoder } from './createPngEncoder';
import { runSteps } from './runSteps';
import type { ProgressOptions } from './types';

const STRIP_PIXEL_COUNT = 1_000_000;

/** Renders `page` as a PNG file, one horizontal strip at a time. */
export async function encodePage(
  page: Page,
  { width, height, scale }: ImageSize,
  options: ProgressOptions,
): Promise<Uint8Array | Blob> {
  const stripHeight = Math.ceil(
    height / Math.ceil((width * height) / STRIP_PIXEL_COUNT),
  );
  const encoder = createPngEncoder({
    width,
    height,
    stripHeight,
    isTransparent: !page.hasPaper,
  });
  const recorder = createPageRecorder(page, scale);

  const drawStrip = async (index: number) => {
    const top = index * stripHeight;
    const picture = await recorder.recordPageRegion({
      x: page.region.x,
      y: page.region.y + top / scale,
      width: width / scale,
      height: stripHeight / scale,
    });
    try {
      await encoder.drawStrip(picture, top);
    } finally {
      picture.dispose();
    }
  };

  try {
    await runSteps(Math.ceil(height / stripHeight), drawStrip, options);
    return await encoder.encodeImage();
  } finally {
    encoder.dispose();
    recorder.dispose();
  }
}
