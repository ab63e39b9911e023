import { createFakeWorkoutSource } from '@/dev/fakes/fakeWorkoutSource';
import { buildWorkout } from '@/test/builders';

import { readRecentWorkouts } from './readRecentWorkouts';

beforeEach(() => void jest.useFakeTimers());

it('rejects when the read takes 15 seconds', async () => {
  const outcome = readRecentWorkouts(createFakeWorkoutSource('timeout', []), ['fencing']).catch(
    (error) => error.name,
  );
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBe('TimeoutError');
});

it('applies no timeout to the permission prompt', async () => {
  const requestAccess = () => new Promise((resolve) => setTimeout(resolve, 60_000, 'granted'));
  const result = readRecentWorkouts(
    { ...createFakeWorkoutSource('fixed', [buildWorkout()]), requestAccess },
    ['fencing'],
  );
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await result).workouts).toHaveLength(1);
});
