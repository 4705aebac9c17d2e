import fc from 'fast-check';

import { measureSingleLine, wrapText } from './wrapText';

const wrapAtFive = text => wrapText(text, 5, () => 1);

describe('wrapText', () => {
  it.each([
    ['', ['']],
    ['ab cd ef', ['ab cd', 'ef']],
    ['abcdefghijk', ['abcde', 'fghij', 'k']],
    ['ab-cdef', ['ab-', 'cdef']],
    ['a\n\nb\n', ['a', '', 'b', '']],
    ['今日は晴れ。明日', ['今日は晴', 'れ。明日']],
    ['朝のコーヒー', ['朝のコー', 'ヒー']],
    ['なつびのきょう', ['なつびの', 'きょう']],
    ['あいうえ「お」', ['あいうえ', '「お」']],
  ])('wraps %j', (text, expectedLines) => {
    expect(wrapAtFive(text).map(line => line.text)).toEqual(expectedLines);
  });

  it('keeps every visible character within maxWidth', () => {
    fc.assert(
      fc.property(
        fc.string({
          unit: fc.constantFrom(...'ab -\n。「語'),
          maxLength: 60,
          size: 'max',
        }),
        text => {
          const lines = wrapAtFive(text);
          expect(
            lines
              .map(line => line.text)
              .join('')
              .replace(/\s/g, ''),
          ).toBe(text.replace(/\s/g, ''));
          expect(
            lines.filter(
              line =>
                line.text.trimEnd().length > 5 ||
                line.width !== line.text.length,
            ),
          ).toEqual([]);
        },
      ),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('measureSingleLine', () => {
  const style = { fontSize: 17, maxWidth: 100 };
  const advances = new Float32Array(128).fill(0.37, ' '.charCodeAt(0));

  it('equals the width of the only line of wrapText', () => {
    const text = 'one short line';
    expect(
      wrapText(text, style.maxWidth, charCode => advances[charCode] * 17),
    ).toEqual([{ text, width: measureSingleLine(text, style, advances) }]);
  });

  it.each(['two\nlines', 'café', 'wider than maxWidth'])(
    'returns null for %j',
    text => {
      expect(measureSingleLine(text, style, advances)).toBeNull();
    },
  );
});
