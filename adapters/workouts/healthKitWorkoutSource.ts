import {
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  type QueryStatisticsResponse,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';

import type { WorkoutType } from '@/lib/schemas/settings';
import { findUtcOffsetMin, getRecentWorkoutCutoff, normalizeWorkout, type Workout } from '@/lib/workout';

import type { WorkoutSource } from './WorkoutSource';

const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const HEART_RATE_UNIT = 'count/min';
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
      const isCompleted = await requestAuthorization({
        toRead: ['HKWorkoutTypeIdentifier', HEART_RATE_TYPE, 'HKQuantityTypeIdentifierActiveEnergyBurned'],
      });
      return isCompleted ? 'granted' : 'denied';
    },

    async listRecent(types) {
      const samples = await queryWorkoutSamples({
        limit: NO_QUERY_LIMIT,
        filter: { date: { startDate: getRecentWorkoutCutoff(getCurrentTime()), strictStartDate: true } },
      });
      return Promise.all(
        samples.flatMap((sample) => {
          const type = types.find((candidate) =>
            ACTIVITY_TYPES[candidate].includes(sample.workoutActivityType),
          );
          return type ? [readWorkout(sample, type)] : [];
        }),
      );
    },
  };
}

async function readWorkout(sample: WorkoutProxyTyped, type: WorkoutType): Promise<Workout> {
  const heartRate = await readHeartRate(sample);
  const timeZone = sample.metadata?.HKTimeZone;
  return normalizeWorkout({
    id: sample.uuid,
    type,
    startDate: sample.startDate,
    utcOffsetMin: timeZone ? findUtcOffsetMin(timeZone, sample.startDate) : null,
    // duration is in seconds and already excludes pauses.
    durationMs: sample.duration.quantity * 1000,
    avgHr: heartRate.averageQuantity?.quantity,
    maxHr: heartRate.maximumQuantity?.quantity,
    kcal: sample.totalEnergyBurned?.quantity,
  });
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
