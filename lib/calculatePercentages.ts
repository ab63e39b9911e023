import { sumBy } from '@/lib/collections';

/** Returns whole percentages that sum to 100, by the largest remainder method. Each count must be positive. */
export function calculatePercentages(counts: number[]): number[] {
  const totalCount = sumBy(counts, (count) => count);
  const shares = counts.map((count) => ({
    percentage: Math.floor((count * 100) / totalCount),
    remainder: (count * 100) % totalCount,
  }));
  const missingPercentage = 100 - sumBy(shares, (share) => share.percentage);
  const roundedUpShares = [...shares]
    .sort((left, right) => right.remainder - left.remainder)
    .slice(0, missingPercentage);
  return shares.map((share) => share.percentage + (roundedUpShares.includes(share) ? 1 : 0));
}
