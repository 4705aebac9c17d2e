import type { MapDocument } from '@abstract/records/types';
import { copyDocument } from '@entities/map/lib/copyDocument';
import { isPlusEntry } from '@entities/map/lib/isPlusEntry';
import { listRecordEntries } from '@entities/map/lib/mapDocument';
import { ParseError } from '@shared/lib/file-content/ParseError';
import type { OmissionKind } from '@shared/lib/outline/types';
import type { InputFile } from '@shared/services/files/types';

import {
  createOutlineDocument,
  type DocumentContext,
} from './createOutlineDocument';
import { parseImportFile, type DocumentSource } from './parseImportFile';

/** The documents have new ids. */
export type PreparedFile = DocumentSource & {
  fileName: string;
  containsPlusContent: boolean;
  omissions: OmissionKind[];
};

function assertNotEmpty(itemCount: number | undefined, fileName: string): void {
  if (!itemCount) {
    throw new ParseError('empty', `file ${fileName} contains no node`);
  }
}

/** Validates every map of `file`, so that a faulty file is refused whole. */
export async function prepareFile(
  file: InputFile,
  context: DocumentContext,
  reportProgress: (progress: number) => Promise<void>,
): Promise<PreparedFile> {
  const fileName = file.name;
  const content = await parseImportFile(file);

  if ('outlines' in content) {
    assertNotEmpty(content.outlines[0]?.nodes.length, fileName);
    const documents: MapDocument[] = [];
    for (const outline of content.outlines) {
      await reportProgress((documents.length + 0.5) / content.outlines.length);
      documents.push(await createOutlineDocument(outline, fileName, context));
    }
    return {
      fileName,
      mapCount: documents.length,
      iterateDocuments: () => documents,
      containsPlusContent: false,
      omissions: content.outlines.flatMap(outline => outline.omissions),
    };
  }

  let containsPlusContent = false;
  let validatedCount = 0;
  for (const document of content.iterateDocuments()) {
    containsPlusContent ||= listRecordEntries(document).some(isPlusEntry);
    await reportProgress(++validatedCount / content.mapCount);
  }
  assertNotEmpty(content.mapCount, fileName);
  return {
    fileName,
    mapCount: content.mapCount,
    *iterateDocuments() {
      for (const document of content.iterateDocuments()) {
        yield copyDocument(document, context.writeContext);
      }
    },
    containsPlusContent,
    omissions: [],
  };
}
