import type { Rect } from '@entities/scene/lib/geometry/types';
import type { ImageSize, Page } from '@entities/scene/lib/renderers/page/types';

export type Strip = {
  /** In the image. */
  pixelRect: Rect;
  /** In the map. */
  region: Rect;
};

/** Divides the image into horizontal strips of at most `maxPixelCount` or one row, from the top. */
export function listStrips(
  page: Page,
  { width, height, scale }: ImageSize,
  maxPixelCount: number,
): Strip[] {
  const maxHeight = Math.max(1, Math.floor(maxPixelCount / width));
  const stripCount = Math.ceil(height / maxHeight);
  const getTop = (index: number) => Math.floor((index * height) / stripCount);
  return Array.from({ length: stripCount }, (_, index) => {
    const top = getTop(index);
    const stripHeight = getTop(index + 1) - top;
    return {
      pixelRect: { x: 0, y: top, width, height: stripHeight },
      region: {
        x: page.region.x,
        y: page.region.y + top / scale,
        width: width / scale,
        height: stripHeight / scale,
      },
    };
  });
}
