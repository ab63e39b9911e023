import { deletePractice } from '@/services/practices/practices';
import { buildPractice, buildReviewedPractice, buildTheme, buildWorkout } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { listCarryCounts } from '@/test/practiceActions';

import { importWorkout, linkWorkout, listImportableWorkouts, unlinkWorkout } from './workoutLinks';

describe('importWorkout', () => {
  it.each(['Asia/Tokyo', 'America/New_York'])(
    'uses the recorded offset when imported in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const context = await createTestContext();
      await importWorkout(context, buildWorkout({ start: '2026-03-02T06:30:00+09:00' }));
      expect(await listLiveRecords(context, 'practices')).toMatchObject([
        { date: '2026-03-02', startTime: '06:30' },
      ]);
    },
  );

  it('dates a workout that crosses midnight by its start', async () => {
    const context = await createTestContext();
    await importWorkout(context, buildWorkout({ start: '2027-01-07T23:30:00+09:00', durationMin: 75 }));
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { date: '2027-01-07', durationMin: 75, status: 'planned' },
    ]);
  });

  it('takes the usual dojo of that weekday', async () => {
    const context = await createTestContext({
      records: { practices: [buildPractice({ date: '2027-01-01', dojoId: 'dojo' })] },
    });
    await importWorkout(context, buildWorkout());
    expect((await listLiveRecords(context, 'practices'))[1].dojoId).toBe('dojo');
  });

  it('carries the unmet themes', async () => {
    const context = await createTestContext({
      records: {
        practices: [buildReviewedPractice({ id: 'practice', date: '2027-01-05' })],
        themes: [buildTheme({ text: 'A', rating: 'not' })],
      },
    });
    expect(await listCarryCounts(context, await importWorkout(context, buildWorkout()))).toEqual([['A', 1]]);
  });

  it('creates one practice for two concurrent calls', async () => {
    const context = await createTestContext();
    await Promise.all([importWorkout(context, buildWorkout()), importWorkout(context, buildWorkout())]);
    expect(await listLiveRecords(context, 'practices')).toHaveLength(1);
  });
});

describe('linkWorkout', () => {
  const records = {
    practices: [
      buildReviewedPractice({ id: 'practice', startTime: '18:30', durationMin: 120, dojoId: 'dojo' }),
    ],
  };

  it('copies the metrics and keeps the other fields', async () => {
    const context = await createTestContext({ records });
    await linkWorkout(context, 'practice', buildWorkout());
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      {
        durationMin: 90,
        avgHr: 138,
        maxHr: 181,
        kcal: 642,
        date: '2027-01-09',
        startTime: '18:30',
        dojoId: 'dojo',
        status: 'reviewed',
      },
    ]);
  });

  it('rejects a workout that another practice holds', async () => {
    const context = await createTestContext({ records });
    await importWorkout(context, buildWorkout());
    await expect(linkWorkout(context, 'practice', buildWorkout())).rejects.toThrow('already linked');
  });
});

describe('listImportableWorkouts', () => {
  it.each([
    ['unlinked', unlinkWorkout],
    ['deleted', deletePractice],
  ])('offers a workout again after its practice is %s', async (_name, releaseWorkout) => {
    const context = await createTestContext();
    await releaseWorkout(context, await importWorkout(context, buildWorkout()));
    expect(await listImportableWorkouts(context, [buildWorkout()])).toHaveLength(1);
  });

  it("lists that date's practices, nearest start first", async () => {
    const sameDayPractices = [null, '06:30', '19:00', '21:00'].map((startTime) =>
      buildPractice({ date: '2027-01-08', startTime }),
    );
    const context = await createTestContext({
      records: { practices: [...sameDayPractices, buildPractice()] },
    });
    const [{ candidatePractices }] = await listImportableWorkouts(context, [buildWorkout()]);
    expect(candidatePractices.map(({ startTime }) => startTime)).toEqual(['19:00', '21:00', '06:30', null]);
  });

  it("does not offer the morning workout's practice for the evening workout", async () => {
    const context = await createTestContext();
    await importWorkout(context, buildWorkout({ id: 'morning', start: '2027-01-08T06:30:00+09:00' }));
    expect(await listImportableWorkouts(context, [buildWorkout({ id: 'evening' })])).toMatchObject([
      { candidatePractices: [] },
    ]);
  });
});
