import type { MapDocument } from '@abstract/records/types';
import { MAX_IMPORT_BYTE_COUNT } from '@shared/config/fileFormats';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { convertSourceOutline } from '@shared/lib/outline/convertSourceOutline';
import type { ParsedOutline, SourceOutline } from '@shared/lib/outline/types';
import type { InputFile } from '@shared/services/files/types';

import { getExtension } from './detectTextFormat';
import {
  listBackupImages,
  readImageAllowance,
  restoreImages,
} from './images/exportedImages';
import { storeSourceImages } from './images/storeSourceImages';
import type { ImageImportContext } from './images/types';
import { parseTextFile } from './parseTextFile';
import { hasBackupHeader, isBackupArchive, readBackup } from './readBackup';
import { readArchive, unwrapArchive } from './readers/readArchive';
import { isZipArchive, openZipArchive } from './zipArchive';

export type DocumentSource = {
  mapCount: number;
  /** A backup parses its maps during iteration: those at `indices`, or all. */
  iterateDocuments: (indices?: number[]) => Iterable<MapDocument>;
};

export type FileContent = { unreadableImageCount?: number } & (
  | ({ kind: 'backup' } & DocumentSource)
  | { kind: 'export'; document: MapDocument }
  /** Each outline has one top-level node. */
  | { kind: 'outlines'; outlines: ParsedOutline[] }
);

const ARCHIVE_EXTENSIONS = ['zip', 'xmind', 'smmx', 'itmz', 'mmap'];

function convertOutlines(
  sources: SourceOutline[],
  fileName: string,
): FileContent {
  const baseName = getExtension(fileName)
    ? fileName.replace(/\.\w+$/, '')
    : fileName;
  // macOS and iOS report file names in decomposed form.
  const outlines = sources.map(source =>
    convertSourceOutline(source, baseName.normalize()),
  );
  if (!outlines[0]?.nodes.length) {
    throw new ParseError('empty', `file ${fileName} contains no node`);
  }
  return { kind: 'outlines', outlines };
}

/** Also stores the file's images. Throws `ParseError`. */
export async function parseImportFile(
  file: InputFile,
  context: ImageImportContext,
): Promise<FileContent> {
  if (
    file.byteCount > MAX_IMPORT_BYTE_COUNT &&
    !(await hasBackupHeader(file)) &&
    file.byteCount > MAX_IMPORT_BYTE_COUNT + (await readImageAllowance(file))
  ) {
    throw new ParseError(
      'sizeLimit',
      `byteCount ${file.byteCount} exceeds MAX_IMPORT_BYTE_COUNT ${MAX_IMPORT_BYTE_COUNT}`,
    );
  }
  const bytes = await file.readBytes();
  const extension = getExtension(file.name);
  if (!isZipArchive(bytes) && !ARCHIVE_EXTENSIONS.includes(extension)) {
    const content = await parseTextFile(bytes, extension);
    if ('images' in content) {
      const unreadableImageCount = await restoreImages(content.images, context);
      return {
        kind: 'export',
        document: content.document,
        unreadableImageCount,
      };
    }
    await storeSourceImages([content], null, context);
    return convertOutlines([content], file.name);
  }
  const archive = unwrapArchive(openZipArchive(bytes));
  if (isBackupArchive(archive)) {
    return {
      kind: 'backup',
      ...readBackup(archive, bytes.length),
      unreadableImageCount: await restoreImages(
        listBackupImages(archive),
        context,
      ),
    };
  }
  const sources = await readArchive(archive);
  await storeSourceImages(sources, archive, context);
  return convertOutlines(sources, file.name);
}
