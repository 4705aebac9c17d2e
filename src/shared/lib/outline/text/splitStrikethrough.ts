import type { SourceNode } from '../types';

const STRIKETHROUGH_PATTERN = /^~~(?![\s~])([^~]*[^\s~])~~$/;

/** Converts `~~` around the whole of `content` to a style, as Markdown does. */
export function splitStrikethrough(
  content: string,
): Pick<SourceNode, 'text' | 'isStruckThrough'> {
  const text = STRIKETHROUGH_PATTERN.exec(content)?.[1];
  return text ? { text, isStruckThrough: true } : { text: content };
}
