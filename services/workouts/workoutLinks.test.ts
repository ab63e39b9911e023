import { getRecord } from '@/database/reads';
import { buildPractice, buildReviewedPractice, buildSuburiEntry, buildWorkout } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { WEEK } from '@/test/plannedWeek';
import { listCarryCounts, logPractice, planPractice } from '@/test/practiceActions';
import { buildWorkoutAt, WORKOUT_DATE } from '@/test/workoutBuilders';

import { importAllWorkouts, importWorkout, linkWorkout } from './workoutLinks';

const createContextWith = (...practices) => createTestContext({ records: { practices } });

describe('importWorkout', () => {
  it.each(['Asia/Tokyo', 'America/New_York'])(
    'uses the recorded offset when imported in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const context = await createTestContext({ now: '2026-03-02T00:00:00Z' });
      const practice = await importWorkout(context, buildWorkout({ start: '2026-03-02T06:30:00+09:00' }));
      expect(practice).toMatchObject({ date: '2026-03-02', startTime: '06:30' });
    },
  );

  it('dates a workout that crosses midnight by its start', async () => {
    const context = await createTestContext();
    await importWorkout(context, buildWorkoutAt('23:30', { durationMin: 75 }));
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { date: WORKOUT_DATE, durationMin: 75 },
    ]);
  });

  it('takes the usual dojo of that weekday', async () => {
    const context = await createContextWith(buildReviewedPractice({ date: '2027-01-01', dojoId: 'dojo' }));
    expect((await importWorkout(context, buildWorkout())).dojoId).toBe('dojo');
  });

  it.each([
    ['planned', 'not', WEEK.tuesday],
    ['reviewed', 'achieved', WEEK.tuesday],
    ['reviewed', 'not', WEEK.saturday],
  ])(
    "creates Friday's practice as %s when a theme is rated %s on %s",
    async (expectedStatus, rating, date) => {
      const context = await createTestContext();
      await logPractice(context, date, { A: rating });
      expect((await importWorkout(context, buildWorkout())).status).toBe(expectedStatus);
    },
  );

  it('leaves the carried theme in a later plan', async () => {
    const context = await createTestContext();
    await logPractice(context, '2026-10-01', { A: 'not' });
    await importWorkout(context, buildWorkout());
    expect(await listCarryCounts(context, await planPractice(context, WEEK.sunday))).toEqual([['A', 1]]);
  });

  it('creates one practice for two concurrent calls', async () => {
    const context = await createTestContext();
    await Promise.all([importWorkout(context, buildWorkout()), importWorkout(context, buildWorkout())]);
    expect(await listLiveRecords(context, 'practices')).toHaveLength(1);
  });
});

describe('linkWorkout', () => {
  async function linkToPractice(overrides) {
    const context = await createContextWith(
      buildPractice({ id: 'practice', date: WORKOUT_DATE, ...overrides }),
    );
    return linkWorkout(context, 'practice', buildWorkoutAt('19:02'));
  }

  it('copies the duration, heart rate and calories', async () => {
    expect(await linkToPractice({ durationMin: 120 })).toMatchObject({
      durationMin: 90,
      avgHr: 138,
      maxHr: 181,
      kcal: 642,
    });
  });

  it('keeps the other fields', async () => {
    const fields = { startTime: '18:30', dojoId: 'dojo', isVisiting: true, status: 'planned' };
    expect(await linkToPractice(fields)).toMatchObject(fields);
  });

  it('fills an empty startTime', async () => {
    expect((await linkToPractice({ startTime: null })).startTime).toBe('19:02');
  });

  it.each([
    ['reviewed', WEEK.monday],
    ['planned', WEEK.sunday],
  ])("moves a %s practice from %s to the workout's date and startTime", async (status, date) => {
    expect(await linkToPractice({ status, date, startTime: '10:00' })).toMatchObject({
      date: WORKOUT_DATE,
      startTime: '19:02',
    });
  });

  it('moves the suburi with their practice', async () => {
    const records = {
      practices: [buildPractice({ id: 'practice', date: WEEK.monday })],
      suburiEntries: [buildSuburiEntry({ practiceId: 'practice', date: WEEK.monday })],
    };
    const context = await createTestContext({ records });
    await linkWorkout(context, 'practice', buildWorkoutAt('19:02'));
    expect(await listLiveRecords(context, 'suburiEntries')).toMatchObject([{ date: WORKOUT_DATE }]);
  });

  it('rejects a workout that another practice is linked to', async () => {
    const context = await createContextWith(
      buildPractice({ id: 'practice' }),
      buildPractice({ workoutId: 'workout' }),
    );
    await expect(linkWorkout(context, 'practice', buildWorkout())).rejects.toThrow('already linked');
  });
});

describe('importAllWorkouts', () => {
  const eveningPlan = buildPractice({ id: 'plan', date: WORKOUT_DATE, startTime: '19:00' });

  it('creates two practices for workouts at 06:30 and 19:00', async () => {
    const context = await createTestContext();
    await importAllWorkouts(context, [buildWorkoutAt('06:30'), buildWorkoutAt('19:00')]);
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { startTime: '19:00' },
      { startTime: '06:30' },
    ]);
  });

  it('creates one practice for two recordings a few minutes apart', async () => {
    const context = await createTestContext();
    await importAllWorkouts(context, [buildWorkoutAt('19:00', { avgHr: null }), buildWorkoutAt('19:04')]);
    expect(await listLiveRecords(context, 'practices')).toMatchObject([{ workoutId: '19:04' }]);
  });

  it('guesses no dojo', async () => {
    const context = await createContextWith(buildReviewedPractice({ date: '2027-01-01', dojoId: 'dojo' }));
    await importAllWorkouts(context, [buildWorkout()]);
    expect(await listLiveRecords(context, 'practices')).toMatchObject([{ dojoId: 'dojo' }, { dojoId: null }]);
  });

  it.each(['18:00', '20:45'])(
    'links a plan to its nearest workout, not to the one at %s',
    async (startTime) => {
      const context = await createContextWith(eveningPlan);
      await importAllWorkouts(context, [
        buildWorkoutAt(startTime, { durationMin: 20 }),
        buildWorkoutAt('19:02'),
      ]);
      expect((await getRecord(context, 'practices', 'plan')).workoutId).toBe('19:02');
    },
  );

  it('imports the morning workout once the evening plan is linked', async () => {
    const context = await createContextWith(eveningPlan);
    expect(await importAllWorkouts(context, [buildWorkoutAt('06:30'), buildWorkoutAt('19:02')])).toBe(2);
  });

  it('skips a workout that needs a choice', async () => {
    const context = await createContextWith(eveningPlan);
    await importAllWorkouts(context, [buildWorkoutAt('06:30')]);
    expect(await listLiveRecords(context, 'practices')).toEqual([eveningPlan]);
  });

  it('imports nothing on a second call', async () => {
    const context = await createTestContext();
    const workouts = [buildWorkoutAt('19:00'), buildWorkoutAt('19:04')];
    await importAllWorkouts(context, workouts);
    expect(await importAllWorkouts(context, workouts)).toBe(0);
  });

  it('writes nothing when one import fails', async () => {
    const context = await createTestContext();
    const workouts = [buildWorkoutAt('19:00'), buildWorkoutAt('06:30', { kcal: -1 })];
    await expect(importAllWorkouts(context, workouts)).rejects.toThrow('kcal');
    expect(await listLiveRecords(context, 'practices')).toEqual([]);
  });
});
