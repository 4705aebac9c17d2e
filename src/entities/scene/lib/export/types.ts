import type { SkPicture } from '@shopify/react-native-skia';

import type { Rect, Scene, Size } from '../../model/types';
import type { Drawable } from '../shapes/types';

export type ImageOptions = { isTransparent: boolean; includeMark: boolean };

export type ProgressOptions = {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** The export rejects soon after `aborted` becomes true. */
  signal?: { readonly aborted: boolean };
};

/** `scale` is lower than requested when the image would exceed the size limits. */
export type ImageSize = Size & { scale: number };

/** What an image shows, independent of its format. */
export type Page = {
  scene: Scene;
  region: Rect;
  hasPaper: boolean;
  mark: Drawable | null;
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
