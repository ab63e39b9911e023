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
