import { fromByteArray, toByteArray } from 'base64-js';

import type { InputFile } from '@shared/services/files/types';

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png'] as const;

export type ImageFile = {
  mimeType: (typeof IMAGE_MIME_TYPES)[number];
  bytes: Uint8Array;
};

export function encodeDataUri({ mimeType, bytes }: ImageFile): string {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}

/** `uri` is a result of `encodeDataUri`. */
export function decodeDataUri(uri: string): ImageFile {
  return {
    mimeType: uri.startsWith('data:image/png') ? 'image/png' : 'image/jpeg',
    bytes: toByteArray(uri.slice(uri.indexOf(',') + 1)),
  };
}

/** Accepts the line breaks and missing padding of other programs' base64. */
export function createDataUriFile(uri: string, name = ''): InputFile {
  const base64 = uri.slice(uri.indexOf(',') + 1).replace(/\s/g, '');
  const groupCount = Math.ceil(base64.length / 4);
  return {
    name,
    byteCount: 3 * groupCount,
    readBytes: maxByteCount =>
      Promise.resolve(
        toByteArray(base64.padEnd(4 * groupCount, '=')).slice(0, maxByteCount),
      ),
  };
}
