import { createI18n } from '@/locales/createI18n';

import { createFormatters } from './formatters';

function createTestFormatters(language, overrides = {}) {
  const { t } = createI18n(language);
  return createFormatters({
    t,
    language,
    regionCode: 'US',
    is24Hour: true,
    today: '2027-01-09',
    ...overrides,
  });
}

it.each([
  ['en', { years: 1, months: 0, days: 0 }, '1\u00a0year'],
  ['en', { years: 1, months: 2, days: 5 }, '1\u00a0year 2\u00a0months'],
  ['en', { years: 0, months: 0, days: 12 }, '12\u00a0days'],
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
  ['en', 'AU', 'Sat 9 Jan'],
  ['en', 'BR', 'Sat 9 Jan'],
  ['en', 'CA', 'Sat, Jan 9'],
  ['en', 'JP', 'Sat, Jan 9'],
  ['en', null, 'Sat, Jan 9'],
  ['ja', 'AU', '1月9日(土)'],
])('orders day and month in %s for regionCode %j as %s', (language, regionCode, expected) => {
  expect(createTestFormatters(language, { regionCode }).formatDay('2027-01-09')).toBe(expected);
});

it.each([
  ['dayWithYear', 'Sun 20 Dec 2026'],
  ['monthAndDay', '20 Dec'],
  ['fullDate', '20\u00a0Dec 2026'],
])('puts the day first in the pattern %s for regionCode GB', (patternKey, expected) => {
  expect(createTestFormatters('en', { regionCode: 'GB' }).formatDate('2026-12-20', patternKey)).toBe(
    expected,
  );
});

it.each([
  ['en', true, '19:05'],
  ['en', false, '7:05 PM'],
  ['ja', false, '午後7:05'],
])('formats a time in %s with is24Hour %j', (language, is24Hour, expected) => {
  expect(createTestFormatters(language, { is24Hour }).formatTime('19:05')).toBe(expected);
});

it('names the first dan 初段 in Japanese', () => {
  expect(createTestFormatters('ja').formatDan(1)).toBe('初段');
});
