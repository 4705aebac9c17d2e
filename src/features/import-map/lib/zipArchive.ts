import { MAX_IMPORT_BYTE_COUNT } from '@shared/config/fileFormats';
import { ParseError } from '@shared/lib/file-content/ParseError';
import type { InputFile } from '@shared/services/files/types';

import { decodeText } from './decodeText';
import { inflateEntries, readEntryHeaders } from './zipEntries';

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Each `inflateEntries` call scans the whole directory, so entries are read in batches. */
const BATCH_BYTE_COUNT = 16 * 1024 * 1024;

export type ZipArchive = {
  /** Relative paths with `/` as the separator. */
  entryNames: string[];
  /** Decompresses entries on demand. Refuses a total over `maxByteCount` beforehand. */
  readEntries: (
    entryNames: string[],
    maxByteCount?: number,
  ) => Iterable<{ name: string; content: Uint8Array }>;
  /** Like `readText`, returns `undefined` when the archive has no such entry. */
  openEntry: (entryName: string) => InputFile | undefined;
  readText: (entryName: string) => string | undefined;
};

export function isZipArchive(bytes: Uint8Array): boolean {
  return LOCAL_HEADER_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

export function openZipArchive(bytes: Uint8Array): ZipArchive {
  const headersByName = readEntryHeaders(bytes);
  if ([...headersByName.values()].some(header => header.isEncrypted)) {
    throw new ParseError('encrypted', 'a ZIP entry is encrypted');
  }
  const getByteCount = (name: string) =>
    headersByName.get(name)?.byteCount ?? 0;

  function* readEntries(
    entryNames: string[],
    maxByteCount = MAX_IMPORT_BYTE_COUNT,
  ) {
    const byteCount = entryNames.reduce(
      (sum, name) => sum + getByteCount(name),
      0,
    );
    if (byteCount > maxByteCount) {
      throw new ParseError(
        'sizeLimit',
        `byteCount ${byteCount} of the ZIP entries exceeds maxByteCount ${maxByteCount}`,
      );
    }
    let batch = new Set<string>();
    let batchByteCount = 0;
    for (const [index, name] of entryNames.entries()) {
      batch.add(name);
      batchByteCount += getByteCount(name);
      if (
        batchByteCount >= BATCH_BYTE_COUNT ||
        index === entryNames.length - 1
      ) {
        yield* inflateEntries(bytes, headersByName, batch);
        batch = new Set();
        batchByteCount = 0;
      }
    }
  }

  return {
    entryNames: [...headersByName.keys()],
    readEntries,
    openEntry(entryName) {
      const name = entryName.normalize();
      const readBytes = (maxByteCount?: number) => {
        const [entry] = readEntries([name]);
        return Promise.resolve(
          (entry?.content ?? new Uint8Array()).subarray(0, maxByteCount),
        );
      };
      return headersByName.has(name)
        ? { name, byteCount: getByteCount(name), readBytes }
        : undefined;
    },
    readText(name) {
      const [entry] = readEntries(headersByName.has(name) ? [name] : []);
      return entry && decodeText(entry.content, 'corrupt');
    },
  };
}
