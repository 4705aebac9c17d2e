type Bounds = Record<'left' | 'top' | 'right' | 'bottom', number>;

export type TouchSource = {
  kind: 'touch';
  x: number;
  y: number;
  /** The bounds of the pressed control, in the coordinates of `x` and `y`. */
  bounds?: Bounds;
};

/** How a press was made. `direct` is a key, a screen reader or a script. */
export type PressSource =
  TouchSource | { kind: 'mouse'; clickCount: number } | { kind: 'direct' };
