import * as HealthConnect from 'react-native-health-connect';

import { WORKOUT_TYPES } from '@/lib/schemas/settings';
import { buildAggregateResult, buildExerciseRecord } from '@/test/healthConnectBuilders';

import { createHealthConnectWorkoutSource } from './healthConnectWorkoutSource';

jest.mock('react-native-health-connect', () =>
  jest.requireActual('@/test/fakes/fakeHealthConnectModule').createFakeHealthConnectModule(),
);

const { aggregateRecord, getGrantedPermissions, getSdkStatus, initialize, readRecords, requestPermission } =
  HealthConnect;
let source;

function grantPermissions(recordTypes) {
  getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function setSamples(samples) {
  aggregateRecord.mockImplementation(async (request) => buildAggregateResult(request, samples));
}

async function importRecord(overrides) {
  readRecords.mockResolvedValue({ records: [buildExerciseRecord(overrides)], pageToken: null });
  const [workout] = await source.listRecent(WORKOUT_TYPES);
  return workout;
}

beforeEach(() => {
  jest.resetAllMocks();
  source = createHealthConnectWorkoutSource(() => Date.parse('2026-03-31T09:00:00Z'));
  getSdkStatus.mockResolvedValue(3);
  grantPermissions(['ExerciseSession', 'HeartRate', 'ActiveCaloriesBurned', 'TotalCaloriesBurned']);
  setSamples({});
});

describe('requestAccess', () => {
  it.each([1, 2])('returns unavailable for SDK status %d', async (status) => {
    getSdkStatus.mockResolvedValue(status);
    expect(await source.requestAccess()).toBe('unavailable');
  });

  it('requests read permissions only', async () => {
    grantPermissions([]);
    await source.requestAccess();
    expect(requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'ExerciseSession' },
      { accessType: 'read', recordType: 'HeartRate' },
      { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
      { accessType: 'read', recordType: 'TotalCaloriesBurned' },
    ]);
  });

  it.each([
    [['ExerciseSession'], 'granted'],
    [['HeartRate'], 'denied'],
    [[], 'denied'],
  ])('maps the granted record types %j to %s', async (recordTypes, expected) => {
    grantPermissions([]);
    requestPermission.mockImplementation(async () => grantPermissions(recordTypes));
    expect(await source.requestAccess()).toBe(expected);
  });

  it('does not prompt again for refused metrics', async () => {
    grantPermissions(['ExerciseSession']);
    await source.requestAccess();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('prompts once per launch', async () => {
    grantPermissions([]);
    await source.requestAccess();
    await source.requestAccess();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('prompts again after a rejected request', async () => {
    grantPermissions([]);
    requestPermission.mockRejectedValueOnce(new Error('The client is not initialized'));
    await expect(source.requestAccess()).rejects.toThrow('The client is not initialized');

    requestPermission.mockImplementation(async () => grantPermissions(['ExerciseSession']));
    expect(await source.requestAccess()).toBe('granted');
  });

  it('detects a permission granted in the system settings after a denial', async () => {
    grantPermissions([]);
    await source.requestAccess();
    grantPermissions(['ExerciseSession']);
    expect(await source.requestAccess()).toBe('granted');
  });
});

describe('hasAccess', () => {
  it.each([
    [['ExerciseSession'], true],
    [['HeartRate'], false],
    [[], false],
  ])('maps the granted record types %j to %p without a prompt', async (recordTypes, expected) => {
    grantPermissions(recordTypes);
    expect(await source.hasAccess()).toBe(expected);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it.each([1, 2])('returns false for SDK status %d', async (status) => {
    getSdkStatus.mockResolvedValue(status);
    expect(await source.hasAccess()).toBe(false);
  });

  it('works as the first call after a launch', async () => {
    getGrantedPermissions.mockRejectedValue(new Error('The client is not initialized'));
    initialize.mockImplementation(async () => grantPermissions(['ExerciseSession']));
    expect(await source.hasAccess()).toBe(true);
  });
});

describe('listInRange', () => {
  it('reads the records between startDate and endDate', async () => {
    readRecords.mockResolvedValue({ records: [buildExerciseRecord()], pageToken: null });
    const range = { startDate: new Date('2026-03-01T00:00:00Z'), endDate: new Date('2026-03-04T00:00:00Z') };

    expect(await source.listInRange(['fencing'], range)).toMatchObject([{ id: 'workout-1' }]);
    expect(readRecords).toHaveBeenCalledWith('ExerciseSession', {
      timeRangeFilter: {
        operator: 'between',
        startTime: '2026-03-01T00:00:00.000Z',
        endTime: '2026-03-04T00:00:00.000Z',
      },
    });
  });
});

describe('listRecent', () => {
  it('converts a record in its recorded UTC offset', async () => {
    setSamples({ avgHr: 142, maxHr: 181, activeKcal: 619.7 });
    expect(await importRecord()).toEqual({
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

  it('keeps the start instant when startZoneOffset is null', async () => {
    const workout = await importRecord({ startZoneOffset: null });
    expect(new Date(workout.start)).toEqual(new Date('2026-03-01T21:30:00Z'));
  });

  it('keeps a workout that crosses midnight on its start date', async () => {
    const workout = await importRecord({
      startTime: '2026-03-02T14:30:00Z',
      endTime: '2026-03-02T15:45:00Z',
    });
    expect(workout).toMatchObject({ start: '2026-03-02T23:30:00+09:00', durationMin: 75 });
  });

  it('subtracts pause segments but not rest segments', async () => {
    const segments = [
      { segmentType: 39, startTime: '2026-03-01T22:00:00Z', endTime: '2026-03-01T22:30:00Z' },
      { segmentType: 44, startTime: '2026-03-01T23:00:00Z', endTime: '2026-03-01T23:05:00Z' },
    ];
    expect((await importRecord({ endTime: '2026-03-01T23:30:00Z', segments })).durationMin).toBe(90);
  });

  it.each([null, ''])('reads pages of the last 30 days until pageToken is %p', async (lastPageToken) => {
    readRecords
      .mockResolvedValueOnce({ records: [buildExerciseRecord()], pageToken: 'page-2' })
      .mockResolvedValueOnce({ records: [buildExerciseRecord()], pageToken: lastPageToken });

    expect(await source.listRecent(['fencing'])).toHaveLength(2);
    expect(readRecords).toHaveBeenLastCalledWith('ExerciseSession', {
      timeRangeFilter: { operator: 'after', startTime: '2026-03-01T09:00:00.000Z' },
      pageToken: 'page-2',
    });
  });

  it.each([
    [27, 'fencing'],
    [44, 'martialArts'],
    [0, 'other'],
    [36, 'hiit'],
    [70, 'strength'],
    [81, 'strength'],
    [13, 'strength'],
    [56, 'running'],
    [57, 'running'],
    [79, 'walking'],
    [71, 'stretching'],
  ])('maps exerciseType %d to %s', async (exerciseType, expected) => {
    expect((await importRecord({ exerciseType })).type).toBe(expected);
  });

  it('omits a record of an unselected type without aggregating it', async () => {
    readRecords.mockResolvedValue({ records: [buildExerciseRecord({ exerciseType: 79 })], pageToken: null });
    expect(await source.listRecent(['fencing'])).toEqual([]);
    expect(aggregateRecord).not.toHaveBeenCalled();
  });

  it('does not aggregate refused metrics', async () => {
    grantPermissions(['ExerciseSession']);
    await importRecord();
    expect(aggregateRecord).not.toHaveBeenCalled();
  });

  it('returns null for metrics that aggregate to 0', async () => {
    expect(await importRecord()).toMatchObject({ avgHr: null, maxHr: null, kcal: null });
  });

  it("uses another app's heart rate when the recording app wrote none", async () => {
    setSamples({ avgHr: 130, maxHr: 170, dataOrigin: 'com.example.strap' });
    expect(await importRecord()).toMatchObject({ avgHr: 130, maxHr: 170 });
  });

  it("ignores another app's calories", async () => {
    setSamples({ activeKcal: 300, totalKcal: 400, dataOrigin: 'com.example.pedometer' });
    expect((await importRecord()).kcal).toBeNull();
  });

  it.each([
    [0, 620, 620],
    [12, 540, 540],
    [270, 540, 270],
    [480, 0, 480],
  ])('maps activeKcal %d and totalKcal %d to kcal %d', async (activeKcal, totalKcal, expected) => {
    setSamples({ activeKcal, totalKcal });
    expect((await importRecord()).kcal).toBe(expected);
  });

  it('ignores total calories with empty dataOrigins', async () => {
    grantPermissions(['ExerciseSession', 'TotalCaloriesBurned']);
    aggregateRecord.mockResolvedValue({ ENERGY_TOTAL: { inKilocalories: 98 }, dataOrigins: [] });
    expect((await importRecord()).kcal).toBeNull();
  });

  it('rejects when an aggregation exceeds the quota', async () => {
    aggregateRecord.mockRejectedValue(new Error('API call quota exceeded'));
    await expect(importRecord()).rejects.toThrow('API call quota exceeded');
  });
});
