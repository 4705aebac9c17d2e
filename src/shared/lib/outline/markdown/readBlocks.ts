import MarkdownIt, { type Env, type Token } from 'markdown-it';

import { createSourceNode } from '../sourceNodes';
import type { SourceNode } from '../types';
import { convertHtmlTags } from '../xml/inlineHtml';
import { applyInlineRules } from './applyInlineRules';

/** Text that is one paragraph without markup, which needs no tokenizing. */
const PLAIN_TEXT_PATTERN = /^(?![#>+-]|\d+[.)])[^\n\\`*_[<&~]+$/;

const definitionParser = new MarkdownIt();
// Without these rules, an HTML block, a footnote and the `2.` of `- 2. Act` are text.
const blockParser = new MarkdownIt({ html: true }).disable([
  'html_block',
  'list',
  'reference',
]);

blockParser.inline.ruler.before('escape', 'extensions', applyInlineRules);

export type Block = { node: SourceNode; headingLevel?: number };

export function readLinkDefinitions(lines: string[]): Env {
  const environment: Env = {};
  definitionParser.parse(lines.join('\n\n'), environment);
  return environment;
}

function readInlineToken(token: Token, node: SourceNode): string {
  switch (token.type) {
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'link_open':
      node.links.push(
        blockParser.normalizeLinkText(String(token.attrGet('href'))),
      );
      return '';
    case 'image':
      node.omissions.push('image');
      return readInlineText(token, node);
    case 'html_inline':
      node.collapsed ||= /^<!--\s*markmap: fold/.test(token.content);
      return token.content.startsWith('<!--')
        ? ''
        : convertHtmlTags(token.content, node);
    default:
      return token.content;
  }
}

function readInlineText({ children }: Token, node: SourceNode): string {
  // A line that starts in lower case continues a hard-wrapped sentence.
  const parts = (children ?? []).map((token, index, tokens) =>
    token.type === 'softbreak' &&
    /^[a-zß-ÿа-я]/.test(tokens[index + 1]?.content ?? '')
      ? ' '
      : readInlineToken(token, node),
  );
  // Removed markup can leave white space at an end. Escaped white space stays.
  return parts.includes('') ? parts.join('').trim() : parts.join('');
}

/** Returns one node per heading, paragraph, code block and table row. */
export function readBlocks(source: string, environment: Env): Block[] {
  if (PLAIN_TEXT_PATTERN.test(source)) {
    return [{ node: createSourceNode(source) }];
  }
  const blocks: Block[] = [];
  let block: Block = { node: createSourceNode() };
  let cellCount = 0;
  for (const token of blockParser.parse(source, environment)) {
    if (token.type === 'fence' || token.type === 'code_block') {
      blocks.push({ node: createSourceNode(token.content.trimEnd()) });
    } else if (token.type === 'inline') {
      const separator = cellCount++ > 0 ? ' | ' : '';
      block.node.text += separator + readInlineText(token, block.node);
    } else if (/^(?:heading|paragraph|tr)_open$/.test(token.type)) {
      block = {
        node: createSourceNode(),
        headingLevel:
          token.type === 'heading_open'
            ? Number(token.tag.slice(1))
            : undefined,
      };
      cellCount = 0;
      blocks.push(block);
    }
  }
  return blocks;
}
