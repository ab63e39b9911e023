import { buildPractice, buildSuburiEntry } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { listPracticeSuburiTotals } from './listPracticeSuburiTotals';

async function listTotals(practiceOverrides, counts) {
  const practice = buildPractice({ id: 'practice', ...practiceOverrides });
  const suburiEntries = counts.map((count) => buildSuburiEntry({ practiceId: 'practice', count }));
  const context = await createTestContext({ records: { practices: [practice], suburiEntries } });
  return listPracticeSuburiTotals(context, practice.date);
}

it('sums the entries of a practice', async () => {
  expect(await listTotals({}, [200, 11])).toMatchObject([{ practiceId: 'practice', totalCount: 211 }]);
});

it.each([
  ['whose counts are 0', {}, [0]],
  ['that is deleted', { deletedAt: 1 }, [50]],
  ['that is planned for tomorrow', { date: '2027-01-10' }, [50]],
])('omits a practice %s', async (_title, practiceOverrides, counts) => {
  expect(await listTotals(practiceOverrides, counts)).toEqual([]);
});
