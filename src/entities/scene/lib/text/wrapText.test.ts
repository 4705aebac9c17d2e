import fc from 'fast-check';

import { wrapText } from './wrapText';

const wrapAtFive = text => wrapText(text, 5, () => 1);

describe('wrapText', () => {
  it.each([
    ['', ['']],
    ['ab cd ef', ['ab cd', 'ef']],
    ['abcdefghijk', ['abcde', 'fghij', 'k']],
    ['ab-cdef', ['ab-', 'cdef']],
    ['a\n\nb\n', ['a', '', 'b', '']],
    ['今日は晴れ。明日', ['今日は晴', 'れ。明日']],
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
