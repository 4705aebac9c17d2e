const TAB_WIDTH = 4;
const IDEOGRAPHIC_SPACE = '\u3000';
const FRONT_MATTER_DELIMITER_PATTERN = /^(?:---|\+\+\+|\.\.\.)\s*$/;
const FRONT_MATTER_KEY_PATTERN = /^[^\s#*+:=-][^:=]*[:=]/;

/** Returns the width of the leading white space of `line`, in columns. */
export function measureIndent(line: string): number {
  let width = 0;
  for (const character of /^\s*/.exec(line)?.[0] ?? '') {
    if (character === '\t') {
      width += TAB_WIDTH - (width % TAB_WIDTH);
    } else {
      width += character === IDEOGRAPHIC_SPACE ? 2 : 1;
    }
  }
  return width;
}

export function isThematicBreak(line: string): boolean {
  return /^\s*([-*_])(?:[ \t]*\1){2,}\s*$/.test(line);
}

/** Splits `text` into lines, without a BOM and without YAML or TOML front matter. */
export function splitLines(text: string): { lines: string[]; title?: string } {
  const lines = text.replace(/^\uFEFF/, '').split(/\r\n?|\n/);
  const isDelimiter = (line = '') => FRONT_MATTER_DELIMITER_PATTERN.test(line);
  const startIndex = lines.findIndex(line => line.trim());
  if (!isDelimiter(lines[startIndex])) {
    return { lines };
  }
  const endIndex = lines.findIndex(
    (line, index) => index > startIndex && isDelimiter(line),
  );
  const fields = lines
    .slice(startIndex + 1, endIndex)
    .filter(line => line.trim());
  // Content between two thematic breaks does not start with a key.
  if (
    endIndex < 0 ||
    (fields[0] && !FRONT_MATTER_KEY_PATTERN.test(fields[0]))
  ) {
    return { lines };
  }
  return {
    lines: lines.slice(endIndex + 1),
    title: /^title *[:=](.*)/m
      .exec(fields.join('\n'))?.[1]
      ?.trim()
      .replace(/^(["'])(.*)\1$/, '$2'),
  };
}
