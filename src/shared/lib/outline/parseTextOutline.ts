import { convertSourceOutline } from './convertSourceOutline';
import { readTextOutline } from './readTextOutline';
import type { ParsedOutline } from './types';
import { findRootName } from './xml/parseXml';
import { readOpml } from './xml/readOpml';

/** Parses OPML, or any format of `readTextOutline`. Throws `ParseError`. */
export function parseTextOutline(
  text: string,
  hasMarkdownExtension = false,
): ParsedOutline {
  return convertSourceOutline(
    findRootName(text) === 'opml' && text.includes('<outline')
      ? readOpml(text)
      : readTextOutline(text, hasMarkdownExtension),
  );
}
