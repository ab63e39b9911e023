import { buildWorkout } from '@/test/builders';

import { filterImportableWorkouts } from './workoutImport';

const listImportableIds = (workouts, linkedIds = []) =>
  filterImportableWorkouts(workouts, linkedIds).map(({ id }) => id);

it('orders the workouts by instant, newest first', () => {
  const workouts = [
    buildWorkout({ id: 'tokyo', start: '2027-01-08T06:00:00+09:00' }),
    buildWorkout({ id: 'berlin', start: '2027-01-07T23:00:00+01:00' }),
  ];
  expect(listImportableIds(workouts)).toEqual(['berlin', 'tokyo']);
});

describe('two ids with the same start and duration', () => {
  const copies = [buildWorkout({ id: 'phone', avgHr: null }), buildWorkout({ id: 'watch' })];

  it('offers the one with more metrics', () => {
    expect(listImportableIds(copies)).toEqual(['watch']);
  });

  it('offers neither once one is linked', () => {
    expect(listImportableIds(copies, ['watch'])).toEqual([]);
  });
});
