import type { SkPicture } from '@shopify/react-native-skia';

import type { Size } from '../../geometry/types';
import { createSurface } from './createSurface';
import { encodeJpeg } from './encodeJpeg';

const JPEG_QUALITY = 84;

/** Returns `picture` as a data URI of `size` pixels, and disposes it. */
export function encodePicture(
  picture: SkPicture,
  size: Size,
  format: 'jpeg' | 'png',
): string {
  const surface = createSurface(size);
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const dataUri =
    format === 'jpeg'
      ? encodeJpeg(image, JPEG_QUALITY)
      : `data:image/png;base64,${image.encodeToBase64()}`;
  [image, picture, surface].forEach(resource => resource.dispose());
  return dataUri;
}
