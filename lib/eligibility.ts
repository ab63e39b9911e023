import {
  calculateDuration,
  countDaysBetween,
  shiftDateByMonths,
  type CalendarDuration,
  type IsoDate,
} from '@/lib/dates';
import type { Rank } from '@/lib/schemas/settings';

const WAITING_YEARS_BY_CURRENT_DAN: Record<number, number> = { 1: 1, 2: 2, 3: 3, 4: 4, 5: 5, 6: 6, 7: 10 };

type WaitingPeriod = { nextDan: number; eligibleDate: IsoDate; elapsedFraction: number };

export type Eligibility =
  | { status: 'rankUnset' | 'beforeShodan' | 'highestDan' }
  | ({ status: 'eligible' } & WaitingPeriod)
  | ({ status: 'waiting'; remainingDuration: CalendarDuration } & WaitingPeriod);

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
    remainingDuration: calculateDuration(today, eligibleDate),
  };
}
