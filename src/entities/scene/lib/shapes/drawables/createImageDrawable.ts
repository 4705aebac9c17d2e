import { inflateRect, translateRect } from '../../geometry/rects';
import type { SceneNode } from '../../layout/types';
import { createImageShapes } from '../imageShapes';
import type { Drawable } from '../types';

/** Covers the shadow and the corners of the tapes. */
const IMAGE_PAINT_MARGIN = 8;

/** Separate from the node's drawable, so that typing does not repaint the image. */
export function createImageDrawable(node: SceneNode): Drawable | null {
  const part = node.metrics.box.parts.find(({ kind }) => kind === 'image');
  if (part?.kind !== 'image') {
    return null;
  }
  const { image } = part;
  const rect = translateRect(part.rect, node);
  // Ink and stickers go over an image, and only the root's fill goes under one.
  const pass = node.treeNode.depth > 0 ? 'edge' : 'foreground';
  return {
    key: `image ${image.id} ${image.width} ${image.height} ${pass}`,
    position: { x: rect.x, y: rect.y },
    bounds: inflateRect(rect, IMAGE_PAINT_MARGIN),
    image,
    createShapes: () => ({ [pass]: createImageShapes(image, rect) }),
  };
}
