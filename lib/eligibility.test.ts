import { shiftDateByMonths } from './dates';
import { calculateEligibility } from './eligibility';

it.each([
  [1, '2021-04-01'],
  [2, '2022-04-01'],
  [3, '2023-04-01'],
  [4, '2024-04-01'],
  [5, '2025-04-01'],
  [6, '2026-04-01'],
  [7, '2030-04-01'],
])('makes dan %i gained on 2020-04-01 eligible on %s', (currentDan, eligibleDate) => {
  expect(calculateEligibility({ currentDan, danDate: '2020-04-01' }, '2020-04-02')).toMatchObject({
    eligibleDate,
  });
});

it('is waiting on the day before eligibleDate', () => {
  expect(calculateEligibility({ currentDan: 1, danDate: '2026-01-10' }, '2027-01-09')).toMatchObject({
    status: 'waiting',
    remainingDuration: { years: 0, months: 0, days: 1 },
  });
});

it.each([
  ['58 days', '2027-03-08', { years: 0, months: 0, days: 58 }],
  ['89 days', '2027-04-08', { years: 0, months: 0, days: 89 }],
  ['90 days', '2027-04-09', { years: 0, months: 3, days: 0 }],
  ['3 months 10 days', '2027-04-19', { years: 0, months: 3, days: 0 }],
  ['3 months 27 days', '2027-05-06', { years: 0, months: 4, days: 0 }],
  ['11 months 25 days', '2028-01-03', { years: 1, months: 0, days: 0 }],
  ['14 months', '2028-03-09', { years: 1, months: 2, days: 0 }],
])('rounds %s until %s to %j', (_title, eligibleDate, expected) => {
  const rank = { currentDan: 2, danDate: shiftDateByMonths(eligibleDate, -24) };
  expect(calculateEligibility(rank, '2027-01-09').remainingDuration).toEqual(expected);
});

it('is eligible on 2025-02-28 for a 1st dan gained on 2024-02-29', () => {
  expect(calculateEligibility({ currentDan: 1, danDate: '2024-02-29' }, '2025-02-28').status).toBe(
    'eligible',
  );
});

it('has 1 year remaining on the leap day that the 1st dan was gained', () => {
  const { remainingDuration } = calculateEligibility({ currentDan: 1, danDate: '2024-02-29' }, '2024-02-29');
  expect(remainingDuration).toEqual({ years: 1, months: 0, days: 0 });
});

it.each([
  [null, null, 'rankUnset'],
  [3, null, 'rankUnset'],
  [0, null, 'beforeShodan'],
  [8, null, 'highestDan'],
  [8, '1990-05-01', 'highestDan'],
])('has no countdown for currentDan %j and danDate %j', (currentDan, danDate, status) => {
  expect(calculateEligibility({ currentDan, danDate }, '2027-01-09')).toEqual({ status });
});
