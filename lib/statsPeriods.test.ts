import { listTrendRanges } from './statsPeriods';

const TODAY = '2027-01-09';

it('returns the 12 months that end with monthDate', () => {
  const ranges = listTrendRanges({ interval: 'month', monthDate: '2026-12-01', firstWeekdayIndex: 0 }, TODAY);
  expect([ranges.length, ranges[0].startDate, ranges[11].endDate]).toEqual([12, '2026-01-01', '2026-12-31']);
});

it('ends the weeks of a past month with the week of its last day', () => {
  const ranges = listTrendRanges({ interval: 'week', monthDate: '2026-11-01', firstWeekdayIndex: 1 }, TODAY);
  expect(ranges[11]).toEqual({ startDate: '2026-11-30', endDate: '2026-12-06' });
});

it('ends the weeks of the current month with the current week', () => {
  const ranges = listTrendRanges({ interval: 'week', monthDate: '2027-01-01', firstWeekdayIndex: 0 }, TODAY);
  expect(ranges[11]).toEqual({ startDate: '2027-01-03', endDate: '2027-01-09' });
});
