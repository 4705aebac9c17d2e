import { parseInlineHtml } from '../html/parseHtml';
import { readRichLabel, readRichText } from '../html/richText';
import { assertSourceSize, createSourceNode } from '../sourceNodes';
import type { SourceNode, SourceOutline } from '../types';
import {
  parseXml,
  selectElements,
  selectTexts,
  type XmlElement,
} from './parseXml';

/** Attributes that are read or are an outliner's metadata. Any other is a column. */
const KNOWN_ATTRIBUTE_PATTERN =
  /^(?:_.*|text|title|note|description|(?:html|xml)?url|completed?|checked|checkbox|collapsed?|expanded|type|version|language|created|modified|(?:uu)?id|is(?:comment|breakpoint))$/;

/** Covers Workflowy, Dynalist, OmniOutliner and Mubu. */
function readTaskState({ attributes }: XmlElement): SourceNode['taskState'] {
  const { _complete, complete, completed, checked, _status, checkbox } =
    attributes;
  if (
    [_complete, complete, completed, checked].includes('true') ||
    _status === 'checked'
  ) {
    return 'done';
  }
  return _status === 'unchecked' ||
    _status === 'indeterminate' ||
    checkbox === 'true'
    ? 'open'
    : undefined;
}

function readOutlineElement(element: XmlElement, depth: number): SourceNode {
  assertSourceSize({ depth });
  const { attributes } = element;
  const { text, title, _note, note, description, url, htmlurl, xmlurl } =
    attributes;
  const node = createSourceNode('', {
    taskState: readTaskState(element),
    collapsed: ['collapsed', '_collapsed', 'collapse'].some(
      name => attributes[name] === 'true',
    ),
    links: [url, htmlurl, xmlurl].flatMap(link => link || []),
    omissions: Object.keys(attributes)
      .filter(name => attributes[name] && !KNOWN_ATTRIBUTE_PATTERN.test(name))
      .map(() => 'attribute'),
    children: selectElements(element, 'outline').map(child =>
      readOutlineElement(child, depth + 1),
    ),
  });
  node.text = readRichLabel(parseInlineHtml(text || title || ''), node).trim();
  node.notes = [
    _note,
    note,
    description,
    text && title !== text && title,
  ].flatMap(value => (value ? readRichText(parseInlineHtml(value), node) : []));
  return node;
}

/** As the OPML specification says, `text` may contain encoded HTML. */
export function readOpml(text: string): SourceOutline {
  const root = parseXml(text, 'outline');
  const [title = ''] = selectTexts(root, 'head', 'title');
  return {
    // Some outliners write the file's path as its title.
    document: createSourceNode(/\.opml$/i.test(title) ? '' : title, {
      children: selectElements(root, 'body', 'outline').map(element =>
        readOutlineElement(element, 0),
      ),
    }),
  };
}
