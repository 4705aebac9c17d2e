import { ClipOp } from '@shopify/react-native-skia';

import { createPageRecorder } from '@entities/scene/lib/renderers/page/createPageRecorder';
import type { ImageSize, Page } from '@entities/scene/lib/renderers/page/types';
import { createSurface } from '@entities/scene/lib/renderers/skia/createSurface';

import { listStrips, type Strip } from './listStrips';
import { runSteps } from './runSteps';
import type { ProgressOptions } from './types';

const STRIP_PIXEL_COUNT = 1_000_000;

/** Skia's encoder is part of the app. */
export const preloadPngEncoder: (() => void) | null = null;

/** Renders `page` as a PNG file, one horizontal strip at a time. */
export async function encodePage(
  page: Page,
  size: ImageSize,
  options: ProgressOptions,
): Promise<Uint8Array | Blob> {
  const strips = listStrips(page, size, STRIP_PIXEL_COUNT);
  const surface = createSurface(size);
  const canvas = surface.getCanvas();
  const recorder = createPageRecorder(page, size.scale);

  const drawStrip = async (index: number) => {
    const { pixelRect, region } = strips[index] as Strip;
    const picture = await recorder.recordPageRegion(region);
    canvas.save();
    canvas.clipRect(pixelRect, ClipOp.Intersect, false);
    canvas.translate(0, pixelRect.y);
    canvas.drawPicture(picture);
    canvas.restore();
    picture.dispose();
  };

  try {
    await runSteps(strips.length, drawStrip, options);
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes();
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
    recorder.dispose();
  }
}
