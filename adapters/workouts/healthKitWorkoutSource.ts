import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  type QueryStatisticsResponse,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';

import type { WorkoutType } from '@/lib/schemas/settings';
import {
  findUtcOffsetMin,
  getRecentWorkoutCutoff,
  normalizeMetrics,
  normalizeWorkout,
  type TimeRange,
  type Workout,
} from '@/lib/workout';

import type { WorkoutSource } from './WorkoutSource';

const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const HEART_RATE_UNIT = 'count/min';
const READ_TYPES = [
  'HKWorkoutTypeIdentifier',
  HEART_RATE_TYPE,
  'HKQuantityTypeIdentifierActiveEnergyBurned',
] as const;
const NO_QUERY_LIMIT = 0;

const ACTIVITY_TYPES: Record<WorkoutType, WorkoutActivityType[]> = {
  fencing: [WorkoutActivityType.fencing],
  martialArts: [WorkoutActivityType.martialArts],
  other: [WorkoutActivityType.other],
  hiit: [WorkoutActivityType.highIntensityIntervalTraining],
  strength: [WorkoutActivityType.traditionalStrengthTraining, WorkoutActivityType.functionalStrengthTraining],
  running: [WorkoutActivityType.running],
  walking: [WorkoutActivityType.walking],
  stretching: [WorkoutActivityType.flexibility],
};

export function createHealthKitWorkoutSource(getCurrentTime: () => number): WorkoutSource {
  return {
    provider: 'healthKit',

    async requestAccess() {
      if (!isHealthDataAvailable()) return 'unavailable';
      // The result reports that the request completed, not which types the user allowed.
      const isCompleted = await requestAuthorization({ toRead: READ_TYPES });
      return isCompleted ? 'granted' : 'denied';
    },

    async hasAccess() {
      if (!isHealthDataAvailable()) return false;
      // `unnecessary` means that the user has answered the prompt for each type. Querying any other type can crash.
      const status = await getRequestStatusForAuthorization({ toRead: READ_TYPES });
      return status === AuthorizationRequestStatus.unnecessary;
    },

    listRecent: (types) => listWorkouts(types, { startDate: getRecentWorkoutCutoff(getCurrentTime()) }),

    listInRange: listWorkouts,

    async findMetrics(workoutId) {
      // The library drops a `uuid` filter whose value is not a UUID, and then matches every workout. `uuids` matches none.
      const [sample] = await queryWorkoutSamples({ limit: 1, filter: { uuids: [workoutId] } });
      return sample ? normalizeMetrics(await readMetrics(sample)) : null;
    },
  };
}

async function listWorkouts(types: WorkoutType[], range: Partial<TimeRange>): Promise<Workout[]> {
  const samples = await queryWorkoutSamples({
    limit: NO_QUERY_LIMIT,
    filter: { date: { ...range, strictStartDate: true } },
  });
  return Promise.all(
    samples.flatMap((sample) => {
      const type = types.find((candidate) => ACTIVITY_TYPES[candidate].includes(sample.workoutActivityType));
      return type ? [readWorkout(sample, type)] : [];
    }),
  );
}

async function readWorkout(sample: WorkoutProxyTyped, type: WorkoutType): Promise<Workout> {
  const timeZone = sample.metadata?.HKTimeZone;
  return normalizeWorkout({
    id: sample.uuid,
    type,
    startDate: sample.startDate,
    endDate: sample.endDate,
    utcOffsetMin: timeZone ? findUtcOffsetMin(timeZone, sample.startDate) : null,
    // duration is in seconds and already excludes pauses.
    durationMs: sample.duration.quantity * 1000,
    ...(await readMetrics(sample)),
  });
}

async function readMetrics(sample: WorkoutProxyTyped) {
  const heartRate = await readHeartRate(sample);
  return {
    avgHr: heartRate.averageQuantity?.quantity,
    maxHr: heartRate.maximumQuantity?.quantity,
    kcal: sample.totalEnergyBurned?.quantity,
  };
}

async function readHeartRate(sample: WorkoutProxyTyped): Promise<QueryStatisticsResponse> {
  const attachedStatistic = await sample.getStatistic(HEART_RATE_TYPE, HEART_RATE_UNIT);
  if (attachedStatistic) return attachedStatistic;

  // Some apps save heart rate samples without attaching them to the workout.
  return queryStatisticsForQuantity(HEART_RATE_TYPE, ['discreteAverage', 'discreteMax'], {
    unit: HEART_RATE_UNIT,
    filter: { date: { startDate: sample.startDate, endDate: sample.endDate } },
  });
}
