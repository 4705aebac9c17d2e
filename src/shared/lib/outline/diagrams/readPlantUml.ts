import { ParseError } from '../../file-content/ParseError';
import { createHierarchyBuilder, createSourceNode } from '../sourceNodes';
import { measureIndent } from '../text/textLines';
import type { SourceNode } from '../types';
import { readCreoleLabel } from './readCreoleLabel';

const HEADER_PATTERN = /^\s*@start(?:mindmap|wbs)\b/;
/** Level markers, a colour, the boxless and direction flags, and the text. */
const NODE_PATTERN =
  /^([*+#-]+)(?:\[(#\w+)[^\]]*\])?(?:_?[<>](?=[_\s:]))?_?(.*)$/;
const LABEL_END_PATTERN = /;(?:\s*<<[^<>]*>>)?$/;
const SETTING_PATTERN =
  /^(?:@|!|skinparam |scale |hide |(?:left|right|top|bottom) (?:side|to \w+ direction)$|end ?(?:legend|title|header|footer)$)/i;
const CAPTION_KEYWORD_PATTERN =
  /^(?:(?:(?:left|center|right) )?(?:header|footer)|caption|title|legend(?: (?:left|center|right|top|bottom))*)\b\s*/i;
const SKIPPED_BLOCKS: [start: RegExp, end: RegExp][] = [
  [/^<style>/, /<\/style>$/],
  [/^skinparam .*\{$/i, /^\}/],
  [/^\/'/, /'\/$/],
  [/^'/, /^/],
];

/** Returns a document node, or `undefined` unless `lines` are a PlantUML mind map. */
export function readPlantUml(lines: string[]): SourceNode | undefined {
  if (!HEADER_PATTERN.test(lines.find(line => /^\s*[^\s']/.test(line)) ?? '')) {
    return undefined;
  }
  const hierarchy = createHierarchyBuilder();
  const document = createSourceNode('', { children: hierarchy.nodes });
  const captions: string[] = [];
  let isLeftSide = false;
  let rootIndent: number | undefined;
  let index = 0;

  /** Advances `index` to the first line that matches `endPattern`. */
  const readUntil = (endPattern: RegExp) => {
    const startIndex = index;
    while (
      index < lines.length &&
      !endPattern.test(lines[index]?.trim() ?? '')
    ) {
      index++;
    }
    if (index === lines.length) {
      throw new ParseError(
        'corrupt',
        `no line matches endPattern ${endPattern}`,
        {
          lineNumber: startIndex + 1,
        },
      );
    }
    return lines.slice(startIndex + 1, index + 1).map(line => line.trim());
  };

  for (; index < lines.length; index++) {
    const line = lines[index] ?? '';
    const content = line.trim();
    const [, markers, color, text = ''] = NODE_PATTERN.exec(content) ?? [];
    const blockEnd = SKIPPED_BLOCKS.find(([start]) => start.test(content))?.[1];
    if (markers) {
      const node = readCreoleLabel(
        text.startsWith(':')
          ? [text.slice(1), ...readUntil(LABEL_END_PATTERN)]
              .join('\n')
              .replace(LABEL_END_PATTERN, '')
          : text.replace(/\\n/g, '\n'),
      );
      node.color = color;
      node.side = isLeftSide || markers.startsWith('-') ? 'L' : undefined;
      // Indentation gives the level only in the Markdown form, which has one marker.
      rootIndent ??= measureIndent(line);
      hierarchy.appendNode(
        node,
        markers.length > 1
          ? markers.length - 1
          : measureIndent(line) - rootIndent,
      );
    } else if (blockEnd) {
      readUntil(blockEnd);
      if (/^\/?'/.test(content)) {
        document.omissions.push('comment');
      }
    } else if (SETTING_PATTERN.test(content)) {
      isLeftSide = content === 'left side';
    } else if (/^title\s/i.test(content) && !document.text) {
      document.text = content.replace(CAPTION_KEYWORD_PATTERN, '');
    } else {
      captions.push(content.replace(CAPTION_KEYWORD_PATTERN, ''));
    }
  }
  document.notes.push(captions.filter(Boolean).join('\n'));
  return document;
}
