import { Dimensions } from 'react-native';

const SCREEN_PIXEL_COUNT = screen.width * screen.height * devicePixelRatio ** 2;

/** Each tile is a compositor layer, whose cost per frame is the same at any size. */
export const TILE_SIZE =
  256 +
  128 *
    [2.5e6, 5e6].filter(pixelCount => SCREEN_PIXEL_COUNT > pixelCount).length;

/** An opaque tile reaches under the next ones, so that scaling leaves no seams. */
export const OPAQUE_OVERLAP = 1;

const countSpannedTiles = (length: number) =>
  Math.ceil((length * devicePixelRatio) / TILE_SIZE) + 1;

/** Returns the greatest number of a layer's tiles that the window can touch. */
export function countWindowTiles(): number {
  // On a phone, reading `innerWidth` forces a layout.
  const { width, height } = Dimensions.get('window');
  return countSpannedTiles(width) * countSpannedTiles(height);
}
