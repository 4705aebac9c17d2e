import {
  createImageFields,
  getNodeImage,
  type NodeImage,
} from '@abstract/records/images';
import { insertOutline } from '@entities/map/model/commands/insertNodes';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { getLiveNode } from '@entities/map/model/commands/recordChanges';
import type { MapCommand } from '@entities/map/model/commands/types';
import type { Point } from '@entities/scene/lib/geometry/types';

export const MIN_LONGER_LENGTH = 80;

export const getImageLength = ({ width, height }: NodeImage) =>
  Math.max(width, height);

/** A replacement keeps the longer side of the previous image. */
export function setNodeImage(nodeId: string, image: NodeImage): MapCommand {
  return context => {
    const previousImage = getNodeImage(getLiveNode(context, nodeId).record);
    const length = previousImage ? getImageLength(previousImage) : undefined;
    return updateNode(nodeId, createImageFields(image, length))(context);
  };
}

/** Scales `image` by the component of `offset` along its diagonal. */
export function translateImageCorner(
  { nodeId, image }: { nodeId: string; image: NodeImage },
  offset: Point,
): MapCommand {
  const { width, height } = image;
  const scale =
    1 + (offset.x * width + offset.y * height) / (width ** 2 + height ** 2);
  const length = Math.max(MIN_LONGER_LENGTH, scale * getImageLength(image));
  return updateNode(nodeId, createImageFields(image, length));
}

export function removeNodeImage(nodeId: string): MapCommand {
  return updateNode(nodeId, {
    imageId: undefined,
    imageWidth: undefined,
    imageHeight: undefined,
  });
}

export function addImageNodes(
  parentId: string,
  images: NodeImage[],
): MapCommand {
  const nodes = images.map(image => ({
    text: '',
    children: [],
    ...createImageFields(image),
  }));
  return insertOutline({ parentId, outline: { nodes, relations: [] } });
}
