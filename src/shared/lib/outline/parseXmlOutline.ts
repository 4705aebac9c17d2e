import { convertSourceOutline } from './convertSourceOutline';
import { assertSourceSize } from './sourceNodes';
import type { ParsedOutline } from './types';
import { parseXml } from './xml/parseXml';
import { readFreeMind } from './xml/readFreeMind';
import { readOpml } from './xml/readOpml';
import { ParseError } from '../file-content/ParseError';

const readersByRootName = new Map([
  ['opml', readOpml],
  ['map', readFreeMind],
]);

/** Parses OPML, or a FreeMind or Freeplane map. */
export function parseXmlOutline(text: string): ParsedOutline {
  assertSourceSize({
    nodeCount: text.match(/<(?:outline|node)[\s/>]/g)?.length,
  });
  const root = parseXml(text);
  const readOutline = readersByRootName.get(root.name);
  if (!readOutline) {
    throw new ParseError(
      'unsupportedFormat',
      `document element ${root.name} is neither opml nor map`,
    );
  }
  return convertSourceOutline(readOutline(root));
}
