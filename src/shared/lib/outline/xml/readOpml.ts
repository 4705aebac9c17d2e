import { assertSourceSize, createSourceNode } from '../sourceNodes';
import type { SourceNode, SourceOutline } from '../types';
import { readInlineHtml } from './inlineHtml';
import { selectElements, selectTexts, type XmlElement } from './parseXml';

function readOutlineElement(element: XmlElement, depth: number): SourceNode {
  assertSourceSize({ depth });
  const { text, title, _note, note, description, url, htmlurl, xmlurl } =
    element.attributes;
  const node = createSourceNode();
  node.text = readInlineHtml(text || title || '', node);
  node.notes = [
    _note,
    note,
    description,
    text && title !== text && title,
  ].flatMap(value => (value ? readInlineHtml(value, node) : []));
  node.links.push(...[url, htmlurl, xmlurl].flatMap(link => link || []));
  node.children = selectElements(element, 'outline').map(child =>
    readOutlineElement(child, depth + 1),
  );
  return node;
}

export function readOpml(root: XmlElement): SourceOutline {
  return {
    // Some outliners write the file's path as its title.
    title: selectTexts(root, 'head', 'title')[0]?.replace(
      /^(?:.*\/)?([^/]*)\.opml$/i,
      '$1',
    ),
    nodes: selectElements(root, 'body', 'outline').map(element =>
      readOutlineElement(element, 0),
    ),
  };
}
