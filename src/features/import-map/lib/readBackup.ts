import { strFromU8 } from 'fflate';

import type { MapDocument } from '@abstract/records/types';
import { BACKUP_MANIFEST_NAME } from '@shared/config/fileFormats';
import { decodeText } from '@shared/lib/file-content/decodeText';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { parseJson } from '@shared/lib/file-content/parseJson';
import {
  isZipArchive,
  type ZipArchive,
} from '@shared/lib/file-content/zipArchive';
import type { InputFile } from '@shared/services/files/types';

import { assertSchemaVersion, parseMapJson } from './parseMapJson';

/** Covers the header and name of the first ZIP entry. */
const HEADER_BYTE_COUNT = 64;
/** Above the longest string of a JavaScript engine, so the app cannot write more. */
const MAX_ENTRY_BYTE_COUNT = 600 * 1024 * 1024;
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

export function listMapEntryNames({ entryNames }: ZipArchive): string[] {
  return entryNames.filter(name => MAP_ENTRY_PATTERN.test(name));
}

/** Parses one map at a time, so that memory use does not grow with the library. */
export function* readBackupDocuments(
  archive: ZipArchive,
): Iterable<MapDocument> {
  const entryNames = [
    ...archive.entryNames.filter(isManifestEntry),
    ...listMapEntryNames(archive),
  ];
  for (const { name, content } of archive.readEntries(
    entryNames,
    MAX_ENTRY_BYTE_COUNT,
  )) {
    try {
      const json = parseJson(decodeText(content, 'corrupt'));
      if (isManifestEntry(name)) {
        assertSchemaVersion(json);
      } else {
        yield parseMapJson(json);
      }
    } catch (error) {
      throw error instanceof ParseError && error.reason !== 'newerVersion'
        ? new ParseError('corrupt', error.message, { entryName: name })
        : error;
    }
  }
}
