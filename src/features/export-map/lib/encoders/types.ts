import type { SkPicture } from '@shopify/react-native-skia';

import type { Size } from '@entities/scene/lib/geometry/types';

export type ProgressOptions = {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** The export rejects soon after `aborted` becomes true. */
  signal?: { readonly aborted: boolean };
};

export type PngEncoderOptions = Size & {
  stripHeight: number;
  isTransparent: boolean;
};

export type PngEncoder = {
  /** Fills `stripHeight` rows from row `top` with the top of `picture`. */
  drawStrip: (picture: SkPicture, top: number) => void | Promise<void>;
  encodeImage: () => Promise<Uint8Array | Blob>;
  dispose: () => void;
};
