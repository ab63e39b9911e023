import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { IsoDate } from '@/lib/dates';
import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '@/lib/limits';
import type { WorkoutType } from '@/lib/schemas/settings';

/** Each metric is a positive integer, or null when the health store has no value or 0. */
export type WorkoutMetrics = { avgHr: number | null; maxHr: number | null; kcal: number | null };

export type Workout = WorkoutMetrics & {
  id: string;
  type: WorkoutType;
  /** ISO 8601 in the UTC offset of the recording, such as `2026-03-02T06:30:00+09:00`. */
  start: string;
  /** Whole minutes without pauses, clamped to the range of `Practice.durationMin`. */
  durationMin: number;
  /** The workout ended `durationMin + pausedMin` minutes after `start`. */
  pausedMin: number;
};

export type TimeRange = { startDate: Date; endDate: Date };

type RawMetrics = Record<keyof WorkoutMetrics, number | undefined>;

/** A workout as a health store reports it, before rounding and clamping. */
type RawWorkout = RawMetrics & {
  id: string;
  type: WorkoutType;
  startDate: Date;
  endDate: Date;
  /** Minutes east of UTC, or null when the recording has no time zone. */
  utcOffsetMin: number | null;
  /** Excludes pauses. */
  durationMs: number;
};

const RECENT_WORKOUT_DAY_COUNT = 30;

export function getRecentWorkoutCutoff(currentTime: number): Date {
  return new Date(currentTime - RECENT_WORKOUT_DAY_COUNT * millisecondsInDay);
}

/** Returns a range that holds every workout recorded on `date`, in whichever UTC offset. */
export function getWorkoutSearchRange(date: IsoDate): TimeRange {
  const utcMidnight = Date.parse(`${date}T00:00:00Z`);
  return {
    startDate: new Date(utcMidnight - millisecondsInDay),
    endDate: new Date(utcMidnight + 2 * millisecondsInDay),
  };
}

/** Uses the device's UTC offset at `startDate` when `utcOffsetMin` is null. */
export function normalizeWorkout(rawWorkout: RawWorkout): Workout {
  const { id, type, startDate, endDate, utcOffsetMin, durationMs } = rawWorkout;
  const pausedMs = endDate.getTime() - startDate.getTime() - durationMs;
  const durationMin = Math.round(durationMs / millisecondsInMinute);
  return {
    id,
    type,
    start: formatWithUtcOffset(startDate, utcOffsetMin ?? -startDate.getTimezoneOffset()),
    durationMin: Math.min(Math.max(durationMin, MIN_DURATION_MINUTES), MAX_DURATION_MINUTES),
    pausedMin: Math.max(Math.round(pausedMs / millisecondsInMinute), 0),
    ...normalizeMetrics(rawWorkout),
  };
}

export function normalizeMetrics({ avgHr, maxHr, kcal }: RawMetrics): WorkoutMetrics {
  return { avgHr: normalizeMetric(avgHr), maxHr: normalizeMetric(maxHr), kcal: normalizeMetric(kcal) };
}

/** Returns the minutes east of UTC in `timeZone` at `instant`, or null when `timeZone` is unknown. */
export function findUtcOffsetMin(timeZone: string, instant: Date): number | null {
  let formattedDate: string;
  try {
    // Hermes on iOS splits the offset across several parts in formatToParts, so this parses format instead.
    formattedDate = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }).format(
      instant,
    );
  } catch {
    return null;
  }

  // formattedDate ends in "GMT+09:00", or in "GMT" for an offset of 0.
  const match = /GMT(?:([+-])(\d{2}):(\d{2}))?$/.exec(formattedDate);
  if (!match) return null;
  const [, sign, hours = '0', minutes = '0'] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function formatWithUtcOffset(instant: Date, utcOffsetMin: number): string {
  const shiftedInstant = new Date(instant.getTime() + utcOffsetMin * millisecondsInMinute);
  const localDateTime = shiftedInstant.toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
  const sign = utcOffsetMin < 0 ? '-' : '+';
  const hours = String(Math.floor(Math.abs(utcOffsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMin) % 60).padStart(2, '0');
  return `${localDateTime}${sign}${hours}:${minutes}`;
}

function normalizeMetric(value: number | undefined): number | null {
  const roundedValue = Math.round(value ?? 0);
  return roundedValue > 0 ? roundedValue : null;
}
