// Coordinates are in map space: pixels at zoom 1, with y pointing down.
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;
export type CubicCurve = [Point, Point, Point, Point];

/** `screen = map * zoom + (x, y)`. */
export type Viewport = { x: number; y: number; zoom: number };
