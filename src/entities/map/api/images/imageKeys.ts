export const IMAGE_PREFIX = 'image/';
export const IMAGE_OWNER_PREFIX = 'image-owner/';
export const ORPHAN_IMAGES_KEY = 'orphan-images';

export function listStoredImageIds(keys: string[]): string[] {
  return keys
    .filter(key => key.startsWith(IMAGE_PREFIX))
    .map(key => key.slice(IMAGE_PREFIX.length));
}
