import { Skia, type SkSurface } from '@shopify/react-native-skia';

import type { Size } from '../../geometry/types';

/** Returns a transparent CPU surface. */
export function createSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new RangeError(
      `Cannot allocate a surface of width ${width} and height ${height}`,
    );
  }
  surface.getCanvas().clear(Skia.Color('transparent'));
  return surface;
}
