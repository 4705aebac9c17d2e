import { createExcerpt } from './createExcerpt';
import { parseQueryTerms } from './foldText';

const formatExcerpt = (text, query) =>
  createExcerpt(text, parseQueryTerms(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');

it.each([
  ['Le Cafe\u0301 noir', 'cafe', 'Le [Cafe\u0301] noir'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['旅のｶﾞｲﾄﾞ本', 'ガイド', '旅の[ｶﾞｲﾄﾞ]本'],
  ['🚄 rail\npass', 'pass rail', '🚄 [rail] [pass]'],
  ['banana', 'an', 'b[anan]a'],
  ['Trip', 'visa', 'Trip'],
])('marks in %j the query %j', (text, query, expected) =>
  expect(formatExcerpt(text, query)).toBe(expected),
);

it('starts near the first match of a long text', () => {
  expect(formatExcerpt(`${'x'.repeat(400)}visa`, 'visa')).toBe(
    `…${'x'.repeat(20)}[visa]`,
  );
});
