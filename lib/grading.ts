import { calculateDuration, type CalendarDuration } from '@/lib/dates';
import type { Grading } from '@/lib/schemas/entities';

export type GradingAttempt = Pick<Grading, 'id' | 'dan' | 'date' | 'createdAt'>;

type AttemptSummary = {
  attemptNumber: number;
  /** Null for the first attempt. */
  durationSinceFirst: CalendarDuration | null;
};

/** Attempts on one date are ordered by createdAt; pass Infinity for an unsaved `grading`. */
export function calculateAttempt(grading: GradingAttempt, savedGradings: GradingAttempt[]): AttemptSummary {
  const earlierDates = savedGradings
    .filter(({ id, dan }) => id !== grading.id && dan === grading.dan)
    .filter(
      ({ date, createdAt }) =>
        date < grading.date || (date === grading.date && createdAt <= grading.createdAt),
    )
    .map(({ date }) => date)
    .sort();
  const [firstDate] = earlierDates;
  return {
    attemptNumber: earlierDates.length + 1,
    durationSinceFirst: firstDate === undefined ? null : calculateDuration(firstDate, grading.date),
  };
}

/** One failed part fails the grading, and a pass needs every part. */
export function suggestGradingResult({ parts }: Pick<Grading, 'parts'>): Grading['result'] {
  if (parts.some((part) => part.passed === false)) return 'failed';
  return parts.every((part) => part.passed) ? 'passed' : 'pending';
}
