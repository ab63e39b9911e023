import {
  buildGrading,
  buildJigeiko,
  buildMatch,
  buildPractice,
  buildReviewedPractice,
  buildSuburiEntry,
} from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { getMonthSummary, listTrendPoints } from './practiceStats';

const loadSummary = async (records, monthDate = '2027-01-01') =>
  getMonthSummary(await createTestContext({ records }), monthDate);
const buildReviewedPractices = (dates) => dates.map((date) => buildReviewedPractice({ date }));

describe('getMonthSummary', () => {
  const jigeiko = [buildJigeiko()];
  const buildSuburi = (count) => ({ suburiEntries: [buildSuburiEntry({ practiceId: 'practice', count })] });

  it.each([
    ['a reviewed practice', 1, { status: 'reviewed' }, {}],
    ['a reviewed practice dated tomorrow', 1, { status: 'reviewed', date: '2027-01-10' }, {}],
    ['a plan with a workout', 1, { workoutId: 'workout' }, {}],
    ['a plan with jigeiko', 1, {}, { jigeiko }],
    ['a plan with suburi', 1, {}, buildSuburi(1)],
    ['an empty plan', 0, {}, {}],
    ['a plan whose suburi count is 0', 0, {}, buildSuburi(0)],
    ['a plan whose jigeiko is deleted', 0, {}, { jigeiko: [buildJigeiko({ deletedAt: 1 })] }],
    ['a plan with jigeiko dated tomorrow', 0, { date: '2027-01-10' }, { jigeiko }],
    ['a deleted practice', 0, { status: 'reviewed', deletedAt: 1 }, {}],
  ])('counts %s as %i', async (_name, expectedCount, overrides, children) => {
    const summary = await loadSummary({
      practices: [buildPractice({ id: 'practice', ...overrides })],
      ...children,
    });
    expect(summary.practiceCount).toBe(expectedCount);
  });

  it('includes the first and last day of the month only', async () => {
    const practices = buildReviewedPractices(['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']);
    expect(await loadSummary({ practices }, '2026-12-01')).toMatchObject({
      practiceCount: 2,
      totalMinutes: 180,
    });
  });

  it('adds Quick suburi without counting it as a practice', async () => {
    expect(await loadSummary({ suburiEntries: [buildSuburiEntry({ count: 50 })] })).toMatchObject({
      practiceDays: [],
      suburiTotal: 50,
    });
  });

  it.each([
    ['a plan dated today', 500, {}],
    ['a plan dated next week', 0, { date: '2027-01-16' }],
    ['a reviewed practice dated tomorrow', 500, { status: 'reviewed', date: '2027-01-10' }],
  ])('counts 500 suburi of %s as %i', async (_name, expectedTotal, overrides) => {
    const practices = [buildPractice({ id: 'practice', ...overrides })];
    expect((await loadSummary({ practices, ...buildSuburi(500) })).suburiTotal).toBe(expectedTotal);
  });

  it('lists the dates of live matches and gradings', async () => {
    const matches = [buildMatch({ date: '2027-01-03' }), buildMatch({ date: '2027-01-04', deletedAt: 1 })];
    const { eventDates } = await loadSummary({ matches, gradings: [buildGrading({ date: '2027-01-05' })] });
    expect(eventDates).toEqual(['2027-01-03', '2027-01-05']);
  });
});

describe('listTrendPoints', () => {
  async function listCounts(practices, options) {
    const context = await createTestContext({ records: { practices } });
    const points = await listTrendPoints(context, {
      monthDate: '2027-01-01',
      firstWeekdayIndex: 0,
      ...options,
    });
    return points.map((point) => point.practiceCount);
  }

  it('covers 12 months, empty ones included', async () => {
    const practices = [
      ...buildReviewedPractices(['2026-01-31', '2026-02-01', '2027-01-01', '2027-01-09']),
      buildPractice(),
    ];
    expect(await listCounts(practices, { interval: 'month' })).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
  });

  it.each([
    [0, [0, 2]],
    [1, [1, 1]],
  ])(
    'splits a Sunday and a Monday with firstWeekdayIndex %i into %j',
    async (firstWeekdayIndex, expectedCounts) => {
      const counts = await listCounts(buildReviewedPractices(['2027-01-03', '2027-01-04']), {
        interval: 'week',
        firstWeekdayIndex,
      });
      expect(counts.slice(-2)).toEqual(expectedCounts);
    },
  );
});
