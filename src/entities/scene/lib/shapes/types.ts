import type { NodeImage } from '@abstract/records/images';

import type { Path } from '../geometry/paths';
import type { Point, Rect, Size } from '../geometry/types';
import type { MeasureContext } from '../layout/types';
import type { GlyphRun, TextEngine } from '../text/types';

/** Strokes have round caps and joins. */
export type PathShape = {
  /** A string is SVG path data. */
  path: Path | string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dashPattern?: number[];
  /** Blends the stroke by multiplication, so that ink under it stays dark. */
  isMultiplied?: boolean;
};

/** One line of text. `x` and `y` are the left end of its baseline. */
export type TextShape = Point & {
  runs: GlyphRun[];
  /** Glyphs that are in no font file, relative to `x` and `y`. */
  pathGlyphs?: GroupShape[];
  color: string;
};

/** Scales, rotates (in radians), then translates its children. */
export type GroupShape = Point & {
  rotation?: number;
  scale?: number;
  /** Centred on the origin. `children` are drawn only when the image is missing. */
  image?: NodeImage;
  children: Shape[];
};

/** `opacity` applies to each fill and stroke separately. */
export type Shape = (PathShape | TextShape | GroupShape) & { opacity?: number };

export type DecorationShapeOptions = {
  scene: MeasureContext;
  seed: number;
  /** The size of the decoration's bounds. */
  size: Size;
  /** Omits the text. */
  isEdited?: boolean;
};

/** Each pass is drawn for all drawables before the next pass. */
export const DRAWING_PASSES = [
  'edge',
  'marker',
  'ink',
  'foreground',
  'label',
] as const;

export type DrawingPass = (typeof DRAWING_PASSES)[number];
export type ShapesByPass = Partial<Record<DrawingPass, Shape[]>>;

/** The unit of culling and caching. */
export type Drawable = {
  /** Equal keys mean equal shapes. Independent of `position`. */
  key: string;
  /** The origin of the shapes in map space. */
  position: Point;
  /** Contains every painted pixel, in map space. */
  bounds: Rect;
  /** Limits painting on the canvas, in map space. Not a part of `key`. */
  clip?: Rect;
  opacity?: number;
  /** The text that the shapes show. */
  text?: string;
  /** Shapes `text`. */
  textEngine?: TextEngine;
  /** The image that the shapes show. */
  image?: NodeImage;
  createShapes: () => ShapesByPass;
  /** Names what is painted in `region` of map space; `null` for nothing. */
  getRegionKey?: (region: Rect) => string | null;
};
