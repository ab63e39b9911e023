import { deletePerson } from '@/services/registry/persons';
import { buildBout, buildJigeiko, buildMatch, buildPerson, buildPractice } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { listOpponentRanking, listStanceTotals, listTechniqueTotals } from './opponentStats';

/** For each entry, creates a practice with one jigeiko and a match with one bout that scores men. */
function createContextWithJigeiko(jigeikoEntries) {
  const parents = jigeikoEntries.map(({ date = '2027-01-05', parentDeletedAt = null }, index) => ({
    id: `${index}`,
    date,
    deletedAt: parentDeletedAt,
  }));
  const children = jigeikoEntries.map(({ personId = 'A', deletedAt = null }) => ({ personId, deletedAt }));
  return createTestContext({
    records: {
      persons: ['A', 'B', 'C'].map((id) => buildPerson({ id, name: id })),
      practices: parents.map((parent, index) =>
        buildPractice({ ...parent, ...jigeikoEntries[index].practiceFields }),
      ),
      matches: parents.map(buildMatch),
      jigeiko: children.map((child, index) => buildJigeiko({ ...child, practiceId: `${index}` })),
      bouts: children.map((child, index) => buildBout({ ...child, matchId: `${index}`, scored: ['men'] })),
    },
  });
}

describe.each([
  ['listOpponentRanking', listOpponentRanking, 'jigeikoCount'],
  ['listStanceTotals', listStanceTotals, 'jigeikoCount'],
  ['listTechniqueTotals', listTechniqueTotals, 'scoredCount'],
])('%s', (_name, listTotals, countField) => {
  it.each([
    ['last30Days', 2],
    ['last12Months', 4],
    ['allTime', 5],
  ])('counts up to the boundary of %s', async (period, expectedCount) => {
    const dates = ['2027-01-09', '2026-12-11', '2026-12-10', '2026-01-10', '2026-01-09'];
    const [total] = await listTotals(await createContextWithJigeiko(dates.map((date) => ({ date }))), period);
    expect(total[countField]).toBe(expectedCount);
  });

  it.each([
    ['last30Days', 1],
    ['last12Months', 1],
    ['allTime', 2],
  ])('for records dated today and tomorrow, counts in %s %i', async (period, expectedCount) => {
    const entries = ['2027-01-09', '2027-01-10'].map((date) => ({
      date,
      practiceFields: { status: 'reviewed' },
    }));
    const [total] = await listTotals(await createContextWithJigeiko(entries), period);
    expect(total[countField]).toBe(expectedCount);
  });

  it('omits deleted records and the children of deleted records', async () => {
    const [total] = await listTotals(
      await createContextWithJigeiko([{}, { deletedAt: 1 }, { parentDeletedAt: 1 }]),
      'allTime',
    );
    expect(total[countField]).toBe(1);
  });
});

it.each([listOpponentRanking, listStanceTotals])(
  '%p omits the jigeiko of a future plan',
  async (listTotals) => {
    expect(await listTotals(await createContextWithJigeiko([{ date: '2027-01-10' }]), 'allTime')).toEqual([]);
  },
);

it('ranks by count, then by the latest date', async () => {
  const context = await createContextWithJigeiko([
    { personId: 'A', date: '2027-01-05' },
    { personId: 'B', date: '2027-01-07' },
    { personId: 'C', date: '2026-01-01' },
    { personId: 'C', date: '2026-01-01' },
  ]);
  expect((await listOpponentRanking(context, 'allTime')).map(({ name }) => name)).toEqual(['C', 'B', 'A']);
});

it('ranks a tie on one date by the later startTime', async () => {
  const context = await createContextWithJigeiko([
    { personId: 'A', practiceFields: { startTime: null } },
    { personId: 'B', practiceFields: { startTime: '06:30' } },
    { personId: 'C', practiceFields: { startTime: '19:00' } },
  ]);
  expect((await listOpponentRanking(context, 'allTime')).map(({ name }) => name)).toEqual(['C', 'B', 'A']);
});

it('returns all six techniques', async () => {
  const totals = await listTechniqueTotals(await createTestContext(), 'allTime');
  expect(totals.map(({ technique }) => technique)).toEqual([
    'men',
    'kote',
    'do',
    'tsuki',
    'hansoku',
    'other',
  ]);
});

describe('a deleted person', () => {
  let context;

  beforeEach(async () => {
    context = await createContextWithJigeiko([{ personId: 'A' }]);
    await deletePerson(context, 'A');
  });

  it('leaves the ranking', async () => {
    expect(await listOpponentRanking(context, 'allTime')).toEqual([]);
  });

  it('stays in the stance totals', async () => {
    expect(await listStanceTotals(context, 'allTime')).toEqual([{ stance: 'chudan', jigeikoCount: 1 }]);
  });

  it('stays in the technique totals', async () => {
    expect(await listTechniqueTotals(context, 'allTime')).toContainEqual({
      technique: 'men',
      scoredCount: 1,
      concededCount: 0,
    });
  });
});
