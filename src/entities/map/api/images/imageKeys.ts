export const IMAGE_PREFIX = 'image/';
export const COPIED_IMAGES_KEY = 'copied-images';
export const ORPHAN_IMAGES_KEY = 'orphan-images';

/** The value of `COPIED_IMAGES_KEY` and `ORPHAN_IMAGES_KEY`. `time` is that of its write, in ms. */
export type ImageList = { imageIds: string[]; time: number };

export function listStoredImageIds(keys: string[]): string[] {
  return keys
    .filter(key => key.startsWith(IMAGE_PREFIX))
    .map(key => key.slice(IMAGE_PREFIX.length));
}
