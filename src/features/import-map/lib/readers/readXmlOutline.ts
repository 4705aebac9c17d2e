import { ParseError } from '@shared/lib/file-content/ParseError';
import type { SourceOutline } from '@shared/lib/outline/types';
import { findRootName } from '@shared/lib/outline/xml/parseXml';
import { readOpml } from '@shared/lib/outline/xml/readOpml';

import { readFreeMind } from './readFreeMind';
import { readIThoughts } from './readIThoughts';
import { readMindManager } from './readMindManager';
import { readSimpleMind } from './readSimpleMind';

const readersByRootName = new Map([
  ['opml', readOpml],
  ['map', readFreeMind],
  ['ithoughts', readIThoughts],
  ['simplemind-mindmaps', readSimpleMind],
]);
const MIND_MANAGER_PATTERN =
  /^(?:<\?[^>]*>)?\s*<(?:\w+:)?Map\s[^>]*mindjet\.com/;
/** Some outliners declare ISO-8859-1 above UTF-8, which decodes to `Ã©` for `é`. */
const MISDECLARED_TEXT_PATTERN =
  /^\s*<\?xml[^>]*8859-1[^]*?(?:[ÂÃÐ][\xA0-\xBF]|â€|[ã-é][\x81-\xBF]{2})/;

/** Selects the reader by the document element. */
export function readXmlOutline(text: string): SourceOutline {
  const rootName = findRootName(text);
  const readOutline = MIND_MANAGER_PATTERN.test(text)
    ? readMindManager
    : readersByRootName.get(rootName ?? '');
  if (!readOutline) {
    throw new ParseError(
      rootName ? 'unsupportedFormat' : 'corrupt',
      `no reader accepts document element ${rootName}`,
    );
  }
  if (MISDECLARED_TEXT_PATTERN.test(text)) {
    throw new ParseError(
      'encodingDeclaration',
      'UTF-8 text declares ISO-8859-1',
    );
  }
  return readOutline(text);
}
