import type { NodeImage } from '@abstract/records/images';
import { INK_COLOR, SHADOW_COLOR } from '@shared/config/mapColors';

import { createPolygonPath } from '../geometry/paths';
import { ORIGIN } from '../geometry/points';
import type { Size } from '../geometry/types';
import {
  IMAGE_BORDER_WIDTH,
  IMAGE_ROTATION,
  TAPE_OVERHANG,
} from '../layout/imagePart';
import { createTapeShapes } from './createTapeShapes';
import type { Shape } from './types';

const TAPE = { width: 39, height: 14, color: '#F3D37A', rotation: 0.62 };
const PLACEHOLDER_COLOR = '#ECE8DD';
/** Hills and a sun, in a square of `ICON_LENGTH` around the origin. */
const ICON_PATH = 'M-15 11L-6-3L1 7L6 1L15 11ZM5-8a4 4 0 1 0 8 0a4 4 0 1 0-8 0';
const ICON_LENGTH = 40;

function createRectPath({ width, height }: Size, margin: number) {
  const x = width / 2 + margin;
  const y = height / 2 + margin;
  return createPolygonPath([
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ]);
}

function createPlaceholder(size: Size): Shape[] {
  return [
    { path: createRectPath(size, 0), fill: PLACEHOLDER_COLOR },
    {
      ...ORIGIN,
      scale: Math.min(1.3, Math.min(size.width, size.height) / ICON_LENGTH),
      opacity: 0.55,
      children: [{ path: ICON_PATH, stroke: INK_COLOR, strokeWidth: 1.5 }],
    },
  ];
}

/** Returns the print, the image and the tapes, each as one group within `partSize`. */
export function createImageShapes(image: NodeImage, partSize: Size): Shape[] {
  const transform = {
    x: partSize.width / 2,
    y: (partSize.height + TAPE_OVERHANG) / 2,
    rotation: IMAGE_ROTATION,
  };
  const path = createRectPath(image, IMAGE_BORDER_WIDTH);
  const tapes = [-1, 1].map(sign => ({
    x: sign * (image.width / 2 + 1),
    y: -image.height / 2 - 2,
    rotation: sign * TAPE.rotation,
    scale: Math.min(1, image.width / (2 * TAPE.width)),
    children: createTapeShapes(TAPE, TAPE.color),
  }));
  return [
    {
      ...transform,
      children: [
        { x: 1, y: 3, opacity: 0.14, children: [{ path, fill: SHADOW_COLOR }] },
        { path, fill: '#FFFFFF' },
        { path, stroke: SHADOW_COLOR, strokeWidth: 0.7, opacity: 0.22 },
      ],
    },
    { ...transform, image, children: createPlaceholder(image) },
    { ...transform, children: tapes },
  ];
}
