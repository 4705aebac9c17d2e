import { createCache } from '../createCache';
import type { GlyphRun, ShapedLine } from './types';

/** Glyphs are unhinted, so a word shaped at this size scales to any other. */
export const WORD_FONT_SIZE = 100;

const WORD_CACHE_CAPACITY = 3_000;
const WORD_PATTERN = /[^ \u3000]+|[ \u3000]/g;

function appendWord(line: ShapedLine, word: ShapedLine, scale: number): void {
  for (const {
    fontId,
    fontSize: wordFontSize,
    glyphIds,
    positions,
  } of word.runs) {
    const fontSize = wordFontSize * scale;
    let run: GlyphRun | undefined = line.runs[line.runs.length - 1];
    if (run?.fontId !== fontId || run.fontSize !== fontSize) {
      run = { fontId, fontSize, glyphIds: [], positions: [] };
      line.runs.push(run);
    }
    run.glyphIds.push(...glyphIds);
    run.positions.push(
      ...positions.map(({ x, y }) => ({
        x: line.width + x * scale,
        y: y * scale,
      })),
    );
  }
  line.width += word.width * scale;
}

/**
 * Returns a function that assembles one line of simple text from cached words.
 * The new words of a line go to `shapeWords` together, since each call is costly.
 */
export function createLineShaper(
  shapeWords: (words: string[]) => ShapedLine[],
  getAdvance: (charCode: number) => number,
) {
  const wordCache = createCache<ShapedLine>(WORD_CACHE_CAPACITY);

  return (text: string, fontSize: number): ShapedLine => {
    const tokens = text.match(WORD_PATTERN) ?? [];
    const newWords = tokens.filter(
      token => token.trim() && !wordCache.get(token),
    );
    const shapedWords = newWords.length > 0 ? shapeWords(newWords) : [];
    const createWord = (token: string) =>
      shapedWords[newWords.indexOf(token)] ?? {
        width: getAdvance(token.charCodeAt(0)) * WORD_FONT_SIZE,
        runs: [],
      };
    const line: ShapedLine = { width: 0, runs: [] };
    for (const token of tokens) {
      appendWord(
        line,
        wordCache.getOrCreate(token, createWord),
        fontSize / WORD_FONT_SIZE,
      );
    }
    return line;
  };
}
