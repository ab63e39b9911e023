import { getNewPracticeDate, getNextPlanDate } from '@/lib/practiceSchedule';
import { buildDojo, buildPractice, buildReviewedPractice } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { getPlanMove, getPracticeSchedule } from './schedule';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const SATURDAY = '2027-01-16';

const PREVIOUS_WEEK = [
  buildReviewedPractice({ date: '2027-01-05', startTime: '19:00' }),
  buildReviewedPractice({ date: '2027-01-07', startTime: '20:00', durationMin: 60, dojoId: 'thursday' }),
  buildReviewedPractice({ date: '2027-01-09', startTime: '10:00' }),
];

const createContext = (today, records) => createTestContext({ now: `${today}T21:30`, records });
const loadSchedule = async (today, practices) =>
  getPracticeSchedule(await createContext(today, { practices }));

describe('the next plan date of a Tuesday, Thursday and Saturday routine', () => {
  it.each([
    ['today on a usual weekday', TUESDAY, [], TUESDAY],
    ['the next usual weekday on another day', WEDNESDAY, [], THURSDAY],
    ["Thursday after Tuesday's review", TUESDAY, [buildReviewedPractice({ date: TUESDAY })], THURSDAY],
    ['Saturday when Thursday is planned', WEDNESDAY, [buildPractice({ date: THURSDAY })], SATURDAY],
    ['the date of a deleted plan', WEDNESDAY, [buildPractice({ date: THURSDAY, deletedAt: 1 })], THURSDAY],
  ])('is %s', async (_description, today, practices, expectedDate) => {
    expect(getNextPlanDate(await loadSchedule(today, [...PREVIOUS_WEEK, ...practices]))).toBe(expectedDate);
  });
});

it('plans on the first date without a practice when there is no usual weekday', async () => {
  const schedule = await loadSchedule(TUESDAY, [buildReviewedPractice({ date: TUESDAY })]);
  expect(getNextPlanDate(schedule)).toBe(WEDNESDAY);
});

describe('the usual weekdays', () => {
  it.each([
    ['a practice 7 days ago', buildReviewedPractice({ date: '2027-01-05' })],
    ['a practice 28 days ago', buildReviewedPractice({ date: '2026-12-15' })],
    ['an unreviewed practice with a workout', buildPractice({ date: '2027-01-05', workoutId: 'workout' })],
  ])('include %s', async (_description, practice) => {
    expect((await loadSchedule(TUESDAY, [practice])).usualWeekdayIndexes).toEqual([2]);
  });

  it.each([
    ['a log that is 6 days old', buildReviewedPractice({ date: '2027-01-06' })],
    ['a practice 29 days ago', buildReviewedPractice({ date: '2026-12-14' })],
    ['a visiting practice', buildReviewedPractice({ date: '2027-01-05', isVisiting: true })],
    ['a skipped plan', buildPractice({ date: '2027-01-05' })],
  ])('exclude %s', async (_description, practice) => {
    expect((await loadSchedule(TUESDAY, [practice])).usualWeekdayIndexes).toEqual([]);
  });
});

describe('the date of a new practice', () => {
  it('is today, also when today is not a usual weekday', async () => {
    expect(getNewPracticeDate(await loadSchedule(WEDNESDAY, PREVIOUS_WEEK))).toBe(WEDNESDAY);
  });

  it('is the next plan date when today has a practice', async () => {
    const schedule = await loadSchedule(TUESDAY, [...PREVIOUS_WEEK, buildPractice({ date: TUESDAY })]);
    expect(getNewPracticeDate(schedule)).toBe(THURSDAY);
  });
});

it("moves a skipped plan to the next usual weekday, with that weekday's time, duration and dojo", async () => {
  const context = await createContext(WEDNESDAY, {
    practices: [...PREVIOUS_WEEK, buildPractice({ date: TUESDAY, startTime: '19:00' })],
    dojos: [buildDojo({ id: 'thursday', name: 'Meirinkan' })],
  });
  expect(await getPlanMove(context)).toEqual({
    changes: { date: THURSDAY, startTime: '20:00', durationMin: 60, dojoId: 'thursday', isVisiting: false },
    dojoName: 'Meirinkan',
  });
});
