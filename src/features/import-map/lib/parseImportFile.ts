import type { MapDocument } from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';
import { MAX_IMPORT_BYTE_COUNT } from '@shared/config/fileFormats';
import { decodeText } from '@shared/lib/file-content/decodeText';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { parseJson } from '@shared/lib/file-content/parseJson';
import {
  isZipArchive,
  openZipArchive,
} from '@shared/lib/file-content/zipArchive';
import { assertSourceSize } from '@shared/lib/outline/sourceNodes';
import type { ParsedOutline } from '@shared/lib/outline/types';
import type { InputFile } from '@shared/services/files/types';

import { parseMapJson } from './parseMapJson';
import {
  hasBackupHeader,
  isBackupArchive,
  listMapEntryNames,
  readBackupDocuments,
} from './readBackup';

export type DocumentSource = {
  mapCount: number;
  /** Each call iterates from the start. A backup is parsed during iteration. */
  iterateDocuments: () => Iterable<MapDocument>;
};

type FileContent = DocumentSource | { outlines: ParsedOutline[] };

async function parseArchive(bytes: Uint8Array): Promise<FileContent> {
  const archive = openZipArchive(bytes);
  if (isBackupArchive(archive)) {
    return {
      mapCount: listMapEntryNames(archive).length,
      iterateDocuments: () => readBackupDocuments(archive),
    };
  }
  const { parseXmind } = await import('@shared/lib/outline/parseXmind');
  return { outlines: parseXmind(archive) };
}

function parseJsonExport(text: string): FileContent {
  const document = parseMapJson(parseJson(text));
  const { nodes } = getTree(document);
  nodes.forEach(({ depth }) =>
    assertSourceSize({ nodeCount: nodes.length, depth }),
  );
  return { mapCount: 1, iterateDocuments: () => [document] };
}

/** Selects the parser by signature, then by extension. Throws `ParseError`. */
export async function parseImportFile(file: InputFile): Promise<FileContent> {
  if (
    file.byteCount > MAX_IMPORT_BYTE_COUNT &&
    !(await hasBackupHeader(file))
  ) {
    throw new ParseError(
      'sizeLimit',
      `byteCount ${file.byteCount} exceeds MAX_IMPORT_BYTE_COUNT ${MAX_IMPORT_BYTE_COUNT}`,
    );
  }
  const bytes = await file.readBytes();
  const hasExtension = (extensions: string) =>
    new RegExp(`\\.(?:${extensions})$`, 'i').test(file.name);
  if (isZipArchive(bytes) || hasExtension('xmind|zip')) {
    return parseArchive(bytes);
  }

  const text = decodeText(
    bytes,
    hasExtension('json|md|markdown|mm|opml|txt|xml')
      ? 'encoding'
      : 'unsupportedFormat',
  );
  if (!text.trim()) {
    return { outlines: [] };
  }
  if (
    /^\s*(?:%PDF-|\{\\rtf|<!doctype html|<html|<svg)/i.test(text) &&
    !hasExtension('md|markdown')
  ) {
    throw new ParseError(
      'unsupportedFormat',
      `file ${file.name} is not an outline`,
    );
  }
  if (/^\s*\{\s*"/.test(text) || hasExtension('json')) {
    return parseJsonExport(text);
  }
  if (
    /^\s*<(?:\?xml|opml|map)[\s>]/i.test(text) ||
    hasExtension('mm|opml|xml')
  ) {
    const { parseXmlOutline } =
      await import('@shared/lib/outline/parseXmlOutline');
    return { outlines: [parseXmlOutline(text)] };
  }
  const { parseTextOutline } =
    await import('@shared/lib/outline/parseTextOutline');
  return { outlines: [parseTextOutline(text, hasExtension('md|markdown'))] };
}
