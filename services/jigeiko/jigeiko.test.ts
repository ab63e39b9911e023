import { buildJigeiko, buildPractice } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { addPartners } from './jigeiko';
import { getJigeikoEditorData, findJigeikoListData, getPartnerHistory } from './jigeikoQueries';
import { countPartners } from './partnerCount';

/** Creates one unreviewed practice for each of `jigeikoEntries`, plus the empty practice `today`. */
function createContextWithJigeiko(jigeikoEntries) {
  const practices = jigeikoEntries.map(({ date, deletedAt = null }, index) =>
    buildPractice({ id: `${index}`, date, deletedAt }),
  );
  const jigeiko = jigeikoEntries.map(({ stance = 'chudan', advice = '' }, index) =>
    buildJigeiko({ id: `entry-${index}`, practiceId: `${index}`, stance, advice }),
  );
  return createTestContext({
    records: { practices: [...practices, buildPractice({ id: 'today' })], jigeiko },
  });
}

const loadHistory = async (jigeikoEntries) =>
  getPartnerHistory(await createContextWithJigeiko(jigeikoEntries), 'person', 'entry', '2027-01-09');

describe('addPartners', () => {
  it('appends the partners in order with their last stance, else chudan', async () => {
    const context = await createContextWithJigeiko([
      { date: '2026-12-01', stance: 'jodan' },
      { date: '2026-11-01', stance: 'nito' },
    ]);
    await addPartners(context, 'today', ['new-person', 'person']);
    expect((await findJigeikoListData(context, 'today')).entries).toMatchObject([
      { personId: 'new-person', stance: 'chudan' },
      { personId: 'person', stance: 'jodan' },
    ]);
  });
});

describe('findJigeikoListData', () => {
  it('returns null when the practice is deleted', async () => {
    const context = await createContextWithJigeiko([{ date: '2026-12-01', deletedAt: 1 }]);
    expect(await findJigeikoListData(context, '0')).toBeNull();
  });

  it('shows the reunion on both entries of a person who is added twice in one day', async () => {
    const context = await createContextWithJigeiko([{ date: '2024-12-01' }]);
    await addPartners(context, 'today', ['person', 'person']);
    expect((await findJigeikoListData(context, 'today')).entries).toMatchObject([
      { reunionYears: 2 },
      { reunionYears: 2 },
    ]);
  });
});

describe('getPartnerHistory', () => {
  it('measures from the latest earlier jigeiko, also in an unreviewed practice', async () => {
    expect(
      (await loadHistory([{ date: '2020-01-01' }, { date: '2025-12-01' }, { date: '2027-01-10' }]))
        .reunionYears,
    ).toBe(1);
  });

  it('ignores the jigeiko of a deleted practice', async () => {
    expect(
      (await loadHistory([{ date: '2020-01-01' }, { date: '2026-12-01', deletedAt: 1 }])).reunionYears,
    ).toBe(7);
  });

  it('returns the latest earlier advice that is not empty', async () => {
    const { previousAdvice } = await loadHistory([
      { date: '2026-10-01', advice: 'A' },
      { date: '2026-11-01', advice: 'B' },
      { date: '2026-12-01' },
    ]);
    expect(previousAdvice).toMatchObject({ date: '2026-11-01', advice: 'B' });
  });
});

describe('getJigeikoEditorData', () => {
  it.each([
    ['jodan', true],
    ['nito', false],
  ])('reports stance %s after a jodan entry as hasDefaultStance %s', async (stance, expected) => {
    const context = await createContextWithJigeiko([
      { date: '2026-12-01', stance },
      { date: '2026-11-01', stance: 'jodan' },
    ]);
    expect((await getJigeikoEditorData(context, 'entry-0')).hasDefaultStance).toBe(expected);
  });
});

describe('countPartners', () => {
  const buildDeletedPartner = (deletedPersonId) => ({ personId: null, deletedPersonId });

  it.each([
    ['one person', [{ personId: 'a' }, { personId: 'a' }], 1],
    ['two persons', [{ personId: 'a' }, { personId: 'b' }], 2],
    ['one deleted person', [buildDeletedPartner('a'), buildDeletedPartner('a')], 1],
    ['two deleted persons', [buildDeletedPartner('a'), buildDeletedPartner('b')], 2],
  ])('counts the partners of two jigeiko with %s', async (_title, partners, expectedCount) => {
    const context = await createTestContext({
      records: { jigeiko: partners.map((partner) => buildJigeiko(partner)) },
    });
    expect(await countPartners(context, 'practice')).toBe(expectedCount);
  });
});
