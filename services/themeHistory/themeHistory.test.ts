import { buildDojo, buildPracticeNote, buildReviewedPractice, buildTheme } from '@/test/builders';
import { buildThemeHistory } from '@/test/buildThemeHistory';
import { createTestContext } from '@/test/createTestContext';

import { getHistoryPage, getThemeProgress } from './themeHistory';

const createContext = (symbolsByText) => createTestContext({ records: buildThemeHistory(symbolsByText) });

describe('getThemeProgress', () => {
  it('aggregates the ratings of one themeKey in date order', async () => {
    const context = await createContext({ A: '-××△○△○', B: '○○○' });
    expect(await getThemeProgress(context, ' ａ')).toMatchObject({
      firstDate: '2026-11-02',
      total: { achievedCount: 2, ratingCount: 6 },
      trend: { previous: { achievedCount: 0 }, recent: { achievedCount: 2 } },
    });
  });

  it('returns a null firstDate for a text without ratings', async () => {
    expect(await getThemeProgress(await createContext({ A: '-' }), 'A')).toMatchObject({ firstDate: null });
  });
});

describe('getHistoryPage', () => {
  it('returns each rating with the dojo and the note of its practice', async () => {
    const context = await createTestContext({
      records: {
        dojos: [buildDojo({ id: 'dojo', name: 'Meirinkan' })],
        practices: [buildReviewedPractice({ id: 'practice', date: '2027-01-05', dojoId: 'dojo' })],
        themes: [buildTheme({ text: 'A', rating: 'not' })],
        practiceNotes: [buildPracticeNote({ text: 'Tired' })],
      },
    });
    expect((await getHistoryPage(context, 'A', 0)).entries).toMatchObject([
      { practiceId: 'practice', date: '2027-01-05', rating: 'not', dojoName: 'Meirinkan', noteText: 'Tired' },
    ]);
  });

  it('continues at nextCursor with the older ratings', async () => {
    const context = await createContext({ A: '○'.repeat(32) });
    const { nextCursor } = await getHistoryPage(context, 'A', 0);
    const { entries } = await getHistoryPage(context, 'A', nextCursor);
    expect(entries.map(({ practiceId }) => practiceId)).toEqual(['day1', 'day0']);
  });

  it('returns a null nextCursor when the ratings fill exactly one page', async () => {
    const { entries, nextCursor } = await getHistoryPage(await createContext({ A: '○'.repeat(30) }), 'A', 0);
    expect([entries.length, nextCursor]).toEqual([30, null]);
  });
});
