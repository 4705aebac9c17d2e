import type { SourceNode } from '../types';
import type { XmlElement } from '../xml/parseXml';
import { formatScript, type ScriptPosition } from './formatScript';

type TextStyle = {
  isBold?: boolean;
  isStruckThrough?: boolean;
  isPreformatted?: boolean;
  script?: ScriptPosition;
};

/** `separator` is the collapsed white space between the previous run and `text`. */
export type TextRun = TextStyle & { separator: string; text: string };

const INVISIBLE_NAME_PATTERN = /^(?:head|style|script)$/;
const BLOCK_NAME_PATTERN =
  /^(?:p|br|div|li|tr|h[1-6r]|d[dt]|pre|blockquote|summary)$/;

function resolveStyle(
  { name, attributes: { style = '' } }: XmlElement,
  parentStyle: TextStyle,
): TextStyle {
  return {
    isBold:
      parentStyle.isBold ||
      /^(?:b|strong)$/.test(name) ||
      /font-weight: ?(?:bold|[6-9]00)/.test(style),
    isStruckThrough:
      parentStyle.isStruckThrough ||
      /^(?:s|del|strike)$/.test(name) ||
      style.includes('line-through'),
    isPreformatted: parentStyle.isPreformatted || name === 'pre',
    script: name === 'sup' || name === 'sub' ? name : parentStyle.script,
  };
}

/** Returns the text of an HTML element, and records its links and images on `node`. */
export function collectTextRuns(root: XmlElement, node: SourceNode): TextRun[] {
  const runs: TextRun[] = [];
  let separator = '';

  const appendText = (source: string, style: TextStyle) => {
    const text = style.isPreformatted
      ? source
      : source.replace(/[ \t\r\n]+/g, ' ').trim();
    const getSeparator = (character = '') =>
      !style.isPreformatted && /\s/.test(character) ? ' ' : '';
    separator ||= getSeparator(source[0]);
    if (separator ? text.trim() : text) {
      runs.push({
        ...style,
        separator: runs.length > 0 ? separator : '',
        text: style.script ? formatScript(text, style.script) : text,
      });
      separator = getSeparator(source.at(-1));
    }
  };

  const appendElement = (element: XmlElement, parentStyle: TextStyle) => {
    const { name, attributes, content } = element;
    const style = resolveStyle(element, parentStyle);
    if (name === 'br' && style.isPreformatted) {
      return appendText('\n', style);
    }
    const isBlock = element !== root && BLOCK_NAME_PATTERN.test(name);
    if (isBlock) {
      separator = '\n';
    } else if (/^t[dh]$/.test(name) && separator !== '\n') {
      separator = ' | ';
    } else if (name === 'img') {
      node.images.push({ uri: attributes.src ?? '' });
    } else if (attributes.href) {
      node.links.push(attributes.href);
    }
    for (const item of content) {
      if (typeof item === 'string') {
        appendText(item, style);
      } else if (!INVISIBLE_NAME_PATTERN.test(item.name)) {
        appendElement(item, style);
      }
    }
    if (isBlock) {
      separator = '\n';
    }
  };

  appendElement(root, {});
  return runs;
}
