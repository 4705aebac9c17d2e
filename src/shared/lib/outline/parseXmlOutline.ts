import { ParseError } from '../file-content/ParseError';
import { convertSourceOutline } from './convertSourceOutline';
import { assertSourceSize } from './sourceNodes';
import type { ParsedOutline } from './types';
import { parseXml } from './xml/parseXml';
import { readFreeMind } from './xml/readFreeMind';
import { readOpml } from './xml/readOpml';

const readersByRootName = new Map([
  ['opml', readOpml],
  ['map', readFreeMind],
]);

/** Parses OPML, or a FreeMind or Freeplane map. */
export function parseXmlOutline(text: string): ParsedOutline {
  // Both checks precede parsing, which takes seconds for a large document.
  const rootName = /<(\w+)/.exec(text.replace(/<!--[^]*?(?:-->|$)/g, ''))?.[1];
  const readOutline = readersByRootName.get(rootName?.toLowerCase() ?? '');
  if (!readOutline) {
    throw new ParseError(
      rootName ? 'unsupportedFormat' : 'corrupt',
      `document element ${rootName} is neither opml nor map`,
    );
  }
  assertSourceSize({
    nodeCount: text.match(/<(?:outline|node)[\s/>]/g)?.length,
  });
  return convertSourceOutline(readOutline(parseXml(text)));
}
