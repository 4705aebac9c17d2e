const PRESENTATION_PATTERN =
  /\p{Emoji_Presentation}|\p{Extended_Pictographic}(?:\uFE0F|\u200D)|[#*\d]\uFE0F?\u20E3/u;
const PICTOGRAPH_PATTERN = /\p{Extended_Pictographic}/u;
const TEXT_DEFAULT_PATTERN =
  /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;
const TEXT_SELECTOR = '\uFE0E';

export function hasEmojiPresentation(grapheme: string): boolean {
  return (
    PRESENTATION_PATTERN.test(grapheme) && !grapheme.includes(TEXT_SELECTOR)
  );
}

/** False for a lone part of a sequence, whose glyph in the emoji font is empty. */
export function isEmoji(grapheme: string): boolean {
  return hasEmojiPresentation(grapheme) || PICTOGRAPH_PATTERN.test(grapheme);
}

/**
 * Adds the variation selectors that the emoji font's ligatures contain. Each
 * is doubled, because Skia removes the first one before it applies ligatures.
 */
export function qualifyEmoji(grapheme: string): string {
  return grapheme
    .replace(/\uFE0F/g, '')
    .replace(TEXT_DEFAULT_PATTERN, '$&\uFE0F\uFE0F');
}
