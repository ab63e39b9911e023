import { BUILTIN_SUBURI_TYPE_IDS } from '@/lib/builtinSuburiTypes';
import { getWeekdayIndex, shiftDate, type IsoDate } from '@/lib/dates';
import type { Practice, Rating, Stance, Theme } from '@/lib/schemas/entities';

import type { LogGenerator } from './LogGenerator';

const SATURDAY = 6;
const PRACTICE_WEEKDAYS = [2, 4, SATURDAY];
const ATTENDANCE_RATE = 0.9;
const THEMES_PER_PRACTICE = 3;
const RATING_DISTRIBUTION: Rating[] = ['achieved', 'achieved', 'soso', 'not', 'not'];
// Sums to zero, so that the mean is partnersPerPractice.
const PARTNER_COUNT_OFFSETS = [-2, 1, 0, 2, -1];
const STANCE_BY_PERSON_INDEX: Record<number, Stance> = { 3: 'jodan', 7: 'nito', 8: 'jodan' };
const NO_WORKOUT = { workoutId: null, avgHr: null, maxHr: null, kcal: null };

function listPastPracticeDates({ today, practiceCount, random }: LogGenerator): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let date = shiftDate(today, -1); dates.length < practiceCount - 1; date = shiftDate(date, -1)) {
    const isPracticeDay = PRACTICE_WEEKDAYS.includes(getWeekdayIndex(date));
    if (isPracticeDay && (random.getFraction() < ATTENDANCE_RATE || dates.length === 0)) dates.push(date);
  }
  return dates.reverse();
}

function generateWorkout({ random }: LogGenerator) {
  return {
    workoutId: random.generateId(),
    avgHr: random.getInteger(124, 146),
    maxHr: random.getInteger(168, 189),
    kcal: random.getInteger(480, 760),
  };
}

function addPractice(generator: LogGenerator, date: IsoDate, status: Practice['status']): Practice {
  const { random, records } = generator;
  const isReviewed = status === 'reviewed';
  const isVisiting = isReviewed && random.getFraction() < 0.15;
  const isMorning = isReviewed && getWeekdayIndex(date) === SATURDAY;
  return generator.addRecord('practices', {
    date,
    startTime: isMorning ? '10:00' : '19:00',
    durationMin: isMorning ? 120 : isVisiting ? 75 : 90,
    dojoId: random.pickItem(isVisiting ? records.dojos.slice(1) : records.dojos.slice(0, 1), 2).id,
    deletedDojoId: null,
    isVisiting,
    status,
    reviewedAt: isReviewed ? records.practices.length + 1 : null,
    ...(isReviewed && random.getFraction() < 0.5 ? generateWorkout(generator) : NO_WORKOUT),
  });
}

function addThemes(generator: LogGenerator, practice: Practice, unmetThemes: Theme[]): Theme[] {
  const { random, vocabulary } = generator;
  const unusedTexts = vocabulary.themes.filter((text) => unmetThemes.every((theme) => theme.text !== text));
  const newTexts = random.pickDistinctItems(unusedTexts, THEMES_PER_PRACTICE - unmetThemes.length, 2);
  return [...unmetThemes.map((theme) => theme.text), ...newTexts].map((text, order) =>
    generator.addRecord('themes', {
      practiceId: practice.id,
      text,
      rating: practice.status === 'reviewed' ? random.pickItem(RATING_DISTRIBUTION) : 'none',
      isDeferred: false,
      carriedFromId: unmetThemes[order]?.id ?? null,
      order,
    }),
  );
}

function addJigeiko(generator: LogGenerator, practice: Practice, partnerCount: number): void {
  const { random, records, vocabulary } = generator;
  // The last person is reserved for the reunion.
  const personIndexes = [...records.persons.slice(0, -1).keys()];
  random.pickDistinctItems(personIndexes, partnerCount, 2).forEach((personIndex, order) =>
    generator.addRecord('jigeiko', {
      practiceId: practice.id,
      personId: records.persons[personIndex]?.id ?? null,
      deletedPersonId: null,
      stance: STANCE_BY_PERSON_INDEX[personIndex] ?? 'chudan',
      notes: random.getFraction() < 0.25 ? random.pickItem(vocabulary.notes) : '',
      advice: random.getFraction() < 0.35 ? random.pickItem(vocabulary.advice) : '',
      order,
    }),
  );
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

/** Adds reviewed practices, then one past practice to review, then today's plan. */
export function generatePractices(generator: LogGenerator): void {
  const dates = listPastPracticeDates(generator);
  let unmetThemes: Theme[] = [];
  dates.forEach((date, index) => {
    const practice = addPractice(generator, date, index === dates.length - 1 ? 'planned' : 'reviewed');
    const themes = addThemes(generator, practice, unmetThemes);
    if (practice.status === 'reviewed') unmetThemes = themes.filter((theme) => theme.rating === 'not');
    const partnerCountOffset = PARTNER_COUNT_OFFSETS[index % PARTNER_COUNT_OFFSETS.length] ?? 0;
    addJigeiko(generator, practice, generator.partnersPerPractice + partnerCountOffset);
    addSuburi(generator, date, practice.id, 4);
    addSuburi(generator, shiftDate(date, -1), null, 2);
  });
  addThemes(generator, addPractice(generator, generator.today, 'planned'), unmetThemes);
  addSuburi(generator, generator.today, null, 6);
}
