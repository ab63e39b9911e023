import { updatePractice } from '@/services/practices/practices';
import { buildPractice, buildSuburiEntry, buildSuburiType } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';

import { listSuburiCounts, setSuburiCount } from './suburiCounts';
import { deleteSuburiType } from './suburiTypes';

const createQuickSession = (date = '2027-01-09') => ({ practiceId: null, date });

async function findCount(context, typeId, session = createQuickSession()) {
  return (await listSuburiCounts(context, session)).find(({ type }) => type.id === typeId)?.count;
}

it('keeps Quick suburi apart from the suburi of a practice on the same date', async () => {
  const context = await createTestContext({ records: { practices: [buildPractice({ id: 'practice' })] } });
  await setSuburiCount(context, { practiceId: 'practice' }, 'men', 30);
  expect(await findCount(context, 'men')).toBe(0);
});

it("moves the entries with their practice's date", async () => {
  const context = await createTestContext({ records: { practices: [buildPractice({ id: 'practice' })] } });
  await setSuburiCount(context, { practiceId: 'practice' }, 'men', 30);
  await updatePractice(context, 'practice', { date: '2027-01-05' });
  expect(await listLiveRecords(context, 'suburiEntries')).toMatchObject([{ date: '2027-01-05' }]);
});

it('accepts Quick suburi dated tomorrow', async () => {
  const context = await createTestContext();
  await setSuburiCount(context, createQuickSession('2027-01-10'), 'men', 5);
  expect(await findCount(context, 'men', createQuickSession('2027-01-10'))).toBe(5);
});

it('rejects Quick suburi dated two days ahead', async () => {
  const context = await createTestContext();
  await expect(setSuburiCount(context, createQuickSession('2027-01-11'), 'men', 5)).rejects.toThrow(
    'futureDate',
  );
});

describe('two entries for one day and type', () => {
  const records = { suburiEntries: [buildSuburiEntry({ count: 50 }), buildSuburiEntry({ count: 30 })] };

  it('are summed', async () => {
    expect(await findCount(await createTestContext({ records }), 'men')).toBe(80);
  });

  it.each([
    [81, [51, 30]],
    [20, [0, 20]],
    [0, [0, 0]],
  ])('store a total of %i as %j', async (totalCount, expectedCounts) => {
    const context = await createTestContext({ records });
    await setSuburiCount(context, createQuickSession(), 'men', totalCount);
    expect((await listLiveRecords(context, 'suburiEntries')).map(({ count }) => count)).toEqual(
      expectedCounts,
    );
  });
});

describe('a deleted custom type', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext({
      records: {
        suburiTypes: [buildSuburiType({ id: 'custom' })],
        suburiEntries: [buildSuburiEntry({ typeId: 'custom', count: 40 })],
      },
    });
    await deleteSuburiType(context, 'custom');
  });

  it('keeps its history', async () => {
    expect(await findCount(context, 'custom')).toBe(40);
  });

  it('is absent from other sessions', async () => {
    expect(await findCount(context, 'custom', createQuickSession('2027-01-08'))).toBeUndefined();
  });
});
