import type { MapTree } from '@abstract/records/tree';

/** Escapes only what a CommonMark parser or `parseMarkdown` would interpret. */
function escapeMarkdown(text: string): string {
  return (
    text
      .replace(/[\\`*_[\]<~]|&(?=#?\w+;)|^[#>+-]/g, '\\$&')
      .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2')
      .replace(/([ \t])(#+)$/, '$1\\$2')
      .replace(/\$/g, text.includes('\\') ? '\\$&' : '$&')
      // Markdown cannot hold NUL. U+000B is the line break of Word and PowerPoint.
      .replace(/\0/g, '\uFFFD')
      .replace(/[\n\v]/g, '<br>')
      .replace(/^\s|\s$/g, character => `&#${character.charCodeAt(0)};`)
  );
}

/** Writes the root as a heading and every other node, folded or not, as a list item. */
export function serializeMarkdown({ nodes }: MapTree): string {
  const lines = nodes.map(({ depth, record }) => {
    const text = record.text && ` ${escapeMarkdown(record.text)}`;
    return depth === 0 ? `#${text}\n` : `${'  '.repeat(depth - 1)}-${text}`;
  });
  return `${lines.join('\n').trimEnd()}\n`;
}
