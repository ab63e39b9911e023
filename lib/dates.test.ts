import {
  calculateDuration,
  countDaysBetween,
  parseIsoDate,
  parseIsoTime,
  toIsoDate,
  toIsoTime,
} from './dates';

describe('toIsoDate', () => {
  it.each([
    ['Asia/Tokyo', '2026-03-02T06:30:00+09:00'],
    ['America/New_York', '2026-03-02T20:25:00-05:00'],
  ])('returns the local date in %s', (timeZone, instant) => {
    setTimeZone(timeZone);
    expect(toIsoDate(new Date(instant))).toBe('2026-03-02');
  });
});

describe('parseIsoDate', () => {
  it.each(['Pacific/Kiritimati', 'Asia/Tokyo', 'America/New_York', 'Pacific/Honolulu'])(
    'keeps the day of the month in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      expect(parseIsoDate('2026-03-02').getDate()).toBe(2);
    },
  );
});

describe('parseIsoTime', () => {
  afterEach(() => jest.useRealTimers());

  it("round-trips a time that today's clock change skips", () => {
    setTimeZone('Europe/Berlin');
    jest.useFakeTimers({ now: new Date('2026-03-29T12:00') });
    expect(toIsoTime(parseIsoTime('02:30'))).toBe('02:30');
  });
});

describe('countDaysBetween', () => {
  it('counts a 23-hour day as one day', () => {
    setTimeZone('Europe/Berlin');
    expect(countDaysBetween('2026-03-29', '2026-03-30')).toBe(1);
  });
});

describe('calculateDuration', () => {
  it.each([
    ['2026-01-09', '2026-01-09', { years: 0, months: 0, days: 0 }],
    ['2026-01-09', '2027-01-08', { years: 0, months: 11, days: 30 }],
    ['2026-01-09', '2027-03-09', { years: 1, months: 2, days: 0 }],
    ['2026-01-31', '2026-02-28', { years: 0, months: 1, days: 0 }],
  ])('measures %s to %s', (startDate, endDate, expected) => {
    expect(calculateDuration(startDate, endDate)).toEqual(expected);
  });
});
