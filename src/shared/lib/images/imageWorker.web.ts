import { expose, transfer } from 'comlink';

import { decodeDataUri } from './dataUris';
import { encodeWithinLimits } from './encodeWithinLimits';
import { getCoverRect } from './getCoverRect';
import type { ImageCodec, PixelSize } from './types';

async function processImage<Result>(
  bytes: Uint8Array,
  task: (bitmap: ImageBitmap) => Result | Promise<Result>,
): Promise<Result> {
  const bitmap = await createImageBitmap(new Blob([bytes as BlobPart]));
  try {
    return await task(bitmap);
  } finally {
    bitmap.close();
  }
}

/** Firefox ignores `imageSmoothingQuality`, so a large reduction is done by halving. */
function scaleImage(
  bitmap: ImageBitmap,
  size: PixelSize,
): OffscreenCanvasRenderingContext2D {
  const doubleSize = { width: 2 * size.width, height: 2 * size.height };
  const source =
    getCoverRect(bitmap, size).width > doubleSize.width
      ? scaleImage(bitmap, doubleSize).canvas
      : bitmap;
  const context = new OffscreenCanvas(size.width, size.height).getContext(
    '2d',
    {
      willReadFrequently: true,
    },
  );
  if (!context) {
    throw new RangeError(
      `Cannot allocate a canvas of width ${size.width} and height ${size.height}`,
    );
  }
  const { x, y, width, height } = getCoverRect(source, size);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(source, x, y, width, height, 0, 0, size.width, size.height);
  return context;
}

expose({
  decodePixels: (dataUri, size) =>
    processImage(decodeDataUri(dataUri).bytes, bitmap => {
      const context = scaleImage(bitmap, size);
      const { buffer } = context.getImageData(
        0,
        0,
        size.width,
        size.height,
      ).data;
      return transfer(new Uint8Array(buffer), [buffer]);
    }),

  reencodeImage: (bytes, isLossless) =>
    processImage(bytes, bitmap =>
      encodeWithinLimits(bitmap, isLossless, size => {
        const { canvas } = scaleImage(bitmap, size);
        return async ({ mimeType, quality }) => {
          const blob = await canvas.convertToBlob({
            type: mimeType,
            quality: quality / 100,
          });
          return new Uint8Array(await blob.arrayBuffer());
        };
      }),
    ),
} satisfies ImageCodec);
