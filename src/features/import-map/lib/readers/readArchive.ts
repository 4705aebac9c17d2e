import { ParseError } from '@shared/lib/file-content/ParseError';
import type { SourceOutline } from '@shared/lib/outline/types';

import { openZipArchive, type ZipArchive } from '../zipArchive';

const XMIND_ENTRY_NAMES = ['content.json', 'content.xml'];
/** The documents of SimpleMind, iThoughts and MindManager. */
const XML_ENTRY_NAMES = ['document/mindmap.xml', 'mapdata.xml', 'Document.xml'];

/** Notion wraps its export in a second archive. */
export function unwrapArchive(archive: ZipArchive): ZipArchive {
  const { entryNames, readEntries } = archive;
  const isWrapper = entryNames.length === 1 && entryNames[0]?.endsWith('.zip');
  const [innerEntry] = isWrapper ? readEntries(entryNames) : [];
  return innerEntry ? openZipArchive(innerEntry.content) : archive;
}

/** Selects the reader by the names of the entries, and returns one outline per map. */
export async function readArchive(
  archive: ZipArchive,
): Promise<SourceOutline[]> {
  const { entryNames, readText } = archive;
  if (entryNames.some(name => XMIND_ENTRY_NAMES.includes(name))) {
    const { readXmind } = await import('./xmind/readXmind');
    return readXmind(archive);
  }
  const xmlEntryName = entryNames.find(name => XML_ENTRY_NAMES.includes(name));
  if (xmlEntryName) {
    const { readXmlOutline } = await import('./readXmlOutline');
    return [readXmlOutline(readText(xmlEntryName) ?? '')];
  }
  if (entryNames.some(name => /\.(?:md|markdown)$/i.test(name))) {
    const { readMarkdownArchive } = await import('./readMarkdownArchive');
    return [readMarkdownArchive(archive)];
  }
  throw new ParseError(
    'unsupportedFormat',
    'no reader accepts the ZIP entries',
  );
}
