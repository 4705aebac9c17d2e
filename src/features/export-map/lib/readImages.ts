import type { ImageReader } from '@abstract/records/images';

/** Resolves to the data URIs, by id, of those of `imageIds` that the device has. */
export async function readImages(
  imageStore: ImageReader | undefined,
  imageIds: string[],
): Promise<Map<string, string>> {
  const imageUris = new Map<string, string>();
  for (const imageId of new Set(imageIds)) {
    const uri = await imageStore?.readImage(imageId);
    if (uri) {
      imageUris.set(imageId, uri);
    }
  }
  return imageUris;
}
