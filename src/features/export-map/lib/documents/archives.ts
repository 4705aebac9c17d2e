import { strToU8, type Zippable, zipSync } from 'fflate';

import { type ImageReader, listImageIds } from '@abstract/records/images';
import type { MapTree, TreeNode } from '@abstract/records/tree';
import { decodeDataUri } from '@shared/lib/images/dataUris';

import { runSteps } from '../encoders/runSteps';
import type { ProgressOptions } from '../encoders/types';

export type ArchiveOptions = ProgressOptions & { imageStore: ImageReader };

/** The path and content of each image that the device has, by image id. */
export type ArchiveImages = Map<string, { path: string; bytes: Uint8Array }>;

const NODES_PER_STEP = 250;

/** Reads the images of `tree`, and then calls `visitNode` for each node in pre-order. */
export async function traverseTree(
  { nodes }: MapTree,
  imageDirectory: string,
  visitNode: (node: TreeNode, imagePath: string | undefined) => void,
  options: ArchiveOptions,
): Promise<ArchiveImages> {
  const images: ArchiveImages = new Map();
  const imageIds = listImageIds(nodes.map(({ record }) => record));

  const readImage = async (imageId: string) => {
    const uri = await options.imageStore.readImage(imageId);
    if (uri) {
      const { mimeType, bytes } = decodeDataUri(uri);
      const extension = mimeType === 'image/png' ? 'png' : 'jpg';
      const path = `${imageDirectory}/image${images.size + 1}.${extension}`;
      images.set(imageId, { path, bytes });
    }
  };
  const visitBatch = (batchIndex: number) =>
    nodes
      .slice(batchIndex * NODES_PER_STEP, (batchIndex + 1) * NODES_PER_STEP)
      .forEach(node =>
        visitNode(node, images.get(node.record.imageId ?? '')?.path),
      );

  await runSteps(
    imageIds.length + Math.ceil(nodes.length / NODES_PER_STEP),
    index => {
      const imageId = imageIds[index];
      return imageId ? readImage(imageId) : visitBatch(index - imageIds.length);
    },
    options,
  );
  return images;
}

/** Returns a ZIP file. Images are compressed already, so they are stored. */
export function createArchive(
  textsByPath: Record<string, string>,
  images: ArchiveImages,
): Uint8Array {
  const entries: Zippable = {};
  for (const [path, text] of Object.entries(textsByPath)) {
    entries[path] = strToU8(text);
  }
  for (const { path, bytes } of images.values()) {
    entries[path] = [bytes, { level: 0 }];
  }
  return zipSync(entries, { level: 3 });
}

export function listNoteTexts({ decorations }: TreeNode): string[] {
  return decorations.flatMap(
    record => (record.kind === 'note' && record.text) || [],
  );
}
