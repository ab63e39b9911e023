import { findUtcOffsetMin, getRecentWorkoutCutoff, normalizeWorkout } from './workout';

function buildRawWorkout(overrides) {
  return {
    id: 'workout-1',
    type: 'fencing',
    startDate: new Date('2026-03-01T21:30:00Z'),
    endDate: new Date('2026-03-01T23:00:00Z'),
    utcOffsetMin: 540,
    durationMs: 5_400_000,
    avgHr: 142,
    maxHr: 181,
    kcal: 620,
    ...overrides,
  };
}

describe('normalizeWorkout', () => {
  it.each([
    [540, '2026-03-02T06:30:00+09:00'],
    [345, '2026-03-02T03:15:00+05:45'],
    [0, '2026-03-01T21:30:00+00:00'],
    [-210, '2026-03-01T18:00:00-03:30'],
  ])('formats start with utcOffsetMin %d as %s in any device time zone', (utcOffsetMin, expected) => {
    setTimeZone('America/New_York');
    expect(normalizeWorkout(buildRawWorkout({ utcOffsetMin })).start).toBe(expected);
  });

  it.each([
    ['2026-03-01T21:30:00Z', '2026-03-01T16:30:00-05:00'],
    ['2026-03-10T21:30:00Z', '2026-03-10T17:30:00-04:00'],
  ])('uses the device offset at %s when utcOffsetMin is null', (start, expected) => {
    setTimeZone('America/New_York');
    const rawWorkout = buildRawWorkout({ startDate: new Date(start), utcOffsetMin: null });
    expect(normalizeWorkout(rawWorkout).start).toBe(expected);
  });

  it.each([
    [20_000, 1],
    [5_429_000, 90],
    [5_431_000, 91],
    [108_000_000, 1440],
  ])('converts durationMs %d to durationMin %d', (durationMs, expected) => {
    expect(normalizeWorkout(buildRawWorkout({ durationMs })).durationMin).toBe(expected);
  });

  it('returns the elapsed time beyond durationMs as pausedMin', () => {
    const rawWorkout = buildRawWorkout({ endDate: new Date('2026-03-01T23:30:00Z') });
    expect(normalizeWorkout(rawWorkout)).toMatchObject({ durationMin: 90, pausedMin: 30 });
  });

  it('rounds the metrics to integers', () => {
    const rawWorkout = buildRawWorkout({ avgHr: 141.6, maxHr: 181.2, kcal: 619.5 });
    expect(normalizeWorkout(rawWorkout)).toMatchObject({ avgHr: 142, maxHr: 181, kcal: 620 });
  });

  it.each([undefined, 0, 0.4, -5, NaN])('converts the metric value %p to null', (value) => {
    const rawWorkout = buildRawWorkout({ avgHr: value, maxHr: value, kcal: value });
    expect(normalizeWorkout(rawWorkout)).toMatchObject({ avgHr: null, maxHr: null, kcal: null });
  });
});

describe('findUtcOffsetMin', () => {
  it.each([
    ['Asia/Tokyo', '2026-03-01T21:30:00Z', 540],
    ['Europe/London', '2026-03-01T21:30:00Z', 0],
    ['America/St_Johns', '2026-03-01T21:30:00Z', -210],
    ['Europe/Berlin', '2026-03-29T00:59:00Z', 60],
    ['Europe/Berlin', '2026-03-29T01:00:00Z', 120],
  ])('returns the offset of %s at %s', (timeZone, instant, expected) => {
    expect(findUtcOffsetMin(timeZone, new Date(instant))).toBe(expected);
  });

  it('returns null for an unknown timeZone', () => {
    expect(findUtcOffsetMin('Unknown/Zone', new Date('2026-03-01T21:30:00Z'))).toBeNull();
  });
});

describe('getRecentWorkoutCutoff', () => {
  it('returns the instant 30 days before currentTime', () => {
    expect(getRecentWorkoutCutoff(Date.parse('2026-03-31T09:00:00Z'))).toEqual(
      new Date('2026-03-01T09:00:00Z'),
    );
  });
});
