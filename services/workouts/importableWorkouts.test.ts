import { deletePractice, updatePractice } from '@/services/practices/practices';
import { buildWorkout } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';
import { buildWorkoutAt, WORKOUT_DATE } from '@/test/workoutBuilders';

import { findSuggestedWorkout, listImportableWorkouts } from './importableWorkouts';
import { importWorkout, unlinkWorkout } from './workoutLinks';

describe('listImportableWorkouts', () => {
  it.each([
    ['unlinked', unlinkWorkout],
    ['deleted', deletePractice],
  ])('offers a workout again after its practice is %s', async (_name, releaseWorkout) => {
    const context = await createTestContext();
    const { id } = await importWorkout(context, buildWorkout());
    await releaseWorkout(context, id);
    expect(await listImportableWorkouts(context, [buildWorkout()])).toHaveLength(1);
  });

  it('omits a workout whose practice has moved to another date', async () => {
    const context = await createTestContext();
    const { id } = await importWorkout(context, buildWorkout());
    await updatePractice(context, id, { date: '2027-01-02' });
    expect(await listImportableWorkouts(context, [buildWorkout()])).toEqual([]);
  });

  it("does not offer the morning workout's practice for the evening workout", async () => {
    const context = await createTestContext();
    await importWorkout(context, buildWorkoutAt('06:30'));
    expect(await listImportableWorkouts(context, [buildWorkoutAt('19:00')])).toMatchObject([
      { action: { type: 'create' }, candidatePractices: [] },
    ]);
  });
});

describe('findSuggestedWorkout', () => {
  it('skips each recording of a session that another practice is linked to', async () => {
    const context = await createTestContext();
    const workouts = [buildWorkoutAt('19:00'), buildWorkoutAt('19:04'), buildWorkoutAt('06:30')];
    await importWorkout(context, workouts[0]);
    const practice = { date: WORKOUT_DATE, startTime: '19:00' };
    expect(await findSuggestedWorkout(context, workouts, practice)).toMatchObject({ id: '06:30' });
  });
});
