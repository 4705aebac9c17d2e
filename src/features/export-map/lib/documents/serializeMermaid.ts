import type { MapTree } from '@abstract/records/tree';

import { replaceControlCharacters } from '../encoders/escaping';

/** What Mermaid, or its Markdown, HTML and TeX rendering, would interpret. */
const SPECIAL_CHARACTER_PATTERN = /["#$%&*:<>@[\\\]_`|~\t]|^[\s+=-]|\s$/g;

function encodeCharacter(character: string): string {
  return `#${character.charCodeAt(0)};`;
}

function escapeLabel(text: string): string {
  return replaceControlCharacters(text)
    .replace(SPECIAL_CHARACTER_PATTERN, encodeCharacter)
    .replace(
      /^(\d+)([.)])(?=\s|$)/,
      (_match, number: string, delimiter: string) =>
        number + encodeCharacter(delimiter),
    )
    .replace(/\n/g, '<br>');
}

/** Returns a Mermaid `mindmap` diagram of the labels. */
export function serializeMermaid({ nodes }: MapTree): string {
  const lines = nodes.map(({ record, depth }, index) => {
    // An empty string is a syntax error.
    const label = `"${escapeLabel(record.text) || ' '}"`;
    return (
      '  '.repeat(depth + 1) +
      (depth === 0 ? `root((${label}))` : `n${index}(${label})`)
    );
  });
  return `mindmap\n${lines.join('\n')}\n`;
}
