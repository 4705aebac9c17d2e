import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import { yieldToEventLoop } from '../yieldToEventLoop';
import { decodeDataUri } from './dataUris';
import { encodeWithinLimits } from './encodeWithinLimits';
import { getCoverRect } from './getCoverRect';
import type { ImageCodec, PixelSize } from './types';

type ImageTask<Result> = (
  sourceSize: PixelSize,
  scaleImage: (size: PixelSize) => SkImage,
) => Result | Promise<Result>;

/** Disposes every Skia object once `task` has settled. */
async function processImage<Result>(
  bytes: Uint8Array,
  task: ImageTask<Result>,
): Promise<Result> {
  // Skia decodes on the JavaScript thread.
  await yieldToEventLoop();
  const resources: Pick<SkImage, 'dispose'>[] = [];
  function trackResource<Resource extends (typeof resources)[number]>(
    resource: Resource | null,
  ): Resource {
    if (!resource) {
      throw new Error(`Skia cannot decode an image of ${bytes.length} bytes`);
    }
    resources.push(resource);
    return resource;
  }

  try {
    const source = trackResource(
      Skia.Image.MakeImageFromEncoded(
        trackResource(Skia.Data.fromBytes(bytes)),
      ),
    );
    const sourceSize = { width: source.width(), height: source.height() };
    return await task(sourceSize, size => {
      const surface = trackResource(Skia.Surface.Make(size.width, size.height));
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color('white'));
      canvas.drawImageRectOptions(
        source,
        getCoverRect(sourceSize, size),
        { x: 0, y: 0, ...size },
        FilterMode.Linear,
        MipmapMode.Nearest,
      );
      return trackResource(surface.makeImageSnapshot());
    });
  } finally {
    resources.reverse().forEach(resource => resource.dispose());
  }
}

export const imageCodec: ImageCodec = {
  decodePixels: (dataUri, size) =>
    processImage(
      decodeDataUri(dataUri).bytes,
      (_sourceSize, scaleImage) =>
        scaleImage(size).readPixels(0, 0, {
          ...size,
          colorType: ColorType.RGBA_8888,
          alphaType: AlphaType.Unpremul,
        }) as Uint8Array,
    ),

  reencodeImage: (bytes, isLossless) =>
    processImage(bytes, (sourceSize, scaleImage) =>
      encodeWithinLimits(sourceSize, isLossless, size => {
        const image = scaleImage(size);
        return ({ mimeType, quality }) =>
          image.encodeToBytes(
            mimeType === 'image/png' ? ImageFormat.PNG : ImageFormat.JPEG,
            quality,
          );
      }),
    ),
};
