import {
  calculateDuration,
  countDaysBetween,
  shiftDateByMonths,
  type CalendarDuration,
  type IsoDate,
} from '@/lib/dates';
import type { Rank } from '@/lib/schemas/settings';

const WAITING_YEARS_BY_CURRENT_DAN: Record<number, number> = { 1: 1, 2: 2, 3: 3, 4: 4, 5: 5, 6: 6, 7: 10 };
const MAX_COUNTDOWN_DAY_COUNT = 89;
const HALF_MONTH_DAY_COUNT = 15;

type WaitingPeriod = { nextDan: number; eligibleDate: IsoDate; elapsedFraction: number };

export type Eligibility =
  | { status: 'rankUnset' | 'beforeShodan' | 'highestDan' }
  | ({ status: 'eligible' } & WaitingPeriod)
  | ({ status: 'waiting'; remainingDuration: CalendarDuration } & WaitingPeriod);

/** Returns days alone up to MAX_COUNTDOWN_DAY_COUNT, and above it years and months, to the nearest month. */
function calculateRemainingDuration(today: IsoDate, eligibleDate: IsoDate): CalendarDuration {
  const dayCount = countDaysBetween(today, eligibleDate);
  if (dayCount <= MAX_COUNTDOWN_DAY_COUNT) return { years: 0, months: 0, days: dayCount };
  const { years, months, days } = calculateDuration(today, eligibleDate);
  const monthCount = years * 12 + months + (days > HALF_MONTH_DAY_COUNT ? 1 : 0);
  return { years: Math.floor(monthCount / 12), months: monthCount % 12, days: 0 };
}

export function calculateEligibility(
  { currentDan, danDate }: Omit<Rank, 'updatedAt'>,
  today: IsoDate,
): Eligibility {
  if (currentDan === null) return { status: 'rankUnset' };
  if (currentDan === 0) return { status: 'beforeShodan' };
  const waitingYears = WAITING_YEARS_BY_CURRENT_DAN[currentDan];
  if (waitingYears === undefined) return { status: 'highestDan' };
  if (danDate === null) return { status: 'rankUnset' };

  const nextDan = currentDan + 1;
  const eligibleDate = shiftDateByMonths(danDate, waitingYears * 12);
  if (eligibleDate <= today) return { status: 'eligible', nextDan, eligibleDate, elapsedFraction: 1 };
  return {
    status: 'waiting',
    nextDan,
    eligibleDate,
    elapsedFraction: Math.max(0, countDaysBetween(danDate, today) / countDaysBetween(danDate, eligibleDate)),
    remainingDuration: calculateRemainingDuration(today, eligibleDate),
  };
}
