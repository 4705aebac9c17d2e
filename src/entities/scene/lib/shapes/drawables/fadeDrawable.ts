import { colord } from 'colord';

import type { PaperColor } from '@abstract/records/types';
import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';

import { type Drawable, DRAWING_PASSES, type Shape } from '../types';

function blendColor(color: string, background: string, opacity: number) {
  const top = colord(color).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (name: 'r' | 'g' | 'b') =>
    top[name] * opacity + bottom[name] * (1 - opacity);
  return colord({
    r: blendChannel('r'),
    g: blendChannel('g'),
    b: blendChannel('b'),
    a: top.a,
  }).toHex();
}

/** Paths are blended with the paper, since translucent ones would show their overlaps. */
function fadeShape(shape: Shape, paper: string, opacity: number): Shape {
  if ('children' in shape && !shape.image) {
    return {
      ...shape,
      children: shape.children.map(child => fadeShape(child, paper, opacity)),
    };
  }
  if ('path' in shape && !shape.isMultiplied) {
    const { fill, stroke } = shape;
    return {
      ...shape,
      fill: fill && blendColor(fill, paper, opacity),
      stroke: stroke && blendColor(stroke, paper, opacity),
    };
  }
  return { ...shape, opacity: (shape.opacity ?? 1) * opacity };
}

/** Returns `drawable` as it looks at `opacity` on the paper. */
export function fadeDrawable(
  drawable: Drawable,
  paperColor: PaperColor,
  opacity: number,
): Drawable {
  const paper = PAPER_COLOR_VALUES[paperColor];
  const { getRegionKey } = drawable;
  const prefix = `faded ${paperColor} ${opacity} `;
  return {
    ...drawable,
    key: prefix + drawable.key,
    getRegionKey:
      getRegionKey && (region => getRegionKey(region)?.concat(prefix) ?? null),
    createShapes: () =>
      Object.fromEntries(
        Object.entries(drawable.createShapes()).map(([pass, shapes]) => [
          pass,
          shapes.map(shape => fadeShape(shape, paper, opacity)),
        ]),
      ),
  };
}

/** A faded path is opaque, so in a later pass it would cut the branches that it crosses. */
export function moveToFirstPass(drawable: Drawable): Drawable {
  return {
    ...drawable,
    createShapes() {
      const shapesByPass = drawable.createShapes();
      return { edge: DRAWING_PASSES.flatMap(pass => shapesByPass[pass] ?? []) };
    },
  };
}
