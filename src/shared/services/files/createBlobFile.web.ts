import type { InputFile } from './types';

export function createBlobFile(blob: Blob & { name?: string }): InputFile {
  return {
    name: blob.name ?? '',
    byteCount: blob.size,
    readBytes: async maxByteCount =>
      new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer()),
  };
}
