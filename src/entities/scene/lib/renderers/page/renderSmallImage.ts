import { createOverviewDrawable } from '../../shapes/drawables/createOverviewDrawable';
import { encodePicture } from '../skia/encodePicture';
import { createPageRecorder } from './createPageRecorder';
import type { ImageSize, Page } from './types';

/** Below this scale text is about one pixel tall. */
export const MIN_DETAIL_SCALE = 0.07;

/** Returns `page` as a data URI: JPEG, or PNG when it is transparent. */
export async function renderSmallImage(
  page: Page,
  { width, height, scale }: ImageSize,
): Promise<string> {
  const { scene, region, hasPaper } = page;
  const recorder = createPageRecorder(page, scale);
  const picture = await recorder.recordPageRegion(
    region,
    scale < MIN_DETAIL_SCALE
      ? [createOverviewDrawable(scene, 1 / scale)]
      : undefined,
  );
  const uri = encodePicture(
    picture,
    { width, height },
    hasPaper ? 'jpeg' : 'png',
  );
  recorder.dispose();
  return uri;
}
