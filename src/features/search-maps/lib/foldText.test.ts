import { foldText, matchesTerms, parseQueryTerms } from './foldText';

const matchesQuery = (text, query) =>
  matchesTerms(foldText(text), parseQueryTerms(query));

it.each([
  ['Café crème', 'CAFE'],
  ['cafe', 'cafe\u0301'],
  ['Straße', 'STRASSE'],
  ['İstanbul, Łódź, Tromsø', 'istanbul lodz tromso'],
  ['ΟΔΟΣ', 'οδόσ'],
  ['ＡＢＣ１２３', 'abc123'],
  ['ガイドブック', 'ｶﾞｲﾄﾞ'],
  ['パスポート', 'ぱすぽーと'],
  ['京都の旅行', '旅行\u3000京都'],
  ['Don’t\nforget', "don't forget"],
  ['a*b (c)', '*b (c'],
  ['I ❤️ it', '❤'],
])('finds in %j the query %j', (text, query) =>
  expect(matchesQuery(text, query)).toBe(true),
);

it.each([
  ['かぎ', 'かき'],
  ['パン', 'バン'],
  ['서울', '서우'],
  ['abc', 'a.c'],
  ['Rail pass', 'rail ticket'],
  ['Rail pass', ' '],
])('does not find in %j the query %j', (text, query) =>
  expect(matchesQuery(text, query)).toBe(false),
);
