import { parseInlineHtml } from '../html/parseHtml';
import { readRichLabel } from '../html/richText';
import { convertInlineTokens } from '../markdown/convertInlineTokens';
import { markdownParser } from '../markdown/markdownParser';
import { createHierarchyBuilder, createSourceNode } from '../sourceNodes';
import { measureIndent } from '../text/textLines';
import type { SourceNode } from '../types';

const DIRECTIVE_PATTERN = /^[ \t]*%%\{[^]*?(?:\}%%|$(?![^]))/gm;
const COMMENT_PATTERN = /^[ \t]*%%.*/gm;
const HEADER_PATTERN = /^\s*mindmap[ \t]*\n/;
/** One line, or several when the quoted label of a shape spans them. */
const STATEMENT_PATTERN = /^[^\n"]*[[({)]"[^"]*"[\])}(].*|^.*\S.*/gm;
const ICON_PATTERN = /::icon\(([^()]*)\)/g;
const CLASS_PATTERN = /:::[\w -]+$/;
const SHAPE_DELIMITERS = [
  ['((', '))'],
  ['))', '(('],
  ['{{', '}}'],
  ['[', ']'],
  ['(', ')'],
  [')', '('],
] as const;

/** An id is one word, so the text before the parenthesis of `Mitosis (M)` stays. */
function removeShape(statement: string): string {
  const id = /^[^\s[(){]*/.exec(statement)?.[0] ?? '';
  const shape = statement.slice(id.length).replace(/^ (?=\(\(|\{\{|\[")/, '');
  const [opening, closing] =
    SHAPE_DELIMITERS.find(
      ([start, end]) => shape.startsWith(start) && shape.endsWith(end),
    ) ?? [];
  // Japanese and Chinese have no space before a parenthesis.
  return !opening || !closing || (opening === '(' && /[^ -~]/.test(id))
    ? statement
    : shape
        .slice(opening.length, -closing.length)
        .replace(/^"([^]*)"$/, '$1') || statement;
}

function readLabel(statement: string): SourceNode {
  const node = createSourceNode();
  // Mermaid writes `&quot;` as `#quot;`, and `&#35;` as `#35;`.
  const label = removeShape(statement).replace(
    /&?#(\d+|x[\da-f]+);|#([a-z]+);/gi,
    (_match, code?: string, name?: string) =>
      code ? `&#${code};` : `&${name};`,
  );
  const markdown =
    /^`([^]*)`$/.exec(label)?.[1] ?? (/\*\*\S.*\*\*/.test(label) ? label : '');
  const [token] = markdown ? markdownParser.parseInline(markdown, {}) : [];
  const html = token ? convertInlineTokens(token, node) : label;
  node.text = readRichLabel(parseInlineHtml(html), node).trim();
  return node;
}

/** Returns a document node, or `undefined` unless `lines` are a Mermaid mind map. */
export function readMermaid(lines: string[]): SourceNode | undefined {
  if (!/^\s*(?:%%|mindmap)/.test(lines.find(line => line.trim()) ?? '')) {
    return undefined;
  }
  const hierarchy = createHierarchyBuilder();
  const document = createSourceNode('', { children: hierarchy.nodes });
  const source = lines
    .join('\n')
    .replace(DIRECTIVE_PATTERN, '')
    .replace(COMMENT_PATTERN, () => {
      document.omissions.push('comment');
      return '';
    });
  if (!HEADER_PATTERN.test(source)) {
    return undefined;
  }
  let node = document;
  for (const [line] of source
    .replace(HEADER_PATTERN, '')
    .matchAll(STATEMENT_PATTERN)) {
    const statement = line
      .replace(ICON_PATTERN, '')
      .replace(CLASS_PATTERN, '')
      .trim();
    if (statement) {
      node = readLabel(statement);
      hierarchy.appendNode(node, measureIndent(line));
    }
    for (const [, icon = ''] of line.matchAll(ICON_PATTERN)) {
      node.icons.push(icon);
    }
  }
  // A diagram has one root. Without a shape, `mindmap` is the first item of an outline.
  return hierarchy.nodes.length === 1 || source.includes('((')
    ? document
    : undefined;
}
