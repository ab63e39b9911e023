import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { WORKOUT_TYPES } from '@/lib/schemas/settings';

import { createHealthKitWorkoutSource } from './healthKitWorkoutSource';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const source = createHealthKitWorkoutSource(() => Date.parse('2026-03-31T09:00:00Z'));

function buildHeartRateStatistic(average, maximum) {
  return {
    averageQuantity: { unit: 'count/min', quantity: average },
    maximumQuantity: { unit: 'count/min', quantity: maximum },
    sources: [],
  };
}

/** Like a native proxy, the sample has its fields on the prototype, so spreading it copies nothing. */
function buildSample(overrides) {
  return Object.create({
    uuid: 'workout-1',
    workoutActivityType: 18,
    startDate: new Date('2026-03-01T21:30:00Z'),
    endDate: new Date('2026-03-01T23:00:00Z'),
    duration: { unit: 's', quantity: 5400.4 },
    totalEnergyBurned: { unit: 'kcal', quantity: 619.7 },
    metadata: { HKTimeZone: 'Asia/Tokyo' },
    getStatistic: jest.fn(async () => buildHeartRateStatistic(141.6, 181)),
    ...overrides,
  });
}

async function importSample(overrides) {
  queryWorkoutSamples.mockResolvedValue([buildSample(overrides)]);
  const [workout] = await source.listRecent(WORKOUT_TYPES);
  return workout;
}

beforeEach(() => {
  jest.clearAllMocks();
  isHealthDataAvailable.mockReturnValue(true);
  requestAuthorization.mockResolvedValue(true);
  queryWorkoutSamples.mockResolvedValue([]);
  queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
});

describe('requestAccess', () => {
  it('requests read access only', async () => {
    await source.requestAccess();
    expect(requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKWorkoutTypeIdentifier',
        'HKQuantityTypeIdentifierHeartRate',
        'HKQuantityTypeIdentifierActiveEnergyBurned',
      ],
    });
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('maps the authorization result %p to %s', async (isCompleted, expected) => {
    requestAuthorization.mockResolvedValue(isCompleted);
    expect(await source.requestAccess()).toBe(expected);
  });

  it('returns unavailable without a prompt when the device has no health store', async () => {
    isHealthDataAvailable.mockReturnValue(false);
    expect(await source.requestAccess()).toBe('unavailable');
    expect(requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('hasAccess', () => {
  it.each([
    [0, false],
    [1, false],
    [2, true],
  ])('maps the request status %d to %p without a prompt', async (status, expected) => {
    getRequestStatusForAuthorization.mockResolvedValue(status);
    expect(await source.hasAccess()).toBe(expected);
    expect(requestAuthorization).not.toHaveBeenCalled();
  });

  it('returns false when the device has no health store', async () => {
    getRequestStatusForAuthorization.mockResolvedValue(2);
    isHealthDataAvailable.mockReturnValue(false);
    expect(await source.hasAccess()).toBe(false);
  });
});

describe('findMetrics', () => {
  beforeEach(() => {
    const samples = [buildSample({ uuid: 'workout-2', totalEnergyBurned: undefined }), buildSample()];
    queryWorkoutSamples.mockImplementation(async ({ filter }) =>
      samples.filter(({ uuid }) => filter.uuids.includes(uuid)),
    );
  });

  it('returns the metrics of the workout with that id', async () => {
    expect(await source.findMetrics('workout-1')).toEqual({ avgHr: 142, maxHr: 181, kcal: 620 });
  });

  it('returns null for an id that the store lacks', async () => {
    expect(await source.findMetrics('unknown')).toBeNull();
  });
});

describe('listInRange', () => {
  it('queries the workouts that started between startDate and endDate', async () => {
    queryWorkoutSamples.mockResolvedValue([buildSample()]);
    const range = { startDate: new Date('2026-03-01T00:00:00Z'), endDate: new Date('2026-03-04T00:00:00Z') };

    expect(await source.listInRange(['fencing'], range)).toMatchObject([{ id: 'workout-1' }]);
    expect(queryWorkoutSamples).toHaveBeenCalledWith({
      limit: 0,
      filter: { date: { ...range, strictStartDate: true } },
    });
  });
});

describe('listRecent', () => {
  it('queries every workout that started in the last 30 days', async () => {
    await source.listRecent(['fencing']);
    expect(queryWorkoutSamples).toHaveBeenCalledWith({
      limit: 0,
      filter: { date: { startDate: new Date('2026-03-01T09:00:00Z'), strictStartDate: true } },
    });
  });

  it('converts a sample in its recorded time zone', async () => {
    expect(await importSample()).toEqual({
      id: 'workout-1',
      type: 'fencing',
      start: '2026-03-02T06:30:00+09:00',
      durationMin: 90,
      pausedMin: 0,
      avgHr: 142,
      maxHr: 181,
      kcal: 620,
    });
  });

  it.each([{}, { HKTimeZone: 'Unknown/Zone' }])(
    'keeps the start instant when metadata is %j',
    async (metadata) => {
      const workout = await importSample({ metadata });
      expect(new Date(workout.start)).toEqual(new Date('2026-03-01T21:30:00Z'));
    },
  );

  it('returns 90 minutes for 120 minutes with 30 paused', async () => {
    const workout = await importSample({ endDate: new Date('2026-03-01T23:30:00Z') });
    expect(workout.durationMin).toBe(90);
  });

  it.each([
    [18, 'fencing'],
    [28, 'martialArts'],
    [3000, 'other'],
    [63, 'hiit'],
    [50, 'strength'],
    [20, 'strength'],
    [37, 'running'],
    [52, 'walking'],
    [62, 'stretching'],
  ])('maps workoutActivityType %d to %s', async (workoutActivityType, expected) => {
    expect((await importSample({ workoutActivityType })).type).toBe(expected);
  });

  it('omits a workout of an unselected type', async () => {
    queryWorkoutSamples.mockResolvedValue([buildSample({ workoutActivityType: 37 })]);
    expect(await source.listRecent(['fencing'])).toEqual([]);
  });

  it("queries heart rate over the workout's range when it has no attached statistic", async () => {
    queryStatisticsForQuantity.mockResolvedValue(buildHeartRateStatistic(130, 170));

    const workout = await importSample({ getStatistic: async () => undefined });

    expect(workout).toMatchObject({ avgHr: 130, maxHr: 170 });
    expect(queryStatisticsForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierHeartRate',
      ['discreteAverage', 'discreteMax'],
      {
        unit: 'count/min',
        filter: {
          date: { startDate: new Date('2026-03-01T21:30:00Z'), endDate: new Date('2026-03-01T23:00:00Z') },
        },
      },
    );
  });

  it('returns null for missing metrics', async () => {
    const workout = await importSample({ getStatistic: async () => undefined, totalEnergyBurned: undefined });
    expect(workout).toMatchObject({ avgHr: null, maxHr: null, kcal: null });
  });

  it('rejects when the query fails on a locked device', async () => {
    queryWorkoutSamples.mockRejectedValue(new Error('Protected health data is inaccessible'));
    await expect(source.listRecent(['fencing'])).rejects.toThrow('Protected health data is inaccessible');
  });
});
