import { updateRecord } from '@/database/writes';
import {
  buildBout,
  buildDojo,
  buildJigeiko,
  buildMatch,
  buildPerson,
  buildPractice,
  buildReviewedPractice,
} from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';

import { deleteDojo, findDojoDetail } from './dojos';
import { findPersonDetail } from './findPersonDetail';
import { deletePerson, listPersons } from './persons';
import { reconcileReferences } from './reconcileReferences';

let context;

beforeEach(async () => {
  context = await createTestContext({
    records: {
      dojos: [buildDojo({ id: 'dojo' })],
      persons: [
        buildPerson({ id: 'unmet' }),
        buildPerson({ id: 'opponent' }),
        buildPerson({ id: 'person', dojoId: 'dojo' }),
      ],
      practices: [
        buildReviewedPractice({ id: 'practice', date: '2027-01-05', dojoId: 'dojo', isVisiting: true }),
        buildReviewedPractice({ date: '2027-01-02', dojoId: 'dojo' }),
        buildPractice({ id: 'plan', date: '2027-01-12', dojoId: 'dojo' }),
      ],
      jigeiko: [buildJigeiko(), buildJigeiko(), buildJigeiko({ practiceId: 'plan' })],
      matches: [buildMatch({ id: 'match', date: '2026-12-20' })],
      bouts: [buildBout({ personId: 'person' }), buildBout({ personId: 'opponent' })],
    },
  });
});

it('lists the most recently met person first', async () => {
  expect((await listPersons(context)).map(({ id }) => id)).toEqual(['person', 'opponent', 'unmet']);
});

it("counts a person's two jigeiko of one day, and none of a future plan", async () => {
  expect(await findPersonDetail(context, 'person')).toMatchObject({
    jigeikoCount: 2,
    boutCount: 1,
    lastMetDate: '2027-01-05',
  });
});

it("counts a dojo's counted practices, and the visiting ones among them", async () => {
  expect((await findDojoDetail(context, 'dojo')).dojo).toMatchObject({
    visitCount: 2,
    visitingPracticeCount: 1,
  });
});

it.each(['jigeiko', 'bouts'])(
  'moves a deleted person to deletedPersonId in %s, keeping updatedAt',
  async (tableName) => {
    await deletePerson(context, 'person');
    const [record] = await listLiveRecords(context, tableName);
    expect(record).toMatchObject({ personId: null, deletedPersonId: 'person', updatedAt: 1 });
  },
);

it.each(['practices', 'persons'])(
  'moves a deleted dojo to deletedDojoId in %s, keeping updatedAt',
  async (tableName) => {
    await deleteDojo(context, 'dojo');
    const record = (await listLiveRecords(context, tableName)).at(-1);
    expect(record).toMatchObject({ dojoId: null, deletedDojoId: 'dojo', updatedAt: 1 });
  },
);

it('restores the references when the person is live again', async () => {
  await deletePerson(context, 'person');
  await updateRecord(context, 'persons', 'person', { memo: 'Edited later' });
  await reconcileReferences(context.database);
  expect((await findPersonDetail(context, 'person')).jigeikoCount).toBe(2);
});
