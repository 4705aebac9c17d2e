import { unzipSync } from 'fflate';

import { MAX_IMPORT_BYTE_COUNT } from '@shared/config/fileFormats';

import { ParseError, runDecoder } from './ParseError';

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const FLAGS_OFFSET = 6;
const ENCRYPTED_FLAG = 1;
/** Each `unzipSync` call scans the whole directory, so entries are read in batches. */
const BATCH_BYTE_COUNT = 16 * 1024 * 1024;

export type ZipArchive = {
  entryNames: string[];
  /** Decompresses entries on demand. Refuses one over `maxByteCount` beforehand. */
  readEntries: (
    entryNames: string[],
    maxByteCount?: number,
  ) => Iterable<{ name: string; content: Uint8Array }>;
};

export function isZipArchive(bytes: Uint8Array): boolean {
  return LOCAL_HEADER_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

export function openZipArchive(bytes: Uint8Array): ZipArchive {
  if ((bytes[FLAGS_OFFSET] ?? 0) & ENCRYPTED_FLAG) {
    throw new ParseError('encrypted', 'the first ZIP entry is encrypted');
  }
  const byteCountsByName = new Map<string, number>();
  runDecoder('corrupt', () =>
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        if (byteCountsByName.has(name)) {
          throw new Error(`ZIP entry name ${name} is not unique`);
        }
        byteCountsByName.set(name, originalSize);
        return false;
      },
    }),
  );

  function* readBatch(names: Set<string>) {
    const contents = runDecoder('corrupt', () =>
      unzipSync(bytes, { filter: ({ name }) => names.has(name) }),
    );
    for (const name of names) {
      const content = contents[name];
      if (!content || content.length !== byteCountsByName.get(name)) {
        throw new ParseError(
          'corrupt',
          `ZIP entry ${name} does not have its declared size`,
        );
      }
      yield { name, content };
    }
  }

  function* readEntries(
    entryNames: string[],
    maxByteCount = MAX_IMPORT_BYTE_COUNT,
  ) {
    let batch = new Set<string>();
    let batchByteCount = 0;
    for (const [index, name] of entryNames.entries()) {
      const byteCount = byteCountsByName.get(name) ?? 0;
      if (byteCount > maxByteCount) {
        throw new ParseError(
          'sizeLimit',
          `byteCount ${byteCount} of ZIP entry ${name} exceeds maxByteCount ${maxByteCount}`,
        );
      }
      batch.add(name);
      batchByteCount += byteCount;
      if (
        batchByteCount >= BATCH_BYTE_COUNT ||
        index === entryNames.length - 1
      ) {
        yield* readBatch(batch);
        batch = new Set();
        batchByteCount = 0;
      }
    }
  }

  return { entryNames: [...byteCountsByName.keys()], readEntries };
}
