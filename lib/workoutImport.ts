import { millisecondsInMinute } from 'date-fns/constants';

import { compareStrings } from '@/lib/collections';
import { parseIsoTime, type IsoDate, type IsoTime } from '@/lib/dates';
import type { Practice } from '@/lib/schemas/entities';
import type { Workout } from '@/lib/workout';

/** A workout is linked without a question to a practice that starts at most this far from it. */
const MAX_MATCH_DISTANCE_MINUTES = 120;

export type TimedPractice = Pick<Practice, 'id' | 'date' | 'startTime' | 'durationMin' | 'workoutId'>;

/** What a tap on a workout does. With `choose`, the user selects a practice or creates one. */
export type ImportAction<Candidate> =
  { type: 'create' } | { type: 'link'; practice: Candidate } | { type: 'choose' };

type Interval = { startMs: number; durationMs: number };

/** Returns the date and time on the clock where the workout was recorded. */
export function getWorkoutStart({ start }: Pick<Workout, 'start'>): { date: IsoDate; startTime: IsoTime } {
  return { date: start.slice(0, 10), startTime: start.slice(11, 16) };
}

export function isWorkoutOnDate(workout: Workout, date: IsoDate): boolean {
  return getWorkoutStart(workout).date === date;
}

function getWorkoutInterval({ start, durationMin, pausedMin }: Workout): Interval {
  return { startMs: Date.parse(start), durationMs: (durationMin + pausedMin) * millisecondsInMinute };
}

/** Two recordings are of one session when they overlap for more than half of the longer one. */
function isSameSession(left: Interval, right: Interval): boolean {
  const overlapMs =
    Math.min(left.startMs + left.durationMs, right.startMs + right.durationMs) -
    Math.max(left.startMs, right.startMs);
  return overlapMs > Math.max(left.durationMs, right.durationMs) / 2;
}

function isRecordingOfPractice(workout: Workout, { date, startTime, durationMin }: TimedPractice): boolean {
  if (startTime === null) return false;
  const utcOffset = workout.start.slice('YYYY-MM-DDTHH:mm:ss'.length);
  return isSameSession(getWorkoutInterval(workout), {
    startMs: Date.parse(`${date}T${startTime}:00${utcOffset}`),
    durationMs: durationMin * millisecondsInMinute,
  });
}

/** A recording with heart rate sorts first, then the longer one, then the one with calories. */
function compareRecordings(left: Workout, right: Workout): number {
  return (
    Number(left.avgHr === null) - Number(right.avgHr === null) ||
    right.durationMin - left.durationMin ||
    Number(left.kcal === null) - Number(right.kcal === null) ||
    compareStrings(left.id, right.id)
  );
}

/** Returns the best recording of each session that no practice is linked to, newest first. */
export function filterImportableWorkouts(workouts: Workout[], practices: TimedPractice[]): Workout[] {
  const linkedWorkouts = workouts.filter(({ id }) => practices.some(({ workoutId }) => workoutId === id));
  // A linked workout is absent when its type is not selected, or when another phone's health store assigned its id.
  const practicesWithAbsentWorkout = practices.filter(
    ({ workoutId }) => workoutId !== null && !workouts.some(({ id }) => id === workoutId),
  );

  const importableWorkouts: Workout[] = [];
  for (const workout of [...workouts].sort(compareRecordings)) {
    const isDuplicate =
      [...linkedWorkouts, ...importableWorkouts].some((other) =>
        isSameSession(getWorkoutInterval(workout), getWorkoutInterval(other)),
      ) || practicesWithAbsentWorkout.some((practice) => isRecordingOfPractice(workout, practice));
    if (!isDuplicate) importableWorkouts.push(workout);
  }
  return importableWorkouts.sort((left, right) => Date.parse(right.start) - Date.parse(left.start));
}

/** A practice without a startTime is farther than any other. */
function getStartDistanceMinutes(workout: Workout, { startTime }: Pick<Practice, 'startTime'>): number {
  if (startTime === null) return Number.MAX_SAFE_INTEGER;
  const distanceMs =
    parseIsoTime(startTime).getTime() - parseIsoTime(getWorkoutStart(workout).startTime).getTime();
  return Math.abs(distanceMs) / millisecondsInMinute;
}

/** Returns the practices without a workout on the date of `workout`, nearest start first. */
export function listCandidatePractices<Candidate extends TimedPractice>(
  workout: Workout,
  practices: Candidate[],
): Candidate[] {
  return practices
    .filter(({ date, workoutId }) => isWorkoutOnDate(workout, date) && workoutId === null)
    .sort((left, right) => getStartDistanceMinutes(workout, left) - getStartDistanceMinutes(workout, right));
}

/** Returns the workout on the date of `practice` that starts nearest to it, or the longest when that is a tie. */
export function findNearestWorkout(
  workouts: Workout[],
  practice: Pick<Practice, 'date' | 'startTime'>,
): Workout | null {
  const [nearestWorkout] = workouts
    .filter((workout) => isWorkoutOnDate(workout, practice.date))
    .sort(
      (left, right) =>
        getStartDistanceMinutes(left, practice) - getStartDistanceMinutes(right, practice) ||
        right.durationMin - left.durationMin,
    );
  return nearestWorkout ?? null;
}

export function getImportAction<Candidate extends TimedPractice>(
  workout: Workout,
  practices: Candidate[],
): ImportAction<Candidate> {
  const [practice, ...otherPractices] = listCandidatePractices(workout, practices);
  if (!practice) return { type: 'create' };
  const isMatch =
    practice.startTime === null || getStartDistanceMinutes(workout, practice) <= MAX_MATCH_DISTANCE_MINUTES;
  return isMatch && otherPractices.length === 0 ? { type: 'link', practice } : { type: 'choose' };
}
