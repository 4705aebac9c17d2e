import type { StateInline } from 'markdown-it';

type InlineRule = {
  /** Sticky. Its first group is the text or image name that it contributes. */
  pattern: RegExp;
  isImage?: boolean;
  isBold?: boolean;
};

const TRIGGER_CHARACTERS = '$![*\\';
const INLINE_RULES: InlineRule[] = [
  // In a TeX formula, a backslash or an asterisk is not Markdown.
  { pattern: /((\$\$?)(?=[^$]*\\[a-z])[^$]+\2)/iy },
  // A formula without a command, unless a Markdown writer has escaped it.
  {
    pattern:
      /(?!\$\$?[^$]*(?:\\[`*_[\]<~&$]|<br>))(\$\$[^$]+\$\$|\$(?!\s)[^$]*[^\s$]\$(?!\d))/y,
  },
  { pattern: /(\\\((?:[^\\]|\\[^()]){1,999}\\\))/y },
  // Without an operator or a command, `\[1\]` is a pair of escaped brackets.
  {
    pattern:
      /(\\\[(?=[^\]]{0,999}?(?:[+=^{]|[^\\]_|\\[a-z\\]))(?:[^\\]|\\[^[\]]){1,999}\\\])/iy,
  },
  // Wiki embeds and links: ![[photo.png]], [[Page]] and [[Page|label]].
  {
    pattern: /!\[\[([^[\]|]+\.(?:png|jpe?g|gif|webp|svg))(?:\|[^[\]]*)?\]\]/iy,
    isImage: true,
  },
  { pattern: /!?\[\[(?:[^[\]|]+\|)?([^[\]|]+)\]\](?!\()/y },
  // CommonMark does not recognize bold text next to CJK punctuation.
  { pattern: /\*\*(?!\s)([^*[`\\<&_~\n]*[^ -~\s])\*\*/y, isBold: true },
];

/** A markdown-it inline rule for syntax that CommonMark would garble. */
export function applyInlineRules(
  state: StateInline,
  isSilent: boolean,
): boolean {
  const { src: source, pos: index } = state;
  if (!TRIGGER_CHARACTERS.includes(source.charAt(index))) {
    return false;
  }
  // As emphasis, 2*3*4 would become 234.
  if (/^[a-z\d]\*[a-z\d]$/i.test(source.slice(index - 1, index + 2))) {
    state.pending += isSilent ? '' : '*';
    state.pos++;
    return true;
  }
  for (const { pattern, isImage, isBold } of INLINE_RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(source);
    if (match && pattern.lastIndex <= state.posMax) {
      if (!isSilent && isImage) {
        state.push('image', 'img', 0).attrSet('src', match[1] ?? '');
      } else if (!isSilent && isBold) {
        state.push('strong_open', 'strong', 1);
        state.pending += match[1] ?? '';
        state.push('strong_close', 'strong', -1);
      } else if (!isSilent) {
        state.pending += match[1] ?? '';
      }
      state.pos = pattern.lastIndex;
      return true;
    }
  }
  return false;
}
