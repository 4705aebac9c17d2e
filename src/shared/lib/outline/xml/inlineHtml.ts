import type { SourceNode } from '../types';
import { decodeEntities } from './decodeEntities';

export const HTML_BLOCK_NAME_PATTERN =
  /^(?:p|div|li|tr|h[1-6]|pre|blockquote|summary)$/i;

const TAG_NAMES =
  'a|b|i|u|s|p|br|em|strong|span|font|code|mark|del|ins|strike|sub|sup|kbd|small|img|div|center|aside|time|' +
  'ul|ol|li|h[1-6]|pre|blockquote|details|summary|table|thead|tbody|tr|td|th|html|head|body';
const TAG_PATTERN = new RegExp(
  `<(/?)(${TAG_NAMES})(?:\\s[^<>=]*=[^<>]*|\\s*/?)>`,
  'gi',
);
const MARKUP_PATTERN = new RegExp(
  `</(?:${TAG_NAMES})>|<br ?/?>|<img\\s|^<html>|&amp;`,
  'i',
);

/**
 * Replaces formatting tags by their plain-text effect, and records their links
 * and images on `node`. Any other tag, as in `List<String>`, stays text.
 */
export function convertHtmlTags(html: string, node: SourceNode): string {
  return html.replace(TAG_PATTERN, (tag, slash: string, tagName: string) => {
    const name = tagName.toLowerCase();
    const link = /\shref=(["'])(.*?)\1/i.exec(tag)?.[2];
    if (link) {
      node.links.push(decodeEntities(link));
    }
    if (name === 'img') {
      node.omissions.push('image');
    }
    if (name === 'br' || (slash && HTML_BLOCK_NAME_PATTERN.test(name))) {
      return '\n';
    }
    return slash && (name === 'td' || name === 'th') ? ' ' : '';
  });
}

/** Returns the plain text of an attribute value that may contain HTML. */
export function readInlineHtml(value: string, node: SourceNode): string {
  const text = MARKUP_PATTERN.test(value)
    ? decodeEntities(convertHtmlTags(value, node))
    : value;
  return text.trim();
}
