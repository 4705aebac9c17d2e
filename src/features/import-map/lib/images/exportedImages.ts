import { strFromU8 } from 'fflate';
import { imageDimensionsFromData } from 'image-dimensions';
import * as z from 'zod';

import { createIdSchema } from '@abstract/records/fields/commonFields';
import {
  MAX_IMAGE_BYTE_COUNT,
  MAX_IMAGE_COUNT,
  MAX_IMAGE_PIXEL_LENGTH,
} from '@abstract/records/limits';
import type { ImageStore } from '@entities/map/api/images/createImageStore';
import { storeImageFile } from '@entities/map/api/images/storeImageFile';
import { validateJson } from '@shared/lib/file-content/parseJson';
import {
  createDataUriFile,
  encodeDataUri,
  IMAGE_MIME_TYPES,
  type ImageFile,
} from '@shared/lib/images/dataUris';
import type { InputFile } from '@shared/services/files/types';

import type { ZipArchive } from '../zipArchive';
import { ignoreImageError } from './ignoreImageError';
import type { ExportedImages, ImageImportContext } from './types';

const HEADER_BYTE_COUNT = 64;
const IMAGE_ENTRY_PATTERN = /(?:^|\/)images\/([\w-]{1,64})\.(?:jpg|png)$/;
/** The signatures of EXIF, XMP, IPTC and PNG text. */
const METADATA_PATTERN = /Exif|eXIf|ns\.adobe\.com|Photoshop|tEXt|[iz]TXt/;

const imagesSchema = z.object({
  images: z
    .array(z.object({ id: createIdSchema(z), bytes: z.string() }))
    .default([]),
});

export function parseJsonImages(json: unknown): ExportedImages {
  return new Map(
    validateJson(imagesSchema, json).images.map(({ id, bytes }) => [
      id,
      createDataUriFile(`data:;base64,${bytes}`),
    ]),
  );
}

export function listBackupImages({
  entryNames,
  openEntry,
}: ZipArchive): ExportedImages {
  return new Map(
    entryNames.flatMap(name => {
      const imageId = IMAGE_ENTRY_PATTERN.exec(name)?.[1];
      const file = imageId && openEntry(name);
      return file ? [[imageId, file] as const] : [];
    }),
  );
}

/** Returns the bytes by which a JSON export with images may exceed the limit of a file. */
export async function readImageAllowance(file: InputFile): Promise<number> {
  const header = strFromU8(await file.readBytes(HEADER_BYTE_COUNT), true);
  return header.includes('"imageCount"')
    ? (MAX_IMAGE_COUNT * MAX_IMAGE_BYTE_COUNT * 4) / 3
    : 0;
}

/** Resolves to `null` unless `file` already meets the rules of a stored image. */
async function readConformingImage(file: InputFile): Promise<ImageFile | null> {
  const bytes =
    file.byteCount <= MAX_IMAGE_BYTE_COUNT && (await file.readBytes());
  const header = bytes && imageDimensionsFromData(bytes);
  const mimeType =
    header && IMAGE_MIME_TYPES.find(type => type === `image/${header.type}`);
  return mimeType &&
    Math.max(header.width, header.height) <= MAX_IMAGE_PIXEL_LENGTH &&
    !METADATA_PATTERN.test(strFromU8(bytes, true))
    ? { mimeType, bytes }
    : null;
}

/** A conforming image is not encoded again, which would lower its quality with each restore. */
async function restoreImage(
  imageStore: ImageStore,
  imageId: string,
  file: InputFile,
): Promise<void> {
  const image = await readConformingImage(file).catch(() => null);
  await (image
    ? imageStore.writeImage(imageId, encodeDataUri(image))
    : storeImageFile(imageStore, file, imageId));
}

/** Stores the images that the device lacks, and resolves to the count of unreadable ones. */
export async function restoreImages(
  images: ExportedImages,
  { imageStore, reportProgress }: ImageImportContext,
): Promise<number> {
  let unreadableCount = 0;
  for (const [imageId, file] of images) {
    await reportProgress();
    if (!(await imageStore.readImage(imageId))) {
      await restoreImage(imageStore, imageId, file).catch((error: unknown) => {
        ignoreImageError(error);
        unreadableCount++;
      });
    }
  }
  return unreadableCount;
}
