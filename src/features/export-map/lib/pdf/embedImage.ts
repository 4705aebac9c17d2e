import type { ImageReader } from '@abstract/records/images';
import type { Size } from '@entities/scene/lib/geometry/types';
import { encodeJpeg } from '@entities/scene/lib/renderers/skia/encodeJpeg';
import { loadTexture } from '@entities/scene/lib/renderers/skia/textures/loadTexture';
import { decodeDataUri } from '@shared/lib/images/dataUris';

import type { PdfFile, Reference } from './createPdfFile';

const JPEG_QUALITY = 90;

/**
 * Adds an image at `size` pixels. It is encoded again, because a PDF applies no
 * EXIF orientation and reads no PNG file. Resolves to `null` for a missing image.
 */
export async function embedImage(
  file: PdfFile,
  imageStore: ImageReader | undefined,
  imageId: string,
  size: Size,
): Promise<Reference | null> {
  const image = await loadTexture(imageStore, imageId, size);
  if (!image) {
    return null;
  }
  const { bytes } = decodeDataUri(encodeJpeg(image, JPEG_QUALITY));
  image.dispose();
  return file.addEncodedStream(
    bytes,
    `/Type /XObject /Subtype /Image /Width ${size.width} /Height ${size.height} /BitsPerComponent 8 /ColorSpace /DeviceRGB /Filter /DCTDecode`,
  );
}
