import { createI18n } from '@/locales/createI18n';

import { createFormatters } from './formatters';

function createTestFormatters(language, is24Hour = true) {
  return createFormatters({ t: createI18n(language).t, language, is24Hour, today: '2027-01-09' });
}

it.each([
  ['en', { years: 1, months: 0, days: 0 }, '1 year'],
  ['en', { years: 1, months: 2, days: 5 }, '1 year 2 months'],
  ['en', { years: 0, months: 0, days: 12 }, '12 days'],
  ['ja', { years: 1, months: 6, days: 0 }, '1年6か月'],
])('formats a duration in %s: %j', (language, duration, expected) => {
  expect(createTestFormatters(language).formatDuration(duration)).toBe(expected);
});

it.each([
  ['en', '2027-01-09', 'Sat, Jan 9'],
  ['en', '2026-12-20', 'Sun, Dec 20, 2026'],
  ['ja', '2027-01-09', '1月9日(土)'],
  ['ja', '2026-12-20', '2026年12月20日(日)'],
])('formats a day in %s: %s', (language, date, expected) => {
  expect(createTestFormatters(language).formatDay(date)).toBe(expected);
});

it.each([
  ['en', true, '19:05'],
  ['en', false, '7:05 PM'],
  ['ja', false, '午後7:05'],
])('formats a time in %s with is24Hour %j', (language, is24Hour, expected) => {
  expect(createTestFormatters(language, is24Hour).formatTime('19:05')).toBe(expected);
});

it('names the first dan 初段 in Japanese', () => {
  expect(createTestFormatters('ja').formatDan(1)).toBe('初段');
});
