const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns a round axis maximum of at least `maxValue`, whose half is a whole number. */
export function calculateAxisMaximum(maxValue: number): number {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  return 2 * Math.min(...steps.filter((step) => Number.isInteger(step) && step >= minStep));
}
