import { buildDojo, buildPractice, buildReviewedPractice, buildTheme } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { planPractice } from '@/test/practiceActions';

import { updatePractice } from './practices';

describe('createPractice', () => {
  it('stores a dojo that was deleted meanwhile as deletedDojoId', async () => {
    const context = await createTestContext({
      records: { dojos: [buildDojo({ id: 'dojo', deletedAt: 1 })] },
    });
    await planPractice(context, '2027-01-09', [], { dojoId: 'dojo' });
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { dojoId: null, deletedDojoId: 'dojo' },
    ]);
  });

  it('writes nothing when one theme is invalid', async () => {
    const context = await createTestContext();
    await expect(planPractice(context, '2027-01-09', ['A', 'x'.repeat(201)])).rejects.toThrow(
      '200 code points',
    );
    expect(await listLiveRecords(context, 'practices')).toEqual([]);
  });
});

describe('updatePractice', () => {
  const createContext = (practice, themes = []) =>
    createTestContext({ records: { practices: [practice], themes } });

  it.each([
    ['planned', '2027-06-01'],
    ['reviewed', '2027-01-10'],
  ])('moves a %s practice to %s', async (status, date) => {
    const context = await createContext(buildPractice({ id: 'practice', status }));
    await updatePractice(context, 'practice', { date });
    expect(await listLiveRecords(context, 'practices')).toMatchObject([{ date }]);
  });

  it('rejects a reviewed practice dated two days ahead', async () => {
    const context = await createContext(buildReviewedPractice({ id: 'practice' }));
    await expect(updatePractice(context, 'practice', { date: '2027-01-11' })).rejects.toThrow('futureDate');
  });

  it('keeps a theme that was added after the editor opened', async () => {
    const themes = [buildTheme({ text: 'Edited' }), buildTheme({ text: 'Synced' })];
    const context = await createContext(buildPractice({ id: 'practice' }), themes);
    await updatePractice(context, 'practice', { themeEdits: [{ id: themes[0].id, text: null }] });
    expect(await listLiveRecords(context, 'themes')).toMatchObject([{ text: 'Synced' }]);
  });

  it("keeps the practice's updatedAt when only a theme changes", async () => {
    const context = await createContext(buildPractice({ id: 'practice' }));
    await updatePractice(context, 'practice', { newThemeText: 'A' });
    expect(await listLiveRecords(context, 'practices')).toMatchObject([{ updatedAt: 1 }]);
  });

  it('clears deletedDojoId when the dojo changes', async () => {
    const context = await createContext(buildPractice({ id: 'practice', deletedDojoId: 'deleted' }));
    await updatePractice(context, 'practice', { dojoId: 'dojo' });
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { dojoId: 'dojo', deletedDojoId: null },
    ]);
  });
});
