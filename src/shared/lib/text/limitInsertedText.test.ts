import { limitInsertedText } from './limitInsertedText';

describe('limitInsertedText', () => {
  it.each([
    ['text within the limit', 'ab', 'abc', 5, 'abc'],
    ['an append', 'abc', 'abcdefg', 5, 'abcde'],
    ['an insertion in the middle', 'ab|yz', 'ab1234|yz', 7, 'ab12|yz'],
    ['an insertion into full text', 'abcde', 'Xabcde', 5, 'abcde'],
    ['a replacement of all text', 'abc', '1234567', 5, '12345'],
    ['an emoji that straddles the limit', 'abc', 'abc👩🏽‍🔬', 8, 'abc'],
    ['an emoji that fits', 'abc', 'abc👩🏽‍🔬d', 10, 'abc👩🏽‍🔬'],
    ['emoji with equal high surrogates', 'a😀', 'a😁😀', 4, 'a😀'],
    ['a combining mark at the limit', 'abe', 'abe\u0301', 3, 'abe'],
  ])('handles %s', (_name, previousText, nextText, maxLength, expected) => {
    expect(limitInsertedText(previousText, nextText, maxLength)).toBe(expected);
  });
});
