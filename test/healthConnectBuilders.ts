const WATCH_DATA_ORIGIN = 'com.example.watch';

/** A 90-minute fencing record as `readRecords` returns it. */
export function buildExerciseRecord(overrides) {
  return {
    metadata: { id: 'workout-1', dataOrigin: WATCH_DATA_ORIGIN },
    exerciseType: 27,
    startTime: '2026-03-01T21:30:00Z',
    endTime: '2026-03-01T23:00:00Z',
    startZoneOffset: { id: '+09:00', totalSeconds: 32_400 },
    segments: [],
    ...overrides,
  };
}

/** The result of `aggregateRecord` when one app wrote `samples`. Missing or filtered values are 0. */
export function buildAggregateResult({ recordType, dataOriginFilter = [] }, samples) {
  const { dataOrigin = WATCH_DATA_ORIGIN } = samples;
  const matchesFilter = dataOriginFilter.length === 0 || dataOriginFilter.includes(dataOrigin);
  const { avgHr = 0, maxHr = 0, activeKcal = 0, totalKcal = 0 } = matchesFilter ? samples : {};
  const listDataOrigins = (value) => (value > 0 ? [dataOrigin] : []);
  const results = {
    HeartRate: { BPM_AVG: avgHr, BPM_MAX: maxHr, dataOrigins: listDataOrigins(avgHr) },
    ActiveCaloriesBurned: {
      ACTIVE_CALORIES_TOTAL: { inKilocalories: activeKcal },
      dataOrigins: listDataOrigins(activeKcal),
    },
    TotalCaloriesBurned: {
      ENERGY_TOTAL: { inKilocalories: totalKcal },
      dataOrigins: listDataOrigins(totalKcal),
    },
  };
  return results[recordType];
}
