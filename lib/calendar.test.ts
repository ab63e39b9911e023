import { getMonthRange, getWeekRange, listCalendarWeeks, listDates } from './calendar';

it.each([
  ['2026-03-25', ['23', '24', '25', '26', '27', '28', '29']],
  ['2026-10-21', ['19', '20', '21', '22', '23', '24', '25']],
])('lists seven distinct days for the Berlin clock-change week of %s', (date, expectedDays) => {
  setTimeZone('Europe/Berlin');
  expect(listDates(getWeekRange(date, 1)).map((weekDate) => weekDate.slice(8))).toEqual(expectedDays);
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2024-02-10')).toEqual({ startDate: '2024-02-01', endDate: '2024-02-29' });
});

it.each([
  [0, '2026-12-27'],
  [1, '2026-12-28'],
  [6, '2026-12-26'],
])(
  'starts the calendar of January 2027 with firstWeekdayIndex %i on %s',
  (firstWeekdayIndex, expectedDate) => {
    expect(listCalendarWeeks('2027-01-09', firstWeekdayIndex)[0][0]).toBe(expectedDate);
  },
);
