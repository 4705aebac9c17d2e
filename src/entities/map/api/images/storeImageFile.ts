import type { NodeImage } from '@abstract/records/images';
import { createId } from '@shared/lib/createId';
import { convertImageFile } from '@shared/lib/images/convertImageFile';
import { encodeDataUri } from '@shared/lib/images/dataUris';
import type { InputFile } from '@shared/services/files/types';

import type { ImageStore } from './createImageStore';

/** Re-encodes and stores `file`. The size of the result is in pixels. */
export async function storeImageFile(
  imageStore: ImageStore,
  file: InputFile,
  id = createId(),
): Promise<NodeImage> {
  const image = await convertImageFile(file);
  await imageStore.writeImage(id, encodeDataUri(image));
  return { id, width: image.width, height: image.height };
}
