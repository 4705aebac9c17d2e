import fc from 'fast-check';

import { splitText, truncateText } from './truncateText';

it('keeps or drops a grapheme that straddles maxLength whole', () => {
  const emoji = '👩🏽‍🔬';
  for (let maxLength = 2; maxLength < 2 + emoji.length; maxLength++) {
    expect(truncateText(`ab${emoji}c`, maxLength)).toBe('ab');
  }
  expect(truncateText(`ab${emoji}c`, 2 + emoji.length)).toBe(`ab${emoji}`);
});

it('splits after white space where it can', () => {
  expect(splitText('one two three', 10)).toEqual(['one two ', 'three']);
});

it('splits any text into chunks within maxLength that concatenate to the text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 40 }),
      fc.nat(30),
      fc.integer({ min: 2, max: 20 }),
      (prefix, markCount, maxLength) => {
        const text = prefix + '\u0301'.repeat(markCount);
        const chunks = splitText(text, maxLength);
        expect(chunks.join('')).toBe(text);
        expect(
          chunks.filter(
            chunk => chunk.length > maxLength || !chunk.isWellFormed(),
          ),
        ).toEqual([]);
      },
    ),
    { seed: 2027 },
  );
});

it.each(['क्षि', 'ক্ষ', 'ക്ക'])('keeps the conjunct %s whole', conjunct => {
  expect(truncateText(`a${conjunct}`, 3)).toBe('a');
});
