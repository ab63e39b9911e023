import { calculateReunionYears } from './reunion';

it('returns null without an earlier jigeiko', () => {
  expect(calculateReunionYears(null, '2024-05-01')).toBeNull();
});

it('returns null for a gap of 364 days', () => {
  expect(calculateReunionYears('2023-06-01', '2024-05-30')).toBeNull();
});

it('returns 1 for 365 days that do not complete a leap year', () => {
  expect(calculateReunionYears('2023-06-01', '2024-05-31')).toBe(1);
});

it('returns the completed calendar years', () => {
  expect(calculateReunionYears('2021-04-01', '2024-03-31')).toBe(2);
});
