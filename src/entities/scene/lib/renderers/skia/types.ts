import type { SkImage } from '@shopify/react-native-skia';

import type { Paper } from '../../shapes/paper';
import type { Drawable, DrawingPass } from '../../shapes/types';

/** `texture` holds the pixels of `image`, once they are decoded. */
export type TexturedDrawable = Drawable & { texture?: SkImage };

export type TexturedContent = {
  paper: Paper | null;
  drawables: TexturedDrawable[];
};

export type PassParts<Part> = Partial<Record<DrawingPass, Part>>;

export type ParagraphRun = {
  glyphIds: ArrayLike<number>;
  /** The offset of each glyph's first character in the UTF-8 text. */
  byteOffsets: ArrayLike<number>;
  /** The x and y of each glyph in the paragraph. */
  coordinates: ArrayLike<number>;
};
