import { mentionsPhrase } from './mentionsPhrase';

it.each([
  ['The  GOLGI\nbody packs', 'Golgi body', true],
  ['One ribosome', 'Ribosomes', true],
  ['mitochondrial DNA', 'Mitochondria', true],
  ['ＡＴＰをつくる', 'ATP', true],
  ['細胞核の中', '核', true],
  ['A part of art', 'Art', true],
  ['Uses C++ (mostly)', 'C++', true],
  ['Party', 'Art', false],
  ['Topic 10', 'Topic 1', false],
  ['Anything', ' ', false],
])('returns for %j and %j: %s', (text, phrase, expected) => {
  expect(mentionsPhrase(text, phrase)).toBe(expected);
});
