import { BUILTIN_SUBURI_TYPE_IDS } from '@/lib/builtinSuburiTypes';
import { getWeekdayIndex, parseIsoDate, shiftDate, type IsoDate } from '@/lib/dates';
import type { Practice } from '@/lib/schemas/entities';

import type { LogGenerator } from './LogGenerator';

const SATURDAY = 6;
const PRACTICE_WEEKDAYS = [2, 4, SATURDAY];
const ATTENDANCE_RATE = 0.9;
const VISITING_RATE = 0.12;
const WORKOUT_RATE = 0.7;
const NO_WORKOUT = { workoutId: null, avgHr: null, maxHr: null, kcal: null };

function listPastPracticeDates({ today, random }: LogGenerator, dateCount: number): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let date = shiftDate(today, -1); dates.length < dateCount; date = shiftDate(date, -1)) {
    if (!PRACTICE_WEEKDAYS.includes(getWeekdayIndex(date))) continue;
    const isInLastWeek = dates.length < PRACTICE_WEEKDAYS.length;
    if (isInLastWeek || random.getBoolean(ATTENDANCE_RATE)) dates.push(date);
  }
  return dates.reverse();
}

function generateWorkout({ random }: LogGenerator, durationMin: number) {
  return {
    workoutId: random.generateId(),
    avgHr: random.getInteger(124, 146),
    maxHr: random.getInteger(168, 189),
    kcal: random.getInteger(durationMin * 6, durationMin * 7),
  };
}

function addPractice(generator: LogGenerator, date: IsoDate, status: Practice['status']): Practice {
  const { random, records } = generator;
  const isReviewed = status === 'reviewed';
  const isVisiting = isReviewed && random.getBoolean(VISITING_RATE);
  const isMorning = isReviewed && getWeekdayIndex(date) === SATURDAY;
  const durationMin = isMorning ? 120 : isVisiting ? 75 : 90;
  return generator.addRecord('practices', {
    date,
    startTime: isMorning ? '10:00' : '19:00',
    durationMin,
    dojoId: random.pickItem(isVisiting ? records.dojos.slice(1) : records.dojos.slice(0, 1), 2).id,
    deletedDojoId: null,
    isVisiting,
    status,
    reviewedAt: isReviewed ? parseIsoDate(shiftDate(date, 1)).getTime() : null,
    ...(isReviewed && random.getBoolean(WORKOUT_RATE) ? generateWorkout(generator, durationMin) : NO_WORKOUT),
  });
}

function addSuburi(
  generator: LogGenerator,
  date: IsoDate,
  practiceId: string | null,
  typeCount: number,
): void {
  for (const typeId of generator.random.pickDistinctItems(BUILTIN_SUBURI_TYPE_IDS, typeCount, 2)) {
    const count = generator.random.pickItem([20, 30, 50, 50, 100]);
    generator.addRecord('suburiEntries', { practiceId, date, typeId, count });
  }
}

/** Adds reviewed practices, then one past plan to review, then today's plan, with six suburi entries for each. */
export function generatePractices(generator: LogGenerator, practiceCount: number): void {
  const dates = listPastPracticeDates(generator, practiceCount - 1);
  for (const date of dates) {
    const practice = addPractice(generator, date, date === dates.at(-1) ? 'planned' : 'reviewed');
    addSuburi(generator, date, practice.id, 4);
    addSuburi(generator, shiftDate(date, -1), null, 2);
  }
  addPractice(generator, generator.today, 'planned');
  addSuburi(generator, generator.today, null, 6);
}

export function listPractices({ records }: LogGenerator, status: Practice['status']): Practice[] {
  return records.practices.filter((practice) => practice.status === status);
}
