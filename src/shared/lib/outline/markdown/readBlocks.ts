import MarkdownIt, { type Env, type Token } from 'markdown-it';

import { readDiagram } from '../diagrams/readDiagram';
import { parseInlineHtml } from '../html/parseHtml';
import { readRichLabel } from '../html/richText';
import { createSourceNode, moveAttachments } from '../sourceNodes';
import { splitTaskPrefix } from '../text/listItems';
import { splitFrontMatter } from '../text/splitFrontMatter';
import type { SourceNode } from '../types';
import {
  convertInlineTokens,
  hasCharacterReference,
} from './convertInlineTokens';
import { markdownParser } from './markdownParser';

/** Text that is one paragraph without markup, which needs no tokenizing. */
const PLAIN_TEXT_PATTERN = /^(?![#>+-]|\d+[.)])[^\n\\`*_[<&~]+$/;

const BOXED_HTML_PATTERN =
  /^(?:<\w+>)*<kbd>(?:(?!<kbd>)[^])*<\/kbd>(?:<\/\w+>)*$/;

const definitionParser = new MarkdownIt();

type Block = {
  node: SourceNode;
  headingLevel?: number;
  /** The Markdown of a paragraph in a block quote. */
  quotedSource?: string;
};

export function readLinkDefinitions(lines: string[]): Env {
  const environment: Env = {};
  definitionParser.parse(lines.join('\n\n'), environment);
  return environment;
}

/** Returns the top-level nodes of a mind map diagram, or one node of code. */
function readCodeBlock({ content, info }: Token): SourceNode[] {
  const { bodyLines, frontMatter } = splitFrontMatter(content.split('\n'));
  const diagram = readDiagram(bodyLines);
  const [root] = diagram?.children ?? [];
  if (!diagram || !root) {
    return [
      createSourceNode(content.trimEnd(), { isCodeBlock: info !== 'math' }),
    ];
  }
  for (const container of frontMatter ? [frontMatter, diagram] : [diagram]) {
    moveAttachments(container, root);
    root.notes.push(container.text === root.text ? '' : container.text);
  }
  return diagram.children;
}

function readTextBlock(
  cells: Token[],
  closingToken: Token,
  isQuoted: boolean,
): Block {
  const source = cells[0]?.content ?? '';
  const isHeading = closingToken.type === 'heading_close';
  const node = createSourceNode('', {
    taskState: isHeading ? splitTaskPrefix(source).taskState : undefined,
  });
  const rowHtml = cells
    .map(cell => convertInlineTokens(cell, node))
    .join(' | ');
  const html = node.taskState ? splitTaskPrefix(rowHtml).text : rowHtml;
  const text = readRichLabel(parseInlineHtml(html), node);
  // Removed tags can leave white space at an end.
  node.text =
    /<(?!br>)/.test(html) && !hasCharacterReference(source)
      ? text.trim()
      : text;
  node.isBoxed = BOXED_HTML_PATTERN.test(html);
  return {
    node,
    quotedSource: isQuoted ? source : undefined,
    headingLevel: isHeading ? Number(closingToken.tag.slice(1)) : undefined,
  };
}

/** Returns one node per heading, paragraph, code block and table row. */
export function readBlocks(source: string, environment: Env): Block[] {
  if (PLAIN_TEXT_PATTERN.test(source)) {
    return [{ node: createSourceNode(source) }];
  }
  const blocks: Block[] = [];
  let cells: Token[] = [];
  let quoteDepth = 0;
  for (const token of markdownParser.parse(source, environment)) {
    if (token.type === 'fence' || token.type === 'code_block') {
      readCodeBlock(token).forEach(node => blocks.push({ node }));
    } else if (token.tag === 'blockquote') {
      quoteDepth += token.nesting;
    } else if (token.type === 'inline') {
      cells.push(token);
    } else if (/^(?:heading|paragraph|tr)_close$/.test(token.type)) {
      blocks.push(readTextBlock(cells, token, quoteDepth > 0));
      cells = [];
    }
  }
  return blocks;
}
