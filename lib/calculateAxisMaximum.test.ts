import { calculateAxisMaximum } from './calculateAxisMaximum';

it.each([
  [0, 2],
  [1, 2],
  [3, 4],
  [13, 16],
  [300, 300],
  [301, 400],
  [1260, 1600],
])('rounds %i up to %i', (maxValue, expected) => {
  expect(calculateAxisMaximum(maxValue)).toBe(expected);
});
