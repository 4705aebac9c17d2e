import { Platform } from 'react-native';

import type { Size } from '../../geometry/types';
import type { ImageSize } from './types';

const MAX_PIXEL_COUNT = Platform.OS === 'web' ? 64_000_000 : 24_000_000;
/** Many viewers cannot open an image with a longer side. */
const MAX_SIDE_LENGTH = 32_767;

export function getImageSize(
  { width, height }: Size,
  requestedScale: number,
  maxPixelCount = MAX_PIXEL_COUNT,
): ImageSize {
  const maxScale = Math.min(
    Math.sqrt(maxPixelCount / (width * height)),
    MAX_SIDE_LENGTH / Math.max(width, height),
  );
  // A lowered scale is shown to the user, so it is rounded down to a short number.
  const precision = Math.max(100, 10 ** Math.ceil(1 - Math.log10(maxScale)));
  const scale = Math.min(
    requestedScale,
    Math.floor(maxScale * precision) / precision,
  );
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
    scale,
  };
}
