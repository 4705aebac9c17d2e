import type { StateInline } from 'markdown-it';

type InlineRule = {
  /** Sticky. Its first group is the text that the match contributes. */
  pattern: RegExp;
  isImage?: boolean;
};

const TRIGGER_CHARACTERS = '$![*';
const INLINE_RULES: InlineRule[] = [
  // In a TeX formula, a backslash or an asterisk is not Markdown.
  { pattern: /((\$\$?)(?=[^$]*\\[a-z])[^$]+\2)/iy },
  // Wiki embeds and links: ![[photo.png]], [[Page]] and [[Page|label]].
  {
    pattern: /!\[\[[^[\]|]+\.(?:png|jpe?g|gif|webp|svg)(?:\|[^[\]]*)?\]\]/iy,
    isImage: true,
  },
  { pattern: /!?\[\[(?:[^[\]|]+\|)?([^[\]|]+)\]\](?!\()/y },
  // CommonMark does not recognize bold text next to CJK punctuation.
  { pattern: /\*\*(?!\s)([^*[`\\<&_~\n]*[^ -~\s])\*\*/y },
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
  for (const { pattern, isImage } of INLINE_RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(source);
    if (match && pattern.lastIndex <= state.posMax) {
      if (!isSilent && isImage) {
        state.push('image', 'img', 0);
      } else if (!isSilent) {
        state.pending += match[1] ?? '';
      }
      state.pos = pattern.lastIndex;
      return true;
    }
  }
  return false;
}
