import type { SkPicture } from '@shopify/react-native-skia';

import type { Point } from '../../model/types';

export type ParagraphRun = {
  /** Offset of one of the run's characters in the UTF-8 text. */
  byteOffset: number;
  glyphIds: number[];
  /** In paragraph coordinates. */
  positions: Point[];
};

/** A CPU surface of fixed size. */
export type Rasterizer = {
  /** Returns unpremultiplied RGBA pixels, which are valid until the next Skia call. */
  rasterizePicture: (picture: SkPicture) => Uint8Array;
  dispose: () => void;
};
