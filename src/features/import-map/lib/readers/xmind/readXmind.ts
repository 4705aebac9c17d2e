import { ParseError } from '@shared/lib/file-content/ParseError';
import type { SourceOutline } from '@shared/lib/outline/types';

import type { ZipArchive } from '../../zipArchive';
import { convertSheet } from './convertSheet';
import { readJsonSheets } from './readJsonSheets';
import { readXmlSheets } from './readXmlSheets';

const MANIFEST_NAMES = ['manifest.json', 'META-INF/manifest.xml'];

/** Returns one outline per sheet. */
export function readXmind({ readText }: ZipArchive): SourceOutline[] {
  if (
    MANIFEST_NAMES.some(name => readText(name)?.includes('encryption-data'))
  ) {
    throw new ParseError('encrypted', 'the manifest contains encryption-data');
  }
  // Beside content.json, content.xml is only a warning for old Xmind versions.
  const json = readText('content.json');
  const sheets =
    json === undefined
      ? readXmlSheets(
          readText('content.xml') ?? '',
          readText('comments.xml'),
          readText('styles.xml'),
        )
      : readJsonSheets(json);
  if (sheets.length === 0) {
    throw new ParseError(
      'unsupportedFormat',
      'archive contains no Xmind sheet',
    );
  }
  return sheets.map(convertSheet);
}
