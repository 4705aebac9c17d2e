import { createSourceNode } from '../sourceNodes';
import type { SourceNode } from '../types';

const FRONT_MATTER_DELIMITER_PATTERN = /^(?:---|\+\+\+|\.\.\.)\s*$/;
const FRONT_MATTER_KEY_PATTERN = /^[^\s#*+:=-][^:=]*[:=]/;
const TITLE_PATTERN = /^title *[:=] *(["']?)([^|>\s].*?)\1$/m;
/** The rendering options of Markmap and Mermaid, with their nested lines. */
const OPTIONS_PATTERN = /^(?:markmap|config):(?:\n\s.*)+/gm;

/** Distinguishes front matter from content between two thematic breaks. */
function isFrontMatterLine(
  line: string,
  index: number,
  lines: string[],
): boolean {
  const previousLine = lines[index - 1];
  if (FRONT_MATTER_KEY_PATTERN.test(line)) {
    return true;
  }
  // A YAML sequence follows only a key that has no inline value.
  return (
    previousLine !== undefined &&
    (line.startsWith('-')
      ? /^[\s-]|:$/.test(previousLine.trimEnd())
      : /^[\s#[\]}]/.test(line))
  );
}

/**
 * Separates YAML or TOML front matter from the body. Its title becomes the text
 * of `frontMatter`, and its other fields a note.
 */
export function splitFrontMatter(lines: string[]): {
  bodyLines: string[];
  frontMatter?: SourceNode;
} {
  const isDelimiter = (line = '') => FRONT_MATTER_DELIMITER_PATTERN.test(line);
  const startIndex = lines.findIndex(line => line.trim());
  if (!isDelimiter(lines[startIndex])) {
    return { bodyLines: lines };
  }
  const endIndex = lines.findIndex(
    (line, index) => index > startIndex && isDelimiter(line),
  );
  const fields = lines
    .slice(startIndex + 1, endIndex)
    .map(line => line.trimEnd())
    .filter(Boolean);
  if (endIndex < 0 || !fields.every(isFrontMatterLine)) {
    return { bodyLines: lines };
  }
  const text = fields.join('\n').replace(OPTIONS_PATTERN, '');
  return {
    bodyLines: lines.slice(endIndex + 1),
    frontMatter: createSourceNode(TITLE_PATTERN.exec(text)?.[2], {
      notes: [text.replace(TITLE_PATTERN, '')],
    }),
  };
}
