import { updateRecord } from '@/database/writes';
import { deletePractice } from '@/services/practices/practices';
import { buildJigeiko, buildLongTermTheme, buildPractice } from '@/test/builders';
import { buildThemeHistory } from '@/test/buildThemeHistory';
import { createTestContext } from '@/test/createTestContext';

import { createLongTermThemeFromSource, getLongTermOverview, listLongTermThemes } from './longTermThemes';

describe('createLongTermThemeFromSource', () => {
  const SOURCE = { source: 'jigeiko', sourceId: 'jigeiko' };

  let context;

  beforeEach(async () => {
    context = await createTestContext({
      records: {
        practices: [buildPractice({ id: 'practice' })],
        jigeiko: [buildJigeiko({ id: 'jigeiko', advice: 'A' })],
      },
    });
    await createLongTermThemeFromSource(context, SOURCE);
  });

  it('creates one theme per source and text', async () => {
    await createLongTermThemeFromSource(context, SOURCE);
    expect(await listLongTermThemes(context, 'active')).toMatchObject([
      { text: 'A', sourceDate: '2027-01-09' },
    ]);
  });

  it('creates a second theme after the advice is replaced', async () => {
    await updateRecord(context, 'jigeiko', 'jigeiko', { advice: 'B' });
    await createLongTermThemeFromSource(context, SOURCE);
    const themes = await listLongTermThemes(context, 'active');
    expect(themes.map(({ text }) => text).sort()).toEqual(['A', 'B']);
  });

  it('keeps the theme, without a sourceDate, when the source is deleted', async () => {
    await deletePractice(context, 'practice');
    expect(await listLongTermThemes(context, 'active')).toMatchObject([{ text: 'A', sourceDate: null }]);
  });
});

describe('listLongTermThemes', () => {
  it.each([
    ['several lines', 'Step in.\n\nThen cut.', 'Step in. Then cut.'],
    ['more than 200 code points', '𠮷'.repeat(201), `${'𠮷'.repeat(199)}…`],
  ])('finds the ratings of a text with %s', async (_description, text, practiceText) => {
    const records = {
      ...buildThemeHistory({ [practiceText]: '△' }),
      longTermThemes: [buildLongTermTheme({ text })],
    };
    const context = await createTestContext({ records });
    expect(await listLongTermThemes(context, 'active')).toMatchObject([{ lastRatings: ['soso'] }]);
  });
});

describe('getLongTermOverview', () => {
  it.each([
    [4, 4, 0],
    [5, 5, 0],
    [7, 5, 2],
  ])(
    'of %i active themes, returns %i and hides %i',
    async (activeCount, expectedCount, expectedHiddenCount) => {
      const activeThemes = Array.from({ length: activeCount }, () => buildLongTermTheme());
      const longTermThemes = [...activeThemes, buildLongTermTheme({ status: 'archived' })];
      const { themes, hiddenCount } = await getLongTermOverview(
        await createTestContext({ records: { longTermThemes } }),
      );
      expect([themes.length, hiddenCount]).toEqual([expectedCount, expectedHiddenCount]);
    },
  );
});
