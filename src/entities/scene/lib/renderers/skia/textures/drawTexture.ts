import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';

import { getCoverRect } from '@shared/lib/images/getCoverRect';

import { ORIGIN } from '../../../geometry/points';
import { createCenteredRect } from '../../../geometry/rects';
import type { Size } from '../../../geometry/types';

/** Covers a rectangle of `size` around the origin. */
export function drawTexture(
  canvas: SkCanvas,
  texture: SkImage,
  size: Size,
  paint: SkPaint,
): void {
  canvas.drawImageRectOptions(
    texture,
    getCoverRect({ width: texture.width(), height: texture.height() }, size),
    createCenteredRect(ORIGIN, size),
    FilterMode.Linear,
    MipmapMode.None,
    paint,
  );
}
