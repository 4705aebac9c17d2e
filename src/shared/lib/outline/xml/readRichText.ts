import type { SourceNode } from '../types';
import { HTML_BLOCK_NAME_PATTERN } from './inlineHtml';
import type { XmlElement } from './parseXml';

const INVISIBLE_ELEMENT_NAMES = ['head', 'style', 'script'];

/** Returns XHTML as plain text, and records its links and images on `node`. */
export function readRichText(root: XmlElement, node: SourceNode): string {
  const readItem = (
    item: XmlElement | string,
    isPreformatted = false,
  ): string => {
    if (typeof item === 'string') {
      return isPreformatted ? item : item.replace(/[ \t\n]+/g, ' ');
    }
    const { name, attributes, content } = item;
    if (INVISIBLE_ELEMENT_NAMES.includes(name)) {
      return '';
    }
    if (name === 'img') {
      node.omissions.push('image');
    }
    if (attributes.href) {
      node.links.push(attributes.href);
    }
    const text = content
      .map(child => readItem(child, isPreformatted || name === 'pre'))
      .join('');
    if (name === 'br' || HTML_BLOCK_NAME_PATTERN.test(name)) {
      return `\n${text}\n`;
    }
    return name === 'td' || name === 'th' ? `${text} ` : text;
  };
  return readItem(root)
    .split('\n')
    .map(line => line.replace(/ +/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}
