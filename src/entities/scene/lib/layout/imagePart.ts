import type { NodeImage } from '@abstract/records/images';

import { convertToRadians } from '../geometry/points';
import type { Size } from '../geometry/types';

export type ImagePart = {
  kind: 'image';
  slot: 'above';
  size: Size;
  image: NodeImage;
};

export const IMAGE_BORDER_WIDTH = 6;
export const IMAGE_ROTATION = convertToRadians(-3);
/** The distance that the tapes extend above and beside the print. */
export const TAPE_OVERHANG = 14;

/** Returns the size of the rotated print with its border and tapes. */
function measureImagePart(image: NodeImage): Size {
  const width = image.width + 2 * IMAGE_BORDER_WIDTH;
  const height = image.height + 2 * IMAGE_BORDER_WIDTH;
  const slope = Math.abs(Math.sin(IMAGE_ROTATION));
  return {
    width: 2 * Math.ceil((width + height * slope) / 2 + TAPE_OVERHANG),
    height: Math.ceil(height + width * slope) + TAPE_OVERHANG,
  };
}

export function createImagePart(image: NodeImage): ImagePart {
  return { kind: 'image', slot: 'above', size: measureImagePart(image), image };
}
