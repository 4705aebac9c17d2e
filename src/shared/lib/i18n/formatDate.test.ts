import { formatRelativeTime } from './formatDate';
import { loadLanguage } from './i18n';

beforeAll(() => loadLanguage('ja'));

const now = new Date(2027, 2, 11, 15, 0).getTime();

it.each([
  [new Date(2028, 2, 11), 'Mar 11, 2028', '2028年3月11日'],
  [new Date(2027, 2, 11, 15, 5), 'Just now', 'たった今'],
  [new Date(2027, 2, 11, 14, 59), '1 minute ago', '1分前'],
  [new Date(2027, 2, 11, 14, 1), '59 minutes ago', '59分前'],
  [new Date(2027, 2, 11, 0, 0), '15 hours ago', '15時間前'],
  [new Date(2027, 2, 10, 23, 59), 'Yesterday', '昨日'],
  [new Date(2027, 2, 8), 'Monday', '月曜日'],
  [new Date(2027, 2, 4), 'Mar 4', '3月4日'],
  [new Date(2026, 11, 31), 'Dec 31, 2026', '2026年12月31日'],
])('formats %p as "%s" and "%s"', (date, expectedEnglish, expectedJapanese) => {
  const timestamp = date.toISOString();

  expect(formatRelativeTime(timestamp, 'en', now)).toBe(expectedEnglish);
  expect(formatRelativeTime(timestamp, 'ja', now)).toBe(expectedJapanese);
});
