import { buildJigeiko, buildPractice } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { addPartners } from './jigeiko';
import { getPartnerHistory, listPracticeJigeiko } from './jigeikoQueries';

/** Creates one unreviewed practice for each of `jigeikoEntries`, plus the empty practice `today`. */
function createContextWithJigeiko(jigeikoEntries) {
  const practices = jigeikoEntries.map(({ date, deletedAt = null }, index) =>
    buildPractice({ id: `${index}`, date, deletedAt }),
  );
  const jigeiko = jigeikoEntries.map(({ stance = 'chudan', advice = '' }, index) =>
    buildJigeiko({ practiceId: `${index}`, stance, advice }),
  );
  return createTestContext({
    records: { practices: [...practices, buildPractice({ id: 'today' })], jigeiko },
  });
}

const loadHistory = async (jigeikoEntries) =>
  getPartnerHistory(await createContextWithJigeiko(jigeikoEntries), 'person', '2027-01-09');

describe('addPartners', () => {
  it('appends the partners in order with their last stance, else chudan', async () => {
    const context = await createContextWithJigeiko([
      { date: '2026-12-01', stance: 'jodan' },
      { date: '2026-11-01', stance: 'nito' },
    ]);
    await addPartners(context, 'today', ['new-person', 'person']);
    expect(await listPracticeJigeiko(context, 'today')).toMatchObject([
      { personId: 'new-person', stance: 'chudan' },
      { personId: 'person', stance: 'jodan' },
    ]);
  });
});

describe('listPracticeJigeiko', () => {
  it('shows the reunion on both entries of a person who is added twice in one day', async () => {
    const context = await createContextWithJigeiko([{ date: '2024-12-01' }]);
    await addPartners(context, 'today', ['person', 'person']);
    expect(await listPracticeJigeiko(context, 'today')).toMatchObject([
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
