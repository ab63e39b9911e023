import { buildDojo, buildGrading, buildJigeiko, buildPractice } from '@/test/builders';

import { createRestoreRule, isNewerVersion, mergeRecord, SYNC_RULE } from './mergeRule';

const DOJO = buildDojo({ name: 'B', updatedAt: 5 });

function compareBothWays(versionA, versionB) {
  return [isNewerVersion(versionA, versionB), isNewerVersion(versionB, versionA)];
}

describe('isNewerVersion', () => {
  it.each([
    ['the greater updatedAt', { name: 'A', updatedAt: 6 }, {}],
    ['a later edit over a tombstone', { updatedAt: 6 }, { deletedAt: 5 }],
    ['the tombstone at equal updatedAt', { name: 'A', deletedAt: 5 }, {}],
    ['the greater canonical JSON at equal updatedAt', { name: 'C' }, {}],
  ])('prefers %s', (_title, winnerFields, loserFields) => {
    expect(compareBothWays({ ...DOJO, ...winnerFields }, { ...DOJO, ...loserFields })).toEqual([true, false]);
  });

  it('treats identical records as one version', () => {
    expect(compareBothWays(DOJO, { ...DOJO })).toEqual([false, false]);
  });

  it('ignores the key order of nested objects', () => {
    const grading = buildGrading({ parts: [{ name: 'kata', passed: true }] });
    const reordered = { ...grading, parts: [{ passed: true, name: 'kata' }] };
    expect(compareBothWays(grading, reordered)).toEqual([false, false]);
  });

  it('treats a reference in personId and in deletedPersonId as one version', () => {
    const jigeiko = buildJigeiko({ personId: 'person' });
    const reconciled = { ...jigeiko, personId: null, deletedPersonId: 'person' };
    expect(compareBothWays(jigeiko, reconciled)).toEqual([false, false]);
  });

  it('breaks a tie between two practices without their metrics', () => {
    const practice = buildPractice({ workoutId: 'workout', durationMin: 60 });
    expect(compareBothWays({ ...practice, avgHr: 130, durationMin: 90 }, practice)).toEqual([true, false]);
  });

  it('breaks a tie between two ranks', () => {
    const rank = { currentDan: 3, danDate: null, updatedAt: 5 };
    expect(compareBothWays({ ...rank, currentDan: 4 }, rank)).toEqual([true, false]);
  });
});

describe('mergeRecord', () => {
  it('returns a tombstone that has no current version', () => {
    expect(mergeRecord(SYNC_RULE, { ...DOJO, deletedAt: 5 }, undefined)).toMatchObject({ deletedAt: 5 });
  });

  it('returns null for an older version', () => {
    expect(mergeRecord(SYNC_RULE, { ...DOJO, updatedAt: 4 }, DOJO)).toBeNull();
  });
});

describe.each([
  ['SYNC_RULE', SYNC_RULE],
  ['the restore rule', createRestoreRule(100)],
])('mergeRecord with %s and a practice without metrics', (_title, mergeRule) => {
  const metrics = { avgHr: 132, maxHr: 178, kcal: 640 };
  const withoutMetrics = buildPractice({ workoutId: 'workout', updatedAt: 5 });
  const withMetrics = { ...withoutMetrics, ...metrics };

  it('keeps the current metrics under a newer version', () => {
    const incoming = { ...withoutMetrics, dojoId: 'dojo', updatedAt: 6 };
    expect(mergeRecord(mergeRule, incoming, withMetrics)).toEqual({ ...incoming, ...metrics });
  });

  it('takes only the metrics from an older version', () => {
    const incoming = { ...withMetrics, dojoId: 'dojo', updatedAt: 4 };
    expect(mergeRecord(mergeRule, incoming, withoutMetrics)).toEqual(withMetrics);
  });

  it('returns null for the same version', () => {
    expect(mergeRecord(mergeRule, withoutMetrics, withMetrics)).toBeNull();
  });

  it.each(['other', null])('drops the metrics when the newer version has workoutId %p', (workoutId) => {
    const incoming = { ...withoutMetrics, workoutId, updatedAt: 6 };
    expect(mergeRecord(mergeRule, incoming, withMetrics)).toEqual(incoming);
  });
});

describe('createRestoreRule', () => {
  it.each([{ name: 'C' }, { deletedAt: 5 }])('keeps the current record in a tie with %j', (fields) => {
    expect(mergeRecord(createRestoreRule(100), { ...DOJO, ...fields }, DOJO)).toBeNull();
  });

  it.each([
    { currentTime: 100, tombstoneTime: 9, expectedUpdatedAt: 100 },
    { currentTime: 1, tombstoneTime: 9, expectedUpdatedAt: 10 },
    { currentTime: 1, tombstoneTime: 2, expectedUpdatedAt: 6 },
  ])(
    'replaces a tombstone of $tombstoneTime with updatedAt $expectedUpdatedAt at time $currentTime',
    ({ currentTime, tombstoneTime, expectedUpdatedAt }) => {
      const tombstone = { ...DOJO, updatedAt: tombstoneTime, deletedAt: tombstoneTime };
      const record = mergeRecord(createRestoreRule(currentTime), DOJO, tombstone);
      expect(record).toMatchObject({ updatedAt: expectedUpdatedAt, deletedAt: null });
    },
  );
});
