import { resolveLanguage } from './languages';

it.each([
  ['system', ['ja-JP', 'en-US'], 'ja'],
  ['system', ['fr-FR', 'JA', 'en'], 'ja'],
  ['system', ['jam', 'de'], 'en'],
  ['system', [], 'en'],
  ['en', ['ja-JP'], 'en'],
])('resolves %s with tags %j to %s', (preference, languageTags, expected) =>
  expect(resolveLanguage(preference, languageTags)).toBe(expected),
);
