import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { MAX_NODE_DEPTH } from '@abstract/records/limits';

import { ParseError } from '../../file-content/ParseError';
import { assertSourceSize } from '../sourceNodes';
import { decodeEntities } from './decodeEntities';

export type XmlElement = {
  /** Lower case and without a namespace prefix, like the attribute names. */
  name: string;
  attributes: Partial<Record<string, string>>;
  content: (XmlElement | string)[];
};

/** An item of fast-xml-parser's `preserveOrder` output. */
type OrderedItem = Record<string, unknown>;

/** An average that MindManager, the most verbose format, stays below. */
const MAX_ELEMENTS_PER_NODE = 30;
const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const CDATA_KEY = '#cdata';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  cdataPropName: CDATA_KEY,
  // Entities that a DOCTYPE declares are never expanded.
  processEntities: false,
  jPath: false,
  // Xmind nests three elements per level.
  maxNestedTags: MAX_NODE_DEPTH * 4,
});

function convertItem(item: OrderedItem): XmlElement | string {
  const name = Object.keys(item).find(key => key !== ATTRIBUTES_KEY) ?? '';
  if (name === TEXT_KEY) {
    return decodeEntities(item[name] as string);
  }
  const children = item[name] as OrderedItem[];
  if (name === CDATA_KEY) {
    return children.map(child => child[TEXT_KEY] as string).join('');
  }
  const attributes: XmlElement['attributes'] = {};
  for (const [key, value] of Object.entries(item[ATTRIBUTES_KEY] ?? {})) {
    attributes[key.toLowerCase()] = decodeEntities(value as string);
  }
  return {
    name: name.toLowerCase(),
    attributes,
    content: children.map(convertItem),
  };
}

/** Precedes parsing, which takes seconds for a large document. */
function assertElementCounts(text: string, nodeElementName?: string): void {
  const startTagPattern = /<(?:\w+:)?([^\s/<>]+)/g;
  let elementCount = 0;
  let nodeCount = 0;
  for (const [, name] of text.matchAll(startTagPattern)) {
    nodeCount += Number(name === nodeElementName);
    assertSourceSize({
      nodeCount: Math.max(nodeCount, ++elementCount / MAX_ELEMENTS_PER_NODE),
    });
  }
}

/** Returns the lower-case local name of the element that starts `text`. */
export function findRootName(text: string): string | undefined {
  const prologPattern =
    /\s*(?:<!--[^]*?-->|<\?[^>]*>|<!\w[^>[]*(?:\[[^\]]*\]\s*)?>)/y;
  let index = 0;
  while (prologPattern.test(text)) {
    index = prologPattern.lastIndex;
  }
  return /^\s*<(?:\w+:)?([\w-]+)[\s/>]/
    .exec(text.slice(index))?.[1]
    ?.toLowerCase();
}

/** Returns the document element. Each `nodeElementName` counts as one node. */
export function parseXml(text: string, nodeElementName?: string): XmlElement {
  assertElementCounts(text, nodeElementName);
  const xml = text.trimStart();
  // The parser alone accepts a truncated document.
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { code, line, msg } = validation.err;
    const skippedLineCount = text.slice(0, -xml.length).split('\n').length - 1;
    throw new ParseError('corrupt', msg, {
      // The validator reports line 1 for a fault of the whole document.
      lineNumber: code === 'InvalidXml' ? undefined : line + skippedLineCount,
    });
  }
  try {
    const root = (parser.parse(xml) as OrderedItem[])
      .map(convertItem)
      .find(item => typeof item !== 'string');
    if (!root) {
      throw new Error('text has no document element');
    }
    return root;
  } catch (error) {
    const message = String(error);
    throw new ParseError(
      message.includes('nested tags') ? 'nodeDepthLimit' : 'corrupt',
      message,
    );
  }
}

/** Returns the elements reached from `parent` through the child names in `path`. */
export function selectElements(
  parent: XmlElement,
  ...path: string[]
): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements.flatMap(({ content }) =>
        content.filter(
          (item): item is XmlElement =>
            typeof item !== 'string' && item.name === name,
        ),
      ),
    [parent],
  );
}

/** Returns the text content of each element that `selectElements` finds. */
export function selectTexts(parent: XmlElement, ...path: string[]): string[] {
  const getText = (item: XmlElement | string): string =>
    typeof item === 'string' ? item : item.content.map(getText).join('');
  return selectElements(parent, ...path).map(element =>
    getText(element).trim(),
  );
}

/** Returns the non-empty values of attribute `name` on the elements at `path`. */
export function selectAttributes(
  parent: XmlElement,
  path: string[],
  name: string,
): string[] {
  return selectElements(parent, ...path).flatMap(
    ({ attributes }) => attributes[name] || [],
  );
}
