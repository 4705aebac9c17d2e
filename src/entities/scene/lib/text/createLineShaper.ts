import { createCache } from '@shared/lib/createCache';

import { createShapedLine, getRunWithStyle } from './shapedLine';
import type { ShapedLine } from './types';

/** Glyphs are unhinted, so a word shaped at this size scales to any other. */
export const WORD_FONT_SIZE = 100;

const WORD_CACHE_CAPACITY = 3_000;
/** Native Skia reports the glyph count of a run as a signed 16-bit integer. */
const MAX_BATCH_CHARACTER_COUNT = 1_000;
const WORD_PATTERN = /[^ \u3000\n]+/g;
const TOKEN_PATTERN = /[^ \u3000\n]+|[ \u3000]/g;
const EMPTY_WORD = createShapedLine();

/** A batch ends with the word that reaches `MAX_BATCH_CHARACTER_COUNT`. */
function getBatchSize(words: string[]): number {
  let characterCount = 0;
  const lastIndex = words.findIndex(
    ({ length }) => (characterCount += length) >= MAX_BATCH_CHARACTER_COUNT,
  );
  return lastIndex < 0 ? words.length : lastIndex + 1;
}

function appendWord(line: ShapedLine, word: ShapedLine, scale: number): void {
  for (const wordRun of word.runs) {
    const { fontSize, glyphIds, coordinates } = wordRun;
    const run = getRunWithStyle(line, wordRun, fontSize * scale);
    for (let index = 0; index < glyphIds.length; index++) {
      run.glyphIds.push(glyphIds[index] as number);
      run.coordinates.push(
        line.width + (coordinates[2 * index] as number) * scale,
        (coordinates[2 * index + 1] as number) * scale,
      );
    }
  }
  for (const { x, y, fontSize, getLayers } of word.pathGlyphs) {
    line.pathGlyphs.push({
      x: line.width + x * scale,
      y: y * scale,
      fontSize: fontSize * scale,
      getLayers,
    });
  }
  line.width += word.width * scale;
}

/** Assembles lines of simple text from cached words. */
export function createLineShaper(
  shapeWords: (words: string[]) => ShapedLine[],
  getAdvance: (charCode: number) => number,
) {
  const wordCache = createCache<ShapedLine>(WORD_CACHE_CAPACITY);

  /** Shapes the new words of `text` in batches, since each call of `shapeWords` is costly. */
  const cacheWords = (text: string): void => {
    const newWords = [...new Set(text.match(WORD_PATTERN))].filter(
      word => !wordCache.get(word),
    );
    while (newWords.length > 0) {
      const words = newWords.splice(0, getBatchSize(newWords));
      const shapedWords = shapeWords(words);
      words.forEach((word, index) =>
        wordCache.getOrCreate(word, () => shapedWords[index] ?? EMPTY_WORD),
      );
    }
  };

  const shapeLine = (text: string, fontSize: number): ShapedLine => {
    const line = createShapedLine();
    for (const token of text.match(TOKEN_PATTERN) ?? []) {
      if (token === ' ' || token === '\u3000') {
        line.width += getAdvance(token.charCodeAt(0)) * fontSize;
        continue;
      }
      let word = wordCache.get(token);
      if (!word) {
        cacheWords(text);
        word = wordCache.get(token) ?? EMPTY_WORD;
      }
      appendWord(line, word, fontSize / WORD_FONT_SIZE);
    }
    return line;
  };

  return { cacheWords, shapeLine };
}
