import { getLinkHost } from '@abstract/records/links';

import { parseLinkInput } from './parseLinkInput';

it.each([
  [' www.example.com/a b ', 'https://www.example.com/a%20b', 'example.com'],
  ['example.com:8080', 'https://example.com:8080', 'example.com:8080'],
  ['ｅｘａｍｐｌｅ．ｊｐ', 'https://example.jp', 'example.jp'],
  ['ada@example.com', 'mailto:ada@example.com', 'ada@example.com'],
  ['HTTP://a.example@b.example/', 'http://a.example@b.example/', 'b.example'],
])('reads %j', (input, expectedUrl, expectedHost) => {
  expect(parseLinkInput(input)).toBe(expectedUrl);
  expect(getLinkHost(expectedUrl)).toBe(expectedHost);
});

it.each([
  'javascript:void(0)',
  'file:///a.txt',
  'tel:123',
  'two words',
  'https://',
  `a.example/${'a'.repeat(2048)}`,
])('rejects case %#', input => {
  expect(parseLinkInput(input)).toBeUndefined();
});
