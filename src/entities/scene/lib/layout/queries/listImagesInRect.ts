import { getNodeImage, type NodeImage } from '@abstract/records/images';

import {
  getDistanceToRect,
  getRectCenter,
  rectsIntersect,
} from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import type { Scene } from '../types';
import { listSceneNodes } from './findNodes';

/** Returns the images of the nodes in `rect`, from its centre outward. */
export function listImagesInRect({ root }: Scene, rect: Rect): NodeImage[] {
  const center = getRectCenter(rect);
  return listSceneNodes(
    root,
    ({ treeNode, subtreeBounds }) =>
      treeNode.subtree.imageCount > 0 && rectsIntersect(subtreeBounds, rect),
  )
    .filter(node => node.treeNode.record.imageId && rectsIntersect(node, rect))
    .sort(
      (first, second) =>
        getDistanceToRect(center, first) - getDistanceToRect(center, second),
    )
    .flatMap(node => getNodeImage(node.treeNode.record) ?? []);
}
