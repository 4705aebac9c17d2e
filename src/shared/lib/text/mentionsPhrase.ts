/** A word of this length is also recognized with another ending. */
const MIN_INFLECTED_LENGTH = 6;

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

const isCased = (character: string) => character !== character.toUpperCase();

/** Scripts without case may not separate their words, so they match anywhere. */
const isWordCharacter = (character = '') =>
  isCased(character) || /\d/.test(character);

/** Returns whether `text` contains `phrase` as whole words, ignoring case and width. */
export function mentionsPhrase(text: string, phrase: string): boolean {
  const content = normalizeText(text);
  const words = normalizeText(phrase);
  const isInflected =
    words.length >= MIN_INFLECTED_LENGTH &&
    [...words.slice(-MIN_INFLECTED_LENGTH)].every(isCased);
  const stem = isInflected ? words.slice(0, -1) : words;
  const isBoundary = (index: number) =>
    !isWordCharacter(content[index - 1]) || !isWordCharacter(content[index]);

  let index = stem ? content.indexOf(stem) : -1;
  while (index >= 0) {
    if (isBoundary(index) && (isInflected || isBoundary(index + stem.length))) {
      return true;
    }
    index = content.indexOf(stem, index + 1);
  }
  return false;
}
