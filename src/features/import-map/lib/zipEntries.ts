import { buf as computeCrc32 } from 'crc-32';
import { strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';

import { ParseError, runDecoder } from '@shared/lib/file-content/ParseError';

type EntryHeader = { byteCount: number; crc32: number; isEncrypted: boolean };

const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  byteCount: 46,
  flagsOffset: 8,
  crc32Offset: 16,
};
const ENCRYPTED_FLAG = 1;
/** Stored and deflated. */
const COMPRESSION_METHODS = [0, 8];

function normalizeEntryName(name: string): string {
  return name
    .replace(/\\/g, '/')
    .replace(/^(?:\.?\/)+/, '')
    .normalize();
}

function unzipEntries(
  bytes: Uint8Array,
  filter: (entry: UnzipFileInfo) => boolean,
) {
  // macOS writes UTF-8 names without the flag that declares them.
  return runDecoder('corrupt', () =>
    unzipSync(bytes, { filter, filenameDecoder: strFromU8 }),
  );
}

/** fflate exposes neither the checksum nor the flags, so they are read from the directory. */
export function readEntryHeaders(bytes: Uint8Array): Map<string, EntryHeader> {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(bytes, entry => {
    entries.push(entry);
    return false;
  });
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const offsets: number[] = [];
  for (
    let offset = bytes.length - DIRECTORY_HEADER.byteCount;
    offset >= 0 && offsets.length < entries.length;
    offset--
  ) {
    if (view.getUint32(offset, true) === DIRECTORY_HEADER.signature) {
      offsets.push(offset);
    }
  }
  const headersByName = new Map<string, EntryHeader>();
  for (const entry of entries) {
    const name = normalizeEntryName(entry.name);
    const offset = offsets.pop();
    if (offset === undefined || headersByName.has(name)) {
      throw new ParseError('corrupt', `ZIP entry ${name} has no unique header`);
    }
    headersByName.set(name, {
      byteCount: entry.originalSize,
      crc32: view.getInt32(offset + DIRECTORY_HEADER.crc32Offset, true),
      isEncrypted: Boolean(
        view.getUint8(offset + DIRECTORY_HEADER.flagsOffset) & ENCRYPTED_FLAG,
      ),
    });
  }
  return headersByName;
}

/** Returns the entries `names` in order, each verified against its header. */
export function inflateEntries(
  bytes: Uint8Array,
  headersByName: Map<string, EntryHeader>,
  names: Set<string>,
) {
  const contents = unzipEntries(bytes, ({ name, compression }) => {
    const isSelected = names.has(normalizeEntryName(name));
    if (isSelected && !COMPRESSION_METHODS.includes(compression)) {
      throw new ParseError(
        'unsupportedFormat',
        `ZIP entry ${name} has compression method ${compression}`,
      );
    }
    return isSelected;
  });
  const contentsByName = new Map(
    Object.entries(contents).map(([name, content]) => [
      normalizeEntryName(name),
      content,
    ]),
  );
  return Array.from(names, name => {
    const content = contentsByName.get(name);
    if (!content || computeCrc32(content) !== headersByName.get(name)?.crc32) {
      throw new ParseError(
        'corrupt',
        `ZIP entry ${name} does not have its declared CRC-32`,
      );
    }
    return { name, content };
  });
}
