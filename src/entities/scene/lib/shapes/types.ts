import type { Point, Rect } from '../../model/types';
import type { Path } from '../geometry/paths';
import type { GlyphRun, TextEngine } from '../text/types';
import type { Paper } from './paper';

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
export type TextShape = Point & { runs: GlyphRun[]; color: string };

/** Scales, rotates (in radians), then translates its children. */
export type GroupShape = Point & {
  rotation?: number;
  scale?: number;
  children: Shape[];
};

/** `opacity` applies to each fill and stroke separately. */
export type Shape = (PathShape | TextShape | GroupShape) & { opacity?: number };

/** Each pass is drawn for all drawables before the next pass. */
export const DRAWING_PASSES = ['marker', 'ink', 'foreground'] as const;

export type DrawingPass = (typeof DRAWING_PASSES)[number];
type ShapesByPass = Partial<Record<DrawingPass, Shape[]>>;

/** The unit of culling and caching. */
export type Drawable = {
  /** Equal keys mean equal shapes. Independent of `position`. */
  key: string;
  /** The origin of the shapes in map space. */
  position: Point;
  /** Contains every painted pixel, in map space. */
  bounds: Rect;
  opacity?: number;
  /** The text that the shapes show. */
  text?: string;
  /** Shapes `text`. */
  textEngine?: TextEngine;
  createShapes: () => ShapesByPass;
  /** Names what is painted in `region` of map space; `null` for nothing. */
  getRegionKey?: (region: Rect) => string | null;
};

/** What one layer shows in a region. Without paper it is transparent. */
export type LayerContent = { paper: Paper | null; drawables: Drawable[] };
