import MarkdownIt, { type Env, type Token } from 'markdown-it';

import { createSourceNode } from '../sourceNodes';
import type { SourceNode } from '../types';
import { convertHtmlTags } from '../xml/inlineHtml';

/** Text that is one paragraph without markup, which needs no tokenizing. */
const PLAIN_TEXT_PATTERN = /^(?![#>+-]|\d+[.)])[^\n\\`*_[<&~]+$/;

const FORMULA_PATTERN = /^(\$\$?)[^$]+\1/;
const TEX_COMMAND_PATTERN = /\\[a-z]/i;

const definitionParser = new MarkdownIt();
// Without these rules, the text in an HTML block or a footnote is a paragraph.
const blockParser = new MarkdownIt({ html: true }).disable([
  'html_block',
  'reference',
]);

// In a TeX formula, a backslash or an asterisk is not Markdown.
blockParser.inline.ruler.before('escape', 'formula', (state, isSilent) => {
  const formula =
    state.src[state.pos] === '$' &&
    FORMULA_PATTERN.exec(state.src.slice(state.pos, state.posMax))?.[0];
  if (!formula || !TEX_COMMAND_PATTERN.test(formula)) {
    return false;
  }
  state.pending += isSilent ? '' : formula;
  state.pos += formula.length;
  return true;
});

export type Block = { node: SourceNode; headingLevel?: number };

export function readLinkDefinitions(lines: string[]): Env {
  const environment: Env = {};
  definitionParser.parse(lines.join('\n\n'), environment);
  return environment;
}

function readInlineToken(token: Token, node: SourceNode): string {
  switch (token.type) {
    case 'softbreak':
      return ' ';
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
  const parts = (children ?? []).map(token => readInlineToken(token, node));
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
