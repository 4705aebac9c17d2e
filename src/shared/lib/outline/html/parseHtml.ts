import { Parser } from 'htmlparser2';

import { assertSourceSize } from '../sourceNodes';
import { decodeEntities } from '../xml/decodeEntities';
import type { XmlElement } from '../xml/parseXml';

export const FORMATTING_TAG_NAMES = new Set(
  (
    'a b i u s p br em strong span font code mark del ins strike sub sup kbd small img div center aside time ' +
    'ul ol li h1 h2 h3 h4 h5 h6 pre blockquote details summary table thead tbody tr td th html head body'
  ).split(' '),
);

/** The parser's time is quadratic in this count. Any later tag is text. */
const MAX_OPEN_TAG_COUNT = 1000;

/** Returns an element that contains the nodes of `html`. */
export function parseHtml(html: string): XmlElement {
  const root: XmlElement = { name: 'div', attributes: {}, content: [] };
  const openElements = [root];
  new Parser(
    {
      onopentag(name, sourceAttributes) {
        assertSourceSize({ depth: openElements.length });
        const element: XmlElement = { name, attributes: {}, content: [] };
        for (const [key, value] of Object.entries(sourceAttributes)) {
          element.attributes[key] = decodeEntities(value);
        }
        openElements.at(-1)?.content.push(element);
        openElements.push(element);
      },
      ontext: text => openElements.at(-1)?.content.push(decodeEntities(text)),
      onclosetag: () => openElements.pop(),
    },
    // The parser's own decoding would turn `?a=1&copy=2` into `?a=1©=2`.
    { decodeEntities: false },
  ).end(html);
  return root;
}

/** Returns the start indices of line breaks, images and paired formatting tags. */
function findMarkupIndices(text: string): Set<number> {
  const markupIndices = new Set<number>();
  const openIndices: number[] = [];
  const parser: Parser = new Parser({
    onopentag(name, attributes, isImplied) {
      openIndices.push(isImplied ? -1 : parser.startIndex);
      if (openIndices.length > MAX_OPEN_TAG_COUNT) {
        parser.pause();
      }
      if (name === 'br' || (name === 'img' && attributes.src)) {
        markupIndices.add(parser.startIndex);
      }
    },
    onclosetag(name, isImplied) {
      const openIndex = openIndices.pop() ?? -1;
      if (!isImplied && openIndex >= 0 && FORMATTING_TAG_NAMES.has(name)) {
        markupIndices.add(openIndex).add(parser.startIndex);
      }
    },
  });
  parser.end(text);
  return markupIndices;
}

/**
 * Parses text that may contain HTML, and preserves its white space. An unknown
 * or unpaired tag, as in `List<String>` or `Use <div> for blocks`, stays text.
 */
export function parseInlineHtml(text: string): XmlElement {
  if (!text.includes('<')) {
    return { name: 'pre', attributes: {}, content: [decodeEntities(text)] };
  }
  const markupIndices = findMarkupIndices(text);
  const html = text.replace(/</g, (bracket, index: number) =>
    markupIndices.has(index) ? bracket : '&lt;',
  );
  return { ...parseHtml(html), name: 'pre' };
}
