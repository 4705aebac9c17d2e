import type { Point, Rect, Size } from '../../geometry/types';
import type { Paper } from '../../shapes/paper';
import type { DrawableDefinition } from '../defineDrawable';
import type { TexturedDrawable } from '../skia/types';

/** A rectangle that is rasterized in one pass, and cut into tiles. */
export type Block<Item = TexturedDrawable> = {
  /** Device pixels per map pixel. */
  scale: number;
  /** In device pixels from the origin of the map. */
  pixelRect: Rect;
  /** The parts of `pixelRect` that become bitmaps. */
  tileRects: Rect[];
  /** Without paper the block is transparent. */
  paper: Paper | null;
  drawables: Item[];
};

export type TexturePixels = Size & { pixels: Uint8Array };

export type PlacedDefinition = {
  definitionId: number;
  position: Point;
  clip?: Rect;
  texturePixels?: TexturePixels;
};

/** The receiver keeps the definitions, so each is sent once. */
export type RasterRequest = {
  definitions: Map<number, DrawableDefinition>;
  blocks: Block<PlacedDefinition>[];
  /** Freed after `blocks`, which can still use them. */
  evictedDefinitionIds: number[];
};
