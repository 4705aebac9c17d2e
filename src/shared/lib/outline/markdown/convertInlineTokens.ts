import type { Token } from 'markdown-it';

import { parseLinkUrl } from '@abstract/records/links';

import { FORMATTING_TAG_NAMES } from '../html/parseHtml';
import type { SourceNode } from '../types';
import { markdownParser } from './markdownParser';

const { escapeHtml } = markdownParser.utils;

export const hasCharacterReference = (source: string) => /&#\d+;/.test(source);

function readTarget(token: Token, attributeName: string, node: SourceNode) {
  const title = token.attrGet('title');
  if (title) {
    node.notes.push(String(title));
  }
  const target = String(token.attrGet(attributeName));
  // Decoding could change what a web address means.
  return attributeName === 'href' && parseLinkUrl(target)
    ? target
    : markdownParser.normalizeLinkText(target);
}

function convertHtmlToken({ content }: Token, node: SourceNode): string {
  if (/^<!--\s*markmap: fold/.test(content)) {
    node.collapsed = true;
    return '';
  }
  if (content.startsWith('<!--')) {
    node.omissions.push('comment');
    return '';
  }
  const name = /[\w-]+/.exec(content)?.[0] ?? '';
  return FORMATTING_TAG_NAMES.has(name.toLowerCase())
    ? content
    : escapeHtml(content);
}

function convertToken(token: Token, node: SourceNode): string {
  switch (token.type) {
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'strong_open':
    case 's_open':
      return `<${token.tag}>`;
    case 'strong_close':
    case 's_close':
      return `</${token.tag}>`;
    case 'link_open':
      node.links.push(readTarget(token, 'href', node));
      return '';
    case 'image':
      node.images.push({ uri: readTarget(token, 'src', node) });
      return convertInlineTokens(token, node);
    case 'html_inline':
      return convertHtmlToken(token, node);
    default:
      return escapeHtml(token.content);
  }
}

/** Returns input for `parseInlineHtml`, and records links and images on `node`. */
export function convertInlineTokens(
  { children, content }: Token,
  node: SourceNode,
): string {
  // A line that starts in lower case continues a hard-wrapped sentence.
  const parts = (children ?? []).map((token, index, tokens) =>
    token.type === 'softbreak' &&
    /^[a-zß-ÿа-я]/.test(tokens[index + 1]?.content ?? '')
      ? ' '
      : convertToken(token, node),
  );
  // Removed markup can leave white space at an end. Escaped white space stays.
  return parts.includes('') && !hasCharacterReference(content)
    ? parts.join('').trim()
    : parts.join('');
}
