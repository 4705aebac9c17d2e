import { MAX_IMAGE_LENGTH, MIN_IMAGE_LENGTH } from './limits';
import { listSubtreeNodes, type TreeNode } from './tree';
import type { NodeRecord } from './types';

export type ImageFields = Required<
  Pick<NodeRecord, 'imageId' | 'imageWidth' | 'imageHeight'>
>;

/** An image with its size in map space, which it covers without distortion. */
export type NodeImage = { id: string; width: number; height: number };

export type ImageReader = {
  /** Resolves to a JPEG or PNG data URI, or to `null` when the device lacks the image. */
  readImage: (imageId: string) => Promise<string | null>;
  /** Reports each image that any tab stores. */
  subscribe: (listener: (imageId: string) => void) => () => void;
};

const DEFAULT_IMAGE_LENGTH = 156;

/** A merge of a removal and a replacement can leave `imageId` without a size. */
export function getNodeImage({
  imageId: id,
  imageWidth: width = DEFAULT_IMAGE_LENGTH,
  imageHeight: height = DEFAULT_IMAGE_LENGTH,
}: Partial<ImageFields>): NodeImage | null {
  return id ? { id, width, height } : null;
}

/** Returns the fields that show `image` with a longer side of `length`. */
export function createImageFields(
  { id, width, height }: NodeImage,
  length = DEFAULT_IMAGE_LENGTH,
): ImageFields {
  const scale = Math.min(length, MAX_IMAGE_LENGTH) / Math.max(width, height);
  const scaleLength = (value: number) =>
    Math.max(MIN_IMAGE_LENGTH, Math.round(value * scale));
  return {
    imageId: id,
    imageWidth: scaleLength(width),
    imageHeight: scaleLength(height),
  };
}

export function listImageIds(nodes: Iterable<Partial<ImageFields>>): string[] {
  const imageIds = new Set<string>();
  for (const { imageId } of nodes) {
    if (imageId) {
      imageIds.add(imageId);
    }
  }
  return [...imageIds];
}

export function listSubtreeImageIds(roots: readonly TreeNode[]): string[] {
  const hasImages = ({ subtree }: TreeNode) => subtree.imageCount > 0;
  return listImageIds(
    roots
      .flatMap(root => listSubtreeNodes(root, hasImages))
      .map(({ record }) => record),
  );
}
