import type { MapTree } from '@abstract/records/tree';
import type { Size } from '@entities/scene/lib/geometry/types';
import { getImageSize } from '@entities/scene/lib/renderers/page/getImageSize';
import { renderSmallImage } from '@entities/scene/lib/renderers/page/renderSmallImage';
import type {
  ImageOptions,
  ImageSize,
} from '@entities/scene/lib/renderers/page/types';
import { preparePage } from '@entities/scene/model/preparePage';
import { cacheLoader } from '@shared/lib/cacheLoader';

import { encodePage, preloadPngEncoder } from '../lib/encoders/encodePage';
import type { ProgressOptions } from '../lib/encoders/types';

/** Safari on iOS refuses a canvas of more than 4096 × 4096 pixels. */
const FALLBACK_PIXEL_COUNT = 16_000_000;

const importSvgSerializer = cacheLoader(
  () => import('../lib/encoders/serializeSvg'),
);

export async function measureImage(
  tree: MapTree,
  options: ImageOptions & { scale: number },
): Promise<ImageSize> {
  return getImageSize((await preparePage(tree, options)).region, options.scale);
}

/** Calls `onScaleFallback` if the device cannot allocate the measured image. */
export async function renderPng(
  tree: MapTree,
  options: ImageOptions &
    ProgressOptions & {
      scale: number;
      onScaleFallback?: (scale: number) => void;
    },
): Promise<ImageSize & { content: Uint8Array | Blob }> {
  const page = await preparePage(tree, options);
  const encodeImage = async (maxPixelCount?: number) => {
    const size = getImageSize(page.region, options.scale, maxPixelCount);
    return { ...size, content: await encodePage(page, size, options) };
  };
  try {
    return await encodeImage();
  } catch (error) {
    // An error from a worker keeps its name, but not its class.
    if ((error as Error).name !== 'RangeError') {
      throw error;
    }
    const image = await encodeImage(FALLBACK_PIXEL_COUNT);
    options.onScaleFallback?.(image.scale);
    return image;
  }
}

export async function renderSvg(
  tree: MapTree,
  options: ImageOptions & ProgressOptions,
): Promise<Size & { svg: string }> {
  const [page, { serializeSvg }] = await Promise.all([
    preparePage(tree, options),
    importSvgSerializer(),
  ]);
  const { width, height } = page.region;
  return { width, height, svg: await serializeSvg(page, options) };
}

export async function renderSvgFile(
  tree: MapTree,
  options: ImageOptions & ProgressOptions,
): Promise<Uint8Array> {
  const [page, { encodeSvg }] = await Promise.all([
    preparePage(tree, options),
    importSvgSerializer(),
  ]);
  return encodeSvg(page, options);
}

/** Loads the code that an export needs. */
export async function preloadExporter(isVector: boolean): Promise<void> {
  if (isVector) {
    await importSvgSerializer();
  } else {
    preloadPngEncoder?.();
  }
}

/** Returns the exported image as a data URI, reduced to fit `maxSize` pixels. */
export async function renderPreview(
  tree: MapTree,
  { maxSize, ...options }: ImageOptions & { maxSize: Size },
): Promise<Size & { uri: string }> {
  const page = await preparePage(tree, options);
  const { region } = page;
  const size = getImageSize(
    region,
    Math.min(maxSize.width / region.width, maxSize.height / region.height),
  );
  return { ...size, uri: await renderSmallImage(page, size) };
}
