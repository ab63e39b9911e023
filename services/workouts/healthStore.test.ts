import { createFakeWorkoutSource } from '@/dev/fakes/fakeWorkoutSource';
import { updateSettings } from '@/services/settings/settings';
import { buildPractice, buildWorkout } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';
import { WORKOUT_DATE } from '@/test/workoutBuilders';

import { readRecentWorkouts, readWorkoutMetrics, readWorkoutsNearDate } from './healthStore';

async function createContext({
  scenario = 'fixed',
  workouts = [buildWorkout()],
  provider = 'healthKit',
  hasRequestedHealthAccess = true,
  records = {},
} = {}) {
  const context = await createTestContext({ records });
  await updateSettings(context, { hasRequestedHealthAccess });
  return { ...context, workoutSource: createFakeWorkoutSource(scenario, workouts, provider) };
}

const readNearDate = (context) => readWorkoutsNearDate(context, ['fencing'], WORKOUT_DATE);

beforeEach(() => void jest.useFakeTimers());

it.each([
  ['readRecentWorkouts', (context) => readRecentWorkouts(context, ['fencing'])],
  ['readWorkoutsNearDate', readNearDate],
  ['readWorkoutMetrics', (context) => readWorkoutMetrics(context, 'workout')],
])('%s rejects when the read takes 15 seconds', async (_name, readData) => {
  const outcome = readData(await createContext({ scenario: 'timeout' })).catch((error) => error.name);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBe('TimeoutError');
});

describe('readRecentWorkouts', () => {
  it('applies no timeout to the permission prompt', async () => {
    const context = await createContext();
    context.workoutSource.requestAccess = () =>
      new Promise((resolve) => setTimeout(resolve, 60_000, 'granted'));
    const result = readRecentWorkouts(context, ['fencing']);
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await result).workouts).toHaveLength(1);
  });
});

describe('readWorkoutsNearDate', () => {
  it('reads nothing before access is requested', async () => {
    expect(await readNearDate(await createContext({ hasRequestedHealthAccess: false }))).toEqual([]);
  });

  it('reads once readRecentWorkouts has requested access', async () => {
    const context = await createContext({ hasRequestedHealthAccess: false });
    await readRecentWorkouts(context, ['fencing']);
    expect(await readNearDate(context)).toHaveLength(1);
  });

  it('reads without the setting when the log has a linked workout, as after an upgrade from version 1', async () => {
    const records = { practices: [buildPractice({ workoutId: 'earlier' })] };
    expect(
      await readNearDate(await createContext({ hasRequestedHealthAccess: false, records })),
    ).toHaveLength(1);
  });

  it('neither prompts nor reads when the setting is restored on a phone without the permission', async () => {
    const context = await createContext();
    Object.assign(context.workoutSource, { hasAccess: async () => false, requestAccess: jest.fn() });
    expect(await readNearDate(context)).toEqual([]);
    expect(context.workoutSource.requestAccess).not.toHaveBeenCalled();
  });

  it.each(['00:00:00+14:00', '23:59:00-12:00'])(
    'includes a workout recorded on that date at %s',
    async (time) => {
      const context = await createContext({ workouts: [buildWorkout({ start: `${WORKOUT_DATE}T${time}` })] });
      expect(await readNearDate(context)).toHaveLength(1);
    },
  );
});

describe('readWorkoutMetrics', () => {
  it('returns the metrics from HealthKit', async () => {
    expect(await readWorkoutMetrics(await createContext(), 'workout')).toEqual({
      avgHr: 138,
      maxHr: 181,
      kcal: 642,
    });
  });

  it.each([{ provider: 'healthConnect' }, { hasRequestedHealthAccess: false }, { workouts: [] }])(
    'returns null with %j',
    async (options) => {
      expect(await readWorkoutMetrics(await createContext(options), 'workout')).toBeNull();
    },
  );
});
