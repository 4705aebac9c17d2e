export const MAX_SOURCE_MEGABYTE_COUNT = 50;
export const MAX_SOURCE_MEGAPIXEL_COUNT = 100;

type ImageFailureReason = 'byteLimit' | 'pixelLimit' | 'unreadable';

export class ImageError extends Error {
  readonly reason: ImageFailureReason;

  constructor(reason: ImageFailureReason, message: string) {
    super(message);
    this.name = 'ImageError';
    this.reason = reason;
  }
}
