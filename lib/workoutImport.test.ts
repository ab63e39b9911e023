import { buildPractice, buildWorkout } from '@/test/builders';
import { buildWorkoutAt, WORKOUT_DATE } from '@/test/workoutBuilders';

import {
  filterImportableWorkouts,
  findNearestWorkout,
  getImportAction,
  listCandidatePractices,
} from './workoutImport';

const buildPracticeAt = (startTime, overrides = {}) =>
  buildPractice({ date: WORKOUT_DATE, startTime, ...overrides });

describe('filterImportableWorkouts', () => {
  const listImportableIds = (workouts, practices = []) =>
    filterImportableWorkouts(workouts, practices).map(({ id }) => id);

  it('orders the workouts by instant, newest first', () => {
    const workouts = [
      buildWorkout({ id: 'tokyo', start: '2027-01-08T06:00:00+09:00' }),
      buildWorkout({ id: 'berlin', start: '2027-01-07T23:00:00+01:00' }),
    ];
    expect(listImportableIds(workouts)).toEqual(['berlin', 'tokyo']);
  });

  it.each([
    [1, 'the same interval', buildWorkoutAt('19:00', { id: 'copy' })],
    [1, '46 of 90 minutes', buildWorkoutAt('19:44')],
    [2, '45 of 90 minutes', buildWorkoutAt('19:45')],
    [2, 'all 20 minutes of the shorter one', buildWorkoutAt('19:10', { durationMin: 20 })],
    [
      1,
      '90 minutes, with one paused for 50',
      buildWorkoutAt('19:00', { id: 'paused', durationMin: 40, pausedMin: 50 }),
    ],
    [1, 'one interval in two UTC offsets', buildWorkout({ start: '2027-01-08T10:00:00+00:00' })],
  ])('offers %d of two workouts that share %s', (expectedCount, _name, otherWorkout) => {
    expect(listImportableIds([buildWorkoutAt('19:00'), otherWorkout])).toHaveLength(expectedCount);
  });

  it('prefers the recording with heart rate to a longer one', () => {
    const workouts = [buildWorkoutAt('19:00', { avgHr: null, durationMin: 100 }), buildWorkoutAt('19:04')];
    expect(listImportableIds(workouts)).toEqual(['19:04']);
  });

  it('prefers the longer of two recordings with heart rate', () => {
    expect(
      listImportableIds([buildWorkoutAt('19:00'), buildWorkoutAt('19:04', { durationMin: 100 })]),
    ).toEqual(['19:04']);
  });

  it.each(['19:00', '19:04'])('offers neither recording once the one from %s is linked', (workoutId) => {
    const workouts = [buildWorkoutAt('19:00', { avgHr: null }), buildWorkoutAt('19:04')];
    expect(listImportableIds(workouts, [buildPractice({ workoutId })])).toEqual([]);
  });

  it("omits a recording of a practice that is linked to another health store's id", () => {
    const practices = [buildPracticeAt('19:00', { workoutId: 'id-on-previous-phone' })];
    expect(listImportableIds([buildWorkoutAt('06:30'), buildWorkoutAt('19:02')], practices)).toEqual([
      '06:30',
    ]);
  });
});

describe('getImportAction', () => {
  it.each([
    [[], 'create'],
    [['19:00'], 'link'],
    [['17:00'], 'link'],
    [['21:00'], 'link'],
    [[null], 'link'],
    [['16:59'], 'choose'],
    [['21:01'], 'choose'],
    [['19:00', '06:30'], 'choose'],
  ])('maps a 19:00 workout and practices at %j to %s', (startTimes, expectedType) => {
    const practices = startTimes.map((startTime) => buildPracticeAt(startTime));
    expect(getImportAction(buildWorkoutAt('19:00'), practices).type).toBe(expectedType);
  });

  it.each([{ date: '2027-01-07' }, { workoutId: 'other' }])('ignores a practice with %j', (overrides) => {
    expect(getImportAction(buildWorkoutAt('19:00'), [buildPracticeAt('19:00', overrides)])).toEqual({
      type: 'create',
    });
  });
});

describe('listCandidatePractices', () => {
  it('orders the practices by nearest start', () => {
    const practices = [null, '06:30', '19:00', '21:00'].map((startTime) => buildPracticeAt(startTime));
    const candidates = listCandidatePractices(buildWorkoutAt('19:02'), practices);
    expect(candidates.map(({ startTime }) => startTime)).toEqual(['19:00', '21:00', '06:30', null]);
  });
});

describe('findNearestWorkout', () => {
  const workouts = [
    buildWorkoutAt('19:02'),
    buildWorkoutAt('12:00', { durationMin: 120 }),
    buildWorkoutAt('06:30'),
  ];

  it('returns the workout with the nearest start', () => {
    expect(findNearestWorkout(workouts, buildPracticeAt('07:00')).id).toBe('06:30');
  });

  it('returns the longest workout when startTime is null', () => {
    expect(findNearestWorkout(workouts, buildPracticeAt(null)).id).toBe('12:00');
  });

  it('returns null for a practice on another date', () => {
    expect(findNearestWorkout(workouts, buildPracticeAt('19:00', { date: '2027-01-07' }))).toBeNull();
  });
});
