import { calculatePercentages } from './calculatePercentages';

it.each([
  { counts: [], expected: [] },
  { counts: [3, 1], expected: [75, 25] },
  { counts: [1, 1, 1], expected: [34, 33, 33] },
  { counts: [5, 3], expected: [63, 37] },
  { counts: [4, 2, 1], expected: [57, 29, 14] },
  { counts: [999, 1], expected: [100, 0] },
])('returns $expected for the counts $counts', ({ counts, expected }) => {
  expect(calculatePercentages(counts)).toEqual(expected);
});
