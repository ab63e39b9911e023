import {
  aggregateRecord,
  ExerciseSegmentType,
  ExerciseType,
  getGrantedPermissions,
  initialize,
  readRecords,
  requestPermission,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';

import { sumBy } from '@/lib/collections';
import type { WorkoutType } from '@/lib/schemas/settings';
import { getRecentWorkoutCutoff, normalizeWorkout, type Workout } from '@/lib/workout';

import { isHealthConnectAvailable } from './isHealthConnectAvailable';
import type { WorkoutSource } from './WorkoutSource';

type ExerciseRecord = RecordResult<'ExerciseSession'>;
type TimeRangeFilter = ReadRecordsOptions['timeRangeFilter'];

const RECORD_TYPES = ['ExerciseSession', 'HeartRate', 'ActiveCaloriesBurned', 'TotalCaloriesBurned'] as const;

const EXERCISE_TYPES: Record<WorkoutType, number[]> = {
  fencing: [ExerciseType.FENCING],
  martialArts: [ExerciseType.MARTIAL_ARTS],
  other: [ExerciseType.OTHER_WORKOUT],
  hiit: [ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING],
  strength: [ExerciseType.STRENGTH_TRAINING, ExerciseType.WEIGHTLIFTING, ExerciseType.CALISTHENICS],
  running: [ExerciseType.RUNNING, ExerciseType.RUNNING_TREADMILL],
  walking: [ExerciseType.WALKING],
  stretching: [ExerciseType.STRETCHING],
};

export function createHealthConnectWorkoutSource(getCurrentTime: () => number): WorkoutSource {
  let permissionRequest: Promise<void> | undefined;

  /** A request ends with a foreground event, on which callers request again. Only a failed request is repeated. */
  function requestPermissionsOnce(): Promise<void> {
    permissionRequest ??= requestReadPermissions().catch((error: unknown) => {
      permissionRequest = undefined;
      throw error;
    });
    return permissionRequest;
  }

  return {
    provider: 'healthConnect',

    async requestAccess() {
      if (!(await isHealthConnectAvailable())) return 'unavailable';
      await initialize();
      if (await canReadExercise()) return 'granted';
      await requestPermissionsOnce();
      return (await canReadExercise()) ? 'granted' : 'denied';
    },

    async hasAccess() {
      if (!(await isHealthConnectAvailable())) return false;
      await initialize();
      return canReadExercise();
    },

    listRecent: (types) =>
      listWorkouts(types, {
        operator: 'after',
        startTime: getRecentWorkoutCutoff(getCurrentTime()).toISOString(),
      }),

    listInRange: (types, { startDate, endDate }) =>
      listWorkouts(types, {
        operator: 'between',
        startTime: startDate.toISOString(),
        endTime: endDate.toISOString(),
      }),
  };
}

async function requestReadPermissions(): Promise<void> {
  await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
}

async function listGrantedRecordTypes(): Promise<string[]> {
  const permissions = await getGrantedPermissions();
  return permissions.filter(({ accessType }) => accessType === 'read').map(({ recordType }) => recordType);
}

async function canReadExercise(): Promise<boolean> {
  return (await listGrantedRecordTypes()).includes('ExerciseSession');
}

async function listWorkouts(types: WorkoutType[], timeRangeFilter: TimeRangeFilter): Promise<Workout[]> {
  const grantedRecordTypes = await listGrantedRecordTypes();
  const records = await readExerciseRecords(timeRangeFilter);
  // Each aggregation counts against the read quota, so the type filter comes first.
  return Promise.all(
    records.flatMap((record) => {
      const type = types.find((candidate) => EXERCISE_TYPES[candidate].includes(record.exerciseType));
      return type ? [readWorkout(record, type, grantedRecordTypes)] : [];
    }),
  );
}

async function readExerciseRecords(timeRangeFilter: TimeRangeFilter): Promise<ExerciseRecord[]> {
  const records: ExerciseRecord[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('ExerciseSession', { timeRangeFilter, pageToken });
    records.push(...page.records);
    // The last pageToken is null, or an empty string on Android 13 and older.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function readWorkout(
  record: ExerciseRecord,
  type: WorkoutType,
  grantedRecordTypes: string[],
): Promise<Workout> {
  const id = record.metadata?.id;
  if (!id)
    throw new Error(`The ExerciseSession record with startTime ${record.startTime} has no metadata.id`);

  const [heartRate, activeKcal, totalKcal] = await Promise.all([
    grantedRecordTypes.includes('HeartRate') ? readHeartRate(record) : undefined,
    grantedRecordTypes.includes('ActiveCaloriesBurned') ? readActiveKcal(record) : 0,
    grantedRecordTypes.includes('TotalCaloriesBurned') ? readTotalKcal(record) : 0,
  ]);
  const pauses = record.segments?.filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE);

  return normalizeWorkout({
    id,
    type,
    startDate: new Date(record.startTime),
    endDate: new Date(record.endTime),
    utcOffsetMin: record.startZoneOffset ? Math.round(record.startZoneOffset.totalSeconds / 60) : null,
    durationMs: calculateDurationMs(record) - sumBy(pauses ?? [], calculateDurationMs),
    avgHr: heartRate?.BPM_AVG,
    maxHr: heartRate?.BPM_MAX,
    // Some apps write a workout's energy as total calories, with no or negligible active calories.
    kcal: activeKcal < totalKcal / 2 ? totalKcal : activeKcal,
  });
}

function calculateDurationMs(interval: { startTime: string; endTime: string }): number {
  return Date.parse(interval.endTime) - Date.parse(interval.startTime);
}

/** Selects the samples that the recording app wrote during the workout. */
function buildSampleFilter({ startTime, endTime, metadata }: ExerciseRecord) {
  return {
    timeRangeFilter: { operator: 'between', startTime, endTime } as const,
    dataOriginFilter: metadata?.dataOrigin ? [metadata.dataOrigin] : [],
  };
}

async function readHeartRate(record: ExerciseRecord) {
  const { timeRangeFilter, dataOriginFilter } = buildSampleFilter(record);
  const result = await aggregateRecord({ recordType: 'HeartRate', timeRangeFilter, dataOriginFilter });
  // BPM_AVG is 0, not null, without samples. Another app, such as a chest strap's, may have written them.
  return result.BPM_AVG > 0 ? result : aggregateRecord({ recordType: 'HeartRate', timeRangeFilter });
}

async function readActiveKcal(record: ExerciseRecord): Promise<number> {
  const result = await aggregateRecord({ recordType: 'ActiveCaloriesBurned', ...buildSampleFilter(record) });
  return result.ACTIVE_CALORIES_TOTAL.inKilocalories;
}

async function readTotalKcal(record: ExerciseRecord): Promise<number> {
  const result = await aggregateRecord({ recordType: 'TotalCaloriesBurned', ...buildSampleFilter(record) });
  // With empty dataOrigins, ENERGY_TOTAL is an estimate from the basal metabolic rate, not a measurement.
  return result.dataOrigins.length > 0 ? result.ENERGY_TOTAL.inKilocalories : 0;
}
