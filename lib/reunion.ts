import { calculateDuration, countDaysBetween, type IsoDate } from '@/lib/dates';

const MIN_REUNION_GAP_DAYS = 365;

/** Returns the N of "First practice together in N years", or null when the gap is below 365 days. */
export function calculateReunionYears(previousDate: IsoDate | null, practiceDate: IsoDate): number | null {
  if (previousDate === null || countDaysBetween(previousDate, practiceDate) < MIN_REUNION_GAP_DAYS)
    return null;
  return Math.max(1, calculateDuration(previousDate, practiceDate).years);
}
