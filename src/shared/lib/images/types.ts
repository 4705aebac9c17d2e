import type { ImageFile } from './dataUris';

export type PixelSize = { width: number; height: number };

export type EncodedImage = ImageFile & PixelSize;

/** Both functions apply the EXIF orientation, and reject when decoding fails. */
export type ImageCodec = {
  /** Resolves to opaque RGBA pixels of the image, scaled and cropped to cover `size`. */
  decodePixels: (dataUri: string, size: PixelSize) => Promise<Uint8Array>;
  /** Encodes only the pixels, on white, within the limits of a stored image. */
  reencodeImage: (
    bytes: Uint8Array,
    isLossless: boolean,
  ) => Promise<EncodedImage>;
};
