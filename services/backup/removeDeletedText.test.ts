import { getRecord } from '@/database/reads';
import { deleteRecord, updateRecord } from '@/database/writes';
import { ENTITY_SCHEMAS } from '@/lib/schemas/entities';
import { deletePractice } from '@/services/practices/practices';
import {
  buildBout,
  buildJigeiko,
  buildMatch,
  buildPerson,
  buildPractice,
  buildPracticeNote,
  buildSuburiEntry,
  buildSuburiType,
  buildTheme,
} from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { planWeek, WEEK } from '@/test/plannedWeek';
import {
  listPracticeThemes,
  logPractice,
  planPractice,
  rateThemes,
  removeTheme,
  reviewPractice,
  rewordTheme,
} from '@/test/practiceActions';
import {
  createInstallation,
  createSyncedInstallation,
  exportDocument,
  exportJson,
  restoreJson,
  syncInOrder,
} from '@/test/transfer';

import { deleteAllData } from './deleteAllData';
import { FREE_TEXT_FIELD_NAMES } from './removeDeletedText';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function exportRecords(records) {
  return (await exportDocument(await createTestContext({ records }))).records;
}

it('lists every field that accepts any text, apart from ids', () => {
  const fieldNames = Object.values(ENTITY_SCHEMAS)
    .flatMap((schema) => Object.entries(schema.shape))
    .filter(([name, schema]) => !/^id$|Id$/.test(name) && schema.safeParse('Any text').success)
    .map(([name]) => name);
  expect(new Set(FREE_TEXT_FIELD_NAMES)).toEqual(new Set(fieldNames));
});

it("replaces a deleted person's text", async () => {
  const { persons } = await exportRecords({ persons: [buildPerson({ memo: 'Private', deletedAt: 1 })] });
  expect(persons).toMatchObject([{ name: '(deleted)', memo: '(deleted)', phoneticName: null }]);
});

it.each([
  ['themes', buildTheme()],
  ['practiceNotes', buildPracticeNote()],
  ['jigeiko', buildJigeiko()],
  ['suburiEntries', buildSuburiEntry({ practiceId: 'practice' })],
  ['bouts', buildBout()],
])('leaves out the %s of a deleted parent', async (tableName, child) => {
  const records = await exportRecords({
    practices: [buildPractice({ id: 'practice', deletedAt: 1 })],
    matches: [buildMatch({ id: 'match', deletedAt: 1 })],
    [tableName]: [child],
  });
  expect(records[tableName]).toEqual([]);
});

describe('a deleted suburi type', () => {
  const type = buildSuburiType({ id: 'type', name: 'Private', deletedAt: 1 });

  async function exportType(suburiEntries) {
    const practices = [buildPractice({ id: 'deletedPractice', deletedAt: 1 })];
    const { suburiTypes } = await exportRecords({ practices, suburiTypes: [type], suburiEntries });
    return suburiTypes.find(({ id }) => id === 'type');
  }

  it('keeps its name when a live entry uses it', async () => {
    expect(await exportType([buildSuburiEntry({ typeId: 'type' })])).toEqual(type);
  });

  it.each([
    ['no entry', []],
    ['only a deleted entry', [buildSuburiEntry({ typeId: 'type', deletedAt: 1 })]],
    ['only a deleted practice', [buildSuburiEntry({ typeId: 'type', practiceId: 'deletedPractice' })]],
  ])('loses its name when %s uses it', async (_title, suburiEntries) => {
    expect(await exportType(suburiEntries)).toEqual({ ...type, name: '(deleted)' });
  });
});

describe('with carried themes', () => {
  let cloud;
  let phone;
  let week;

  beforeEach(async () => {
    cloud = createFakeCloudFileStore();
    phone = await createSyncedInstallation(cloud);
    week = await planWeek(phone, { A: 'not', B: 'not' });
  });

  const HISTORIES = {
    async 'the source is deleted'() {
      await deletePractice(phone, week.monday);
    },
    async 'the source is deleted, and an earlier practice achieved the theme'() {
      await logPractice(phone, '2027-01-02', { A: 'achieved' });
      await deletePractice(phone, week.monday);
    },
    async 'the middle of a reworded chain is deleted'() {
      await rewordTheme(phone, week.wednesday, 'A', 'Private');
      await reviewPractice(phone, week.wednesday, { Private: 'not', B: 'not' });
      await rewordTheme(phone, week.friday, 'Private', 'C');
      await deletePractice(phone, week.wednesday);
    },
    async 'a copy is removed'() {
      await removeTheme(phone, week.wednesday, 'A');
    },
    async 'the source of a stored copy is removed, and the theme is achieved since'() {
      await rateThemes(phone, week.friday, { A: 'soso' });
      await rateThemes(phone, week.friday, { A: 'none' });
      await reviewPractice(phone, week.wednesday, { A: 'achieved', B: 'not' });
      await removeTheme(phone, week.monday, 'A');
    },
  };

  async function listPlanThemes() {
    const plans = await phone.database
      .selectFrom('practices')
      .select('id')
      .where('status', '=', 'planned')
      .orderBy('date')
      .execute();
    const themes = await Promise.all(plans.map(({ id }) => listPracticeThemes(phone, id)));
    return themes.flat().map(({ id, text, rootId, unmetCount }) => ({ id, text, rootId, unmetCount }));
  }

  it.each(Object.keys(HISTORIES))(
    'gives the same plans after export, delete all and restore when %s',
    async (name) => {
      await HISTORIES[name]();
      await planPractice(phone, WEEK.sunday);
      const expectedThemes = await listPlanThemes();
      const json = await exportJson(phone);
      await deleteAllData(phone, { syncEngine: phone.syncEngine, fileSharing: { deleteCachedFiles() {} } });
      await restoreJson(phone, json);
      expect(await listPlanThemes()).toEqual(expectedThemes);
    },
  );

  it('holds no wording that only a deleted practice had', async () => {
    await HISTORIES['the middle of a reworded chain is deleted']();
    expect(await exportJson(phone)).not.toContain('Private');
  });

  it('lets a restored phone get a deleted practice back whole after a later edit elsewhere', async () => {
    await rewordTheme(phone, week.wednesday, 'A', 'C');
    const [{ id: themeId }] = await listPracticeThemes(phone, week.monday);
    await deleteRecord(phone, 'practices', week.monday);
    const restoredPhone = await createInstallation(cloud);
    await restoreJson(restoredPhone, await exportJson(phone));
    await restoredPhone.syncEngine.enableSync();
    await updateRecord(phone, 'practices', week.monday, { durationMin: 60 });
    await syncInOrder(phone, restoredPhone);
    expect(await getRecord(restoredPhone, 'themes', themeId)).toMatchObject({ text: 'A', deletedAt: null });
  });
});
