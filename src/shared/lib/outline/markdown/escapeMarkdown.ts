export const encodeCharacter = (character: string) =>
  `&#${character.codePointAt(0)};`;

/**
 * Escapes only what a CommonMark parser or `readMarkdown` would interpret. A
 * formula could span the markup round a text that `isEnclosed`.
 */
export function escapeMarkdown(text: string, isEnclosed = false): string {
  return (
    text
      // `]` stays unescaped, since `\[…\]` delimits a TeX formula.
      .replace(/[\\`*_[<~]|&(?=#?\w+;)|^[#>+-]/g, '\\$&')
      .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2')
      .replace(/([ \t])(#+)$/, '$1\\$2')
      .replace(/\$/g, isEnclosed || text.includes('\\') ? '\\$&' : '$&')
      // Markdown cannot hold NUL. U+000B is the line break of Word and PowerPoint.
      .replace(/\0/g, '\uFFFD')
      .replace(/[\n\v]/g, '<br>')
      .replace(/^\s|\s$/g, encodeCharacter)
  );
}
