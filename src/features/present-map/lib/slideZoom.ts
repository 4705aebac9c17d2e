import type { Size } from '@entities/scene/lib/geometry/types';

/** A large screen is read from farther away than a phone. */
const MIN_ZOOMS = { phone: 0.8, desktop: 1.1 };
const MIN_DESKTOP_SIDE_LENGTH = 600;
const MAX_ZOOM_RATIO = 1.8;

/** Returns the zoom from which the smallest label is legible in `area`, and the largest zoom. */
export function getSlideZoomRange({ width, height }: Size) {
  const minZoom =
    Math.min(width, height) < MIN_DESKTOP_SIDE_LENGTH
      ? MIN_ZOOMS.phone
      : MIN_ZOOMS.desktop;
  return { minZoom, maxZoom: minZoom * MAX_ZOOM_RATIO };
}
