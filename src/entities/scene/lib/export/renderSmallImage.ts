import { ImageFormat } from '@shopify/react-native-skia';

import { createOverviewDrawable } from '../drawables/createOverviewDrawable';
import { createSurface } from '../skia/createSurface';
import { createPageRecorder } from './createPageRecorder';
import type { ImageSize, Page } from './types';

/** Below this scale text is about one pixel tall. */
const MIN_DETAIL_SCALE = 0.07;
const JPEG_QUALITY = 84;

/** Returns `page` as a data URI: JPEG, or PNG when it is transparent. */
export function renderSmallImage(
  page: Page,
  { width, height, scale }: ImageSize,
): string {
  const { scene, region, hasPaper } = page;
  const surface = createSurface({ width, height });
  const picture = createPageRecorder(page, scale)(
    region,
    scale < MIN_DETAIL_SCALE
      ? [createOverviewDrawable(scene, 1 / scale)]
      : undefined,
  );
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64(
    hasPaper ? ImageFormat.JPEG : ImageFormat.PNG,
    JPEG_QUALITY,
  );
  [image, picture, surface].forEach(resource => resource.dispose());
  return `data:image/${hasPaper ? 'jpeg' : 'png'};base64,${base64}`;
}
