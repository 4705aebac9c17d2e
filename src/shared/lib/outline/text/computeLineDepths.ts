import type { ListMarker } from './findListMarkers';

type OutlineLine = { indent: number; content: string; marker?: ListMarker };
/** A section contains every line of equal indentation until its style recurs. */
type Level = { indent: number; style: string; isSection: boolean };

const PLAIN_STYLE = '';
const DEFAULT_BULLET_STYLE = '-';
const MARKDOWN_STYLES = [DEFAULT_BULLET_STYLE, '1.', '1)'];
const INNER_BULLET_STYLES = ['◦', '▪'];
const HEADING_STYLES = ['【】', '■', '◆', '▼'];

function getLineStyle({ content, marker }: OutlineLine): string {
  return marker?.style ?? (/^【[^】]*】$/.test(content) ? '【】' : PLAIN_STYLE);
}

function getListKey(line: OutlineLine): string {
  return `${line.indent} ${getLineStyle(line)}`;
}

/**
 * Returns the keys of the numbered lists that other lines interrupt. Markdown
 * markers interrupt none when the text nests its lists by indentation.
 */
function findSectionKeys(lines: OutlineLine[]): Set<string> {
  const markerIndents = new Set(
    lines.flatMap(({ marker, indent }) => (marker ? indent : [])),
  );
  const lastStylesByIndent = new Map<number, string>();
  const seenKeys = new Set<string>();
  const sectionKeys = new Set<string>();
  for (const line of lines) {
    const key = getListKey(line);
    const style = getLineStyle(line);
    const lastStyle = lastStylesByIndent.get(line.indent) ?? style;
    const isInterrupted =
      lastStyle !== style &&
      !(markerIndents.size > 1 && MARKDOWN_STYLES.includes(lastStyle));
    if (isInterrupted && line.marker?.hasPredecessor && seenKeys.has(key)) {
      sectionKeys.add(key);
    }
    seenKeys.add(key);
    lastStylesByIndent.set(line.indent, style);
  }
  return sectionKeys;
}

function canContainLevel(outer: Level, inner: Level): boolean {
  if (outer.indent !== inner.indent) {
    return outer.indent < inner.indent;
  }
  return inner.style === PLAIN_STYLE
    ? outer.isSection
    : inner.style !== DEFAULT_BULLET_STYLE ||
        !INNER_BULLET_STYLES.includes(outer.style);
}

/**
 * Indentation takes precedence. At equal indentation, as word processors and
 * Japanese documents write lists, each new marker style opens a deeper level.
 */
export function computeLineDepths(lines: OutlineLine[]): number[] {
  const sectionKeys = findSectionKeys(lines);
  const openLevels: Level[] = [];

  return lines.map(line => {
    const { indent } = line;
    const style = getLineStyle(line);
    const isSection =
      HEADING_STYLES.includes(style) || sectionKeys.has(getListKey(line));
    // Markdown's numbers and bullets are interchangeable.
    const isDefaultBullet = !isSection && MARKDOWN_STYLES.includes(style);
    const level = {
      indent,
      isSection,
      style: isDefaultBullet ? DEFAULT_BULLET_STYLE : style,
    };

    const siblingIndex = openLevels.findIndex(
      other => other.indent === indent && other.style === level.style,
    );
    if (siblingIndex >= 0 && style !== PLAIN_STYLE) {
      openLevels.length = siblingIndex;
    }
    let parent = openLevels.at(-1);
    while (parent && !canContainLevel(parent, level)) {
      openLevels.pop();
      parent = openLevels.at(-1);
    }
    // A list item's note is a sibling of the nested items, not their parent.
    if (style === PLAIN_STYLE && parent?.style === DEFAULT_BULLET_STYLE) {
      level.style = DEFAULT_BULLET_STYLE;
    }
    return openLevels.push(level) - 1;
  });
}
