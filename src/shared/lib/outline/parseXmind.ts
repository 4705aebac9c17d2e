import { decodeText } from '../file-content/decodeText';
import { ParseError } from '../file-content/ParseError';
import type { ZipArchive } from '../file-content/zipArchive';
import { convertSourceOutline } from './convertSourceOutline';
import type { ParsedOutline } from './types';
import { convertSheet } from './xmind/convertSheet';
import { readJsonSheets } from './xmind/readJsonSheets';
import { readXmlSheets } from './xmind/readXmlSheets';
import type { XmindSheet } from './xmind/types';

const MANIFEST_NAMES = ['manifest.json', 'META-INF/manifest.xml'];

function readSheets({ entryNames, readEntries }: ZipArchive): XmindSheet[] {
  const readText = (entryName: string) => {
    const [entry] = readEntries(entryNames.filter(name => name === entryName));
    return entry && decodeText(entry.content, 'corrupt');
  };

  if (
    MANIFEST_NAMES.some(name => readText(name)?.includes('encryption-data'))
  ) {
    throw new ParseError('encrypted', 'the manifest contains encryption-data');
  }
  // Beside content.json, content.xml is only a warning for old Xmind versions.
  const json = readText('content.json');
  if (json !== undefined) {
    return readJsonSheets(json);
  }
  const xml = readText('content.xml');
  if (xml !== undefined) {
    return readXmlSheets(xml, readText('comments.xml'));
  }
  return [];
}

/** Returns one outline per sheet. */
export function parseXmind(archive: ZipArchive): ParsedOutline[] {
  const sheets = readSheets(archive);
  if (sheets.length === 0) {
    throw new ParseError(
      'unsupportedFormat',
      'archive contains no Xmind sheet',
    );
  }
  return sheets.map(sheet => convertSourceOutline(convertSheet(sheet)));
}
