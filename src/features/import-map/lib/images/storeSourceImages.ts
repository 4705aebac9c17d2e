import { createImageFields, type ImageFields } from '@abstract/records/images';
import { MAX_IMAGE_COUNT } from '@abstract/records/limits';
import { storeImageFile } from '@entities/map/api/images/storeImageFile';
import { createDataUriFile } from '@shared/lib/images/dataUris';
import type { SourceImage, SourceOutline } from '@shared/lib/outline/types';

import type { ZipArchive } from '../zipArchive';
import { ignoreImageError } from './ignoreImageError';
import type { ImageImportContext } from './types';

function listSourceImages({ document }: SourceOutline): SourceImage[] {
  const images: SourceImage[] = [];
  const stack = [document];
  for (let node = stack.pop(); node; node = stack.pop()) {
    node.images.forEach(image => images.push(image));
    [...node.children].reverse().forEach(child => stack.push(child));
  }
  return images;
}

/**
 * Stores the images that are embedded as data URIs or entries of `archive`,
 * and sets their `fields`. No other URI is read.
 */
export async function storeSourceImages(
  sources: SourceOutline[],
  archive: ZipArchive | null,
  { imageStore, reportProgress }: ImageImportContext,
): Promise<void> {
  const fieldsByUri = new Map<string, ImageFields | undefined>();

  async function storeImage(uri: string): Promise<ImageFields | undefined> {
    const file = uri.startsWith('data:')
      ? createDataUriFile(uri)
      : archive?.openEntry(uri);
    if (!file) {
      return undefined;
    }
    await reportProgress();
    const image = await storeImageFile(imageStore, file).catch(
      ignoreImageError,
    );
    return image ? createImageFields(image) : undefined;
  }

  for (const source of sources) {
    let imageCount = 0;
    for (const image of listSourceImages(source)) {
      if (!fieldsByUri.has(image.uri)) {
        fieldsByUri.set(image.uri, await storeImage(image.uri));
      }
      image.fields = fieldsByUri.get(image.uri);
      if (image.fields && ++imageCount === MAX_IMAGE_COUNT) {
        break;
      }
    }
  }
}
