import { encodeUrl, escapeXml } from './escaping';

it.each([
  ['<a b="c">&', '&lt;a b=&quot;c&quot;&gt;&amp;'],
  ['a\r\nb\tc\vd', 'a&#10;b&#9;c&#10;d'],
  ['\0\u001B\uFFFF', '   '],
  ['\uD83E🧬\uDDEC', '\uFFFD🧬\uFFFD'],
])('escapeXml converts %j to %j', (text, expected) => {
  expect(escapeXml(text)).toBe(expected);
});

it.each([
  [
    'https://example.org/細?a=%20&b=5%',
    'https://example.org/%E7%B4%B0?a=%20&b=5%25',
  ],
  ['https://example.org/"<|>', 'https://example.org/%22%3C%7C%3E'],
  ['https://example.org\\@example.com', 'https://example.org/@example.com'],
  ['mailto:a@example.org', 'mailto:a@example.org'],
])('encodeUrl converts %j to %j', (url, expected) => {
  expect(encodeUrl(url)).toBe(expected);
});
