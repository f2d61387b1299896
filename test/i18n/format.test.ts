import { formatRelativeTime } from '../../src/i18n/format';

const NOW = new Date(2027, 0, 20, 12, 0).getTime();

it.each([
  ['just now', new Date(2027, 0, 20, 12, 3)],
  ['just now', new Date(2027, 0, 20, 11, 59, 30)],
  ['2 min ago', new Date(2027, 0, 20, 11, 58)],
  ['1 hour ago', new Date(2027, 0, 20, 10, 30)],
  ['yesterday', new Date(2027, 0, 19, 23, 0)],
  ['3 days ago', new Date(2027, 0, 17, 9, 0)],
  ['2 Jan', new Date(2027, 0, 2, 9, 0)],
  ['24 Dec 2026', new Date(2026, 11, 24, 9, 0)],
])('formats a relative time as "%s"', (expectedText, date) => {
  expect(formatRelativeTime(date.getTime(), NOW)).toBe(expectedText);
});
