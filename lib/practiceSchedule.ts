import { getWeekdayIndex, shiftDate, type IsoDate } from '@/lib/dates';

export type PracticeSchedule = {
  today: IsoDate;
  /** The weekdays on which the user usually trains. 0 is Sunday. */
  usualWeekdayIndexes: number[];
  /** The dates from `today` on that already have a practice. */
  practiceDates: IsoDate[];
};

/** Returns the first date from today that has no practice and, if there are usual weekdays, is one of them. */
export function getNextPlanDate({ today, usualWeekdayIndexes, practiceDates }: PracticeSchedule): IsoDate {
  const isAvailable = (date: IsoDate) =>
    !practiceDates.includes(date) &&
    (usualWeekdayIndexes.length === 0 || usualWeekdayIndexes.includes(getWeekdayIndex(date)));
  let date = today;
  while (!isAvailable(date)) date = shiftDate(date, 1);
  return date;
}

/** Returns today, or the next plan date when today already has a practice. */
export function getNewPracticeDate(schedule: PracticeSchedule): IsoDate {
  return schedule.practiceDates.includes(schedule.today) ? getNextPlanDate(schedule) : schedule.today;
}
