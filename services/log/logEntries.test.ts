import {
  buildBout,
  buildDojo,
  buildGrading,
  buildJigeiko,
  buildMatch,
  buildPerson,
  buildPractice,
} from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { getLogPage, hidesNewEntry } from './logEntries';

const RECORDS = {
  dojos: [buildDojo({ id: 'dojo', name: 'Meirinkan' })],
  persons: [buildPerson({ id: 'person', name: '佐藤', phoneticName: 'さとう' })],
  practices: [
    buildPractice({ id: 'morning', date: '2027-01-05', startTime: '06:30', dojoId: 'dojo' }),
    buildPractice({ id: 'evening', date: '2027-01-05', startTime: '19:00' }),
    buildPractice({ id: 'deleted', deletedAt: 1 }),
  ],
  jigeiko: [buildJigeiko({ practiceId: 'evening' }), buildJigeiko({ practiceId: 'morning', deletedAt: 1 })],
  matches: [buildMatch({ id: 'match', date: '2027-01-06' })],
  bouts: [buildBout({ personId: 'person' })],
  gradings: [buildGrading({ id: 'grading', date: '2027-01-04' })],
};

it.each([
  [{}, ['match', 'evening', 'morning', 'grading']],
  [{ recordType: 'grading' }, ['grading']],
  [{ searchText: 'ｻﾄｳ' }, ['match', 'evening']],
  [{ searchText: 'ｻﾄｳ', recordType: 'practice' }, ['evening']],
  [{ searchText: 'meirin' }, ['morning']],
  [{ searchText: '%' }, []],
  [{ searchText: ' ' }, ['match', 'evening', 'morning', 'grading']],
  [{ date: '2027-01-05' }, ['evening', 'morning']],
  [{ dojoId: 'dojo' }, ['morning']],
])('lists for the filter %j the entries %j', async (filter, expectedIds) => {
  const { entries } = await getLogPage(await createTestContext({ records: RECORDS }), filter, null);
  expect(entries.map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  [{}, false],
  [{ recordType: 'match', searchText: 'spring' }, false],
  [{ recordType: 'grading' }, true],
  [{ searchText: 'city' }, true],
])('reports for the filter %j that it hides a new match: %s', async (filter, isHidden) => {
  const matches = [buildMatch({ createdAt: 1 }), buildMatch({ eventName: 'Spring Cup', createdAt: 2 })];
  expect(await hidesNewEntry(await createTestContext({ records: { matches } }), filter, 2)).toBe(isHidden);
});

it('returns every entry once across pages when sort keys tie', async () => {
  const buildMany = (buildRecord, overrides = {}) =>
    Array.from({ length: 20 }, (_, index) =>
      buildRecord({ date: `2027-01-0${1 + (index % 2)}`, createdAt: index % 3, ...overrides }),
    );
  const records = {
    practices: [...buildMany(buildPractice), ...buildMany(buildPractice, { startTime: '19:00' })],
    matches: buildMany(buildMatch),
    gradings: buildMany(buildGrading),
  };
  const context = await createTestContext({ records });

  const ids = [];
  let cursor = null;
  do {
    const page = await getLogPage(context, {}, cursor);
    ids.push(...page.entries.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);

  expect([ids.length, new Set(ids).size]).toEqual([80, 80]);
});
