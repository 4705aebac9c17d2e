import { strFromU8 } from 'fflate';

import type { MapDocument } from '@abstract/records/types';
import {
  BACKUP_MANIFEST_NAME,
  MAX_IMPORT_BYTE_COUNT,
} from '@shared/config/fileFormats';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { parseJson } from '@shared/lib/file-content/parseJson';
import type { InputFile } from '@shared/services/files/types';

import { decodeText } from './decodeText';
import { assertSchemaVersion, parseMapJson } from './parseMapJson';
import { isZipArchive, type ZipArchive } from './zipArchive';

/** Covers the header and name of the first ZIP entry. */
const HEADER_BYTE_COUNT = 64;
/** The random ids in a map keep its ratio near 10, and below 50 for repeated text. */
const MAX_COMPRESSION_RATIO = 60;
/** Allows a parent directory, and excludes macOS's `._` files, for a re-zipped backup. */
const MAP_ENTRY_PATTERN = /(?:^|\/)maps\/[^./][^/]*\.json$/;

function isManifestEntry(entryName: string): boolean {
  return `/${entryName}`.endsWith(`/${BACKUP_MANIFEST_NAME}`);
}

export async function hasBackupHeader(file: InputFile): Promise<boolean> {
  const header = await file.readBytes(HEADER_BYTE_COUNT);
  return (
    isZipArchive(header) &&
    strFromU8(header, true).includes(BACKUP_MANIFEST_NAME)
  );
}

export function isBackupArchive({ entryNames }: ZipArchive): boolean {
  return entryNames.some(isManifestEntry);
}

function parseEntry<Result>(
  { name, content }: { name: string; content: Uint8Array },
  parseValue: (json: unknown) => Result,
): Result {
  try {
    return parseValue(parseJson(decodeText(content, 'corrupt')));
  } catch (error) {
    if (!(error instanceof ParseError) || error.reason === 'newerVersion') {
      throw error;
    }
    const reason =
      error.reason === 'unsupportedFormat' ? 'corrupt' : error.reason;
    throw new ParseError(reason, error.message, { entryName: name });
  }
}

/** Parses one map at a time, so that memory use does not grow with the library. */
export function readBackup(
  { entryNames, readEntries }: ZipArchive,
  archiveByteCount: number,
) {
  for (const entry of readEntries(entryNames.filter(isManifestEntry))) {
    parseEntry(entry, assertSchemaVersion);
  }
  const mapEntryNames = entryNames.filter(name => MAP_ENTRY_PATTERN.test(name));
  if (mapEntryNames.length === 0) {
    throw new ParseError('empty', 'the backup contains no map');
  }
  const maxByteCount = Math.max(
    MAX_IMPORT_BYTE_COUNT,
    archiveByteCount * MAX_COMPRESSION_RATIO,
  );
  return {
    mapCount: mapEntryNames.length,
    *iterateDocuments(indices?: number[]): Iterable<MapDocument> {
      const names = indices?.flatMap(index => mapEntryNames[index] ?? []);
      for (const entry of readEntries(names ?? mapEntryNames, maxByteCount)) {
        yield parseEntry(entry, parseMapJson);
      }
    },
  };
}
