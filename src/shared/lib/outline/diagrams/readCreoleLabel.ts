import { parseInlineHtml } from '../html/parseHtml';
import { readRichLabel } from '../html/richText';
import { createSourceNode } from '../sourceNodes';
import type { SourceNode } from '../types';

const TAG_NAMES_BY_DELIMITER: Partial<Record<string, string>> = {
  '**': 'b',
  '--': 's',
};
const EMPHASIS_PATTERN =
  /(^|\s)(\*\*|--|\/\/|__|"")(\S(?:.{0,499}?\S)??)\2(?!\w)/g;
const STYLE_TAG_PATTERN =
  /<\/?(?:size|color|back|font)(?::[^<>]*)?>|<\/?code>/g;

/** Returns the node for a label in PlantUML's markup: Creole and some HTML. */
export function readCreoleLabel(label: string): SourceNode {
  const node = createSourceNode();
  const html = label
    .replace(/<<[\w -]+>>$/, '')
    .replace(STYLE_TAG_PATTERN, '')
    .replace(/<[&$]([\w-]+)>/g, (_match, icon: string) => {
      node.icons.push(icon);
      return '';
    })
    .replace(/<img:([^<>{]+)[^<>]*>/g, '<img src="$1">')
    .replace(
      /\[\[([^\s[\]]+)(?: ([^[\]]*))?\]\]/g,
      (_match, link: string, text?: string) => {
        node.links.push(link);
        return text ?? link;
      },
    )
    .replace(
      EMPHASIS_PATTERN,
      (_match, space: string, delimiter: string, text: string) => {
        const name = TAG_NAMES_BY_DELIMITER[delimiter] ?? 'i';
        return `${space}<${name}>${text}</${name}>`;
      },
    )
    .trim()
    // A leading tag needs no closing tag.
    .replace(/^<([bisu])>(?![^]*<\/\1>)[^]*/, '$&</$1>');
  node.text = readRichLabel(parseInlineHtml(html), node).trim();
  return node;
}
