import { ImageError } from '@shared/lib/images/ImageError';

/** A faulty image does not stop an import, but a storage failure does. */
export function ignoreImageError(error: unknown): null {
  if (error instanceof ImageError) {
    return null;
  }
  throw new ImageStorageError(`writeImage failed: ${String(error)}`);
}

export class ImageStorageError extends Error {}
