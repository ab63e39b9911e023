import { deletePractice } from '@/services/practices/practices';
import { buildJigeiko, buildPractice } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { createLongTermThemeFromSource, listLongTermThemes } from './longTermThemes';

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

it('creates one theme per source', async () => {
  await createLongTermThemeFromSource(context, SOURCE);
  expect(await listLongTermThemes(context, 'active')).toMatchObject([
    { text: 'A', sourceDate: '2027-01-09' },
  ]);
});

it('keeps the theme, without a sourceDate, when the source is deleted', async () => {
  await deletePractice(context, 'practice');
  expect(await listLongTermThemes(context, 'active')).toMatchObject([{ text: 'A', sourceDate: null }]);
});
