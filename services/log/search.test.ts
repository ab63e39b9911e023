import { resetDatabase } from '@/database/resetDatabase';
import { deleteRecord, updateRecord } from '@/database/writes';
import {
  buildBout,
  buildDojo,
  buildGrading,
  buildJigeiko,
  buildMatch,
  buildPerson,
  buildPractice,
  buildPracticeNote,
  buildReviewedPractice,
  buildTheme,
} from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { formatSegments } from '@/test/formatSegments';
import { logPractice, planPractice } from '@/test/practiceActions';
import { createSyncedInstallation, exportJson, restoreJson, syncInOrder } from '@/test/transfer';

import { getLogPage } from './logEntries';

const RECORDS = {
  dojos: [buildDojo({ id: 'dojo', name: 'Meirinkan' })],
  persons: [
    buildPerson({ id: 'mori', name: 'Mori-sensei' }),
    buildPerson({ id: 'ito', name: 'Ito Kenji' }),
    buildPerson({ id: 'yamada', name: '山田　太郎', phoneticName: 'やまだ たろう' }),
  ],
  practices: [
    buildReviewedPractice({ id: 'friday', date: '2027-01-08', dojoId: 'dojo' }),
    buildReviewedPractice({ id: 'wednesday', date: '2027-01-06' }),
    buildReviewedPractice({ id: 'monday', date: '2027-01-04' }),
  ],
  themes: [
    buildTheme({ id: 'theme', practiceId: 'friday', text: 'Seme with the hips', rating: 'soso' }),
    buildTheme({ practiceId: 'monday', text: '攻めてから面を打つ', rating: 'achieved' }),
  ],
  practiceNotes: [
    buildPracticeNote({ practiceId: 'wednesday', text: 'Lost a close men.\n\nStiff hips all evening.' }),
    buildPracticeNote({ practiceId: 'monday', text: 'Gave 100% in drill a_b [x] * "again"' }),
  ],
  jigeiko: [
    buildJigeiko({ practiceId: 'friday', personId: 'ito', advice: 'Level hips.', order: 0 }),
    buildJigeiko({
      id: 'advice',
      practiceId: 'friday',
      personId: 'mori',
      advice: 'Start from the hips.',
      order: 1,
    }),
    buildJigeiko({ practiceId: 'wednesday', personId: 'mori' }),
    buildJigeiko({ practiceId: 'wednesday', personId: 'mori' }),
    buildJigeiko({ practiceId: 'monday', personId: 'mori', advice: 'Breathe out.' }),
    buildJigeiko({ practiceId: 'monday', personId: 'yamada', notes: 'ｻﾞﾝｼﾝが切れた' }),
  ],
  matches: [buildMatch({ id: 'match', eventName: 'City Championship', award: 'Fighting spirit' })],
  bouts: [buildBout({ personId: 'yamada' })],
  gradings: [buildGrading({ id: 'grading', venue: 'Tokyo Budokan', reflection: '攻め合いがなかった。' })],
};

const createContext = (records = RECORDS) => createTestContext({ records });
const searchEntries = async (context, searchText) =>
  (await getLogPage(context, { searchText }, null)).entries;
const searchIds = async (context, searchText) =>
  (await searchEntries(context, searchText)).map(({ id }) => id);

/** Returns each line of the entry `id` as "speaker or field: text", with the matches in brackets. */
async function searchLines(context, searchText, id) {
  const { lines } = (await searchEntries(context, searchText)).find((entry) => entry.id === id).searchResult;
  return lines.map(
    ({ field, speakerSegments, segments }) =>
      `${speakerSegments ? formatSegments(speakerSegments) : field}: ${formatSegments(segments)}`,
  );
}

describe('the entries that a search finds', () => {
  it.each([
    ['面', ['monday']],
    ['攻め', ['monday', 'grading']],
    ['SEME', ['friday']],
    ['ざんしん', ['monday']],
    ['mori hips', ['friday', 'wednesday']],
    ['hips　mori', ['friday', 'wednesday']],
    ['meirinkan level', ['friday']],
    ['山田太郎', ['monday', 'match']],
    ['ヤマダ', ['monday', 'match']],
    ['itokenji', ['friday']],
    ['championship', ['match']],
    ['spirit', ['match']],
    ['budokan', ['grading']],
    ['budokan spirit', []],
    ['100%', ['monday']],
    ['a_b', ['monday']],
    ['[x]', ['monday']],
    ['*', ['monday']],
    ['"', ['monday']],
    ['“again”', ['monday']],
    ['h_ps', []],
    ['h%s', []],
  ])('finds for %j the entries %j', async (searchText, expectedIds) => {
    expect(await searchIds(await createContext(), searchText)).toEqual(expectedIds);
  });

  it('finds the end of each of more long notes than one batch of keys holds', async () => {
    const practices = Array.from({ length: 5 }, () => buildReviewedPractice());
    const text = `${'𠮷'.repeat(9999)}面`;
    const practiceNotes = practices.map(({ id }) => buildPracticeNote({ practiceId: id, text }));
    expect(await searchIds(await createContext({ practices, practiceNotes }), '面')).toHaveLength(5);
  });
});

describe('the lines of a result', () => {
  it.each([
    [
      'mori hips',
      'friday',
      ['[Mori]-sensei: Start from the [hips].', 'Ito Kenji: Level [hips].', 'theme: Seme with the [hips]'],
    ],
    ['mori hips', 'wednesday', ['partner: [Mori]-sensei', 'practiceNote: Stiff [hips] all evening.']],
    ['mori', 'monday', ['[Mori]-sensei: Breathe out.']],
    ['mori 面', 'monday', ['partner: [Mori]-sensei', 'theme: 攻めてから[面]を打つ']],
    [
      'seme hips',
      'friday',
      ['theme: [Seme] with the [hips]', 'Ito Kenji: Level [hips].', 'Mori-sensei: Start from the [hips].'],
    ],
    ['ざんしん', 'monday', ['山田　太郎: [ｻﾞﾝｼﾝ]が切れた']],
    ['やまだ spirit', 'match', ['opponent: 山田　太郎', 'award: Fighting [spirit]']],
    ['攻め tokyo', 'grading', ['reflection: [攻め]合いがなかった。', 'venue: [Tokyo] Budokan']],
  ])('shows for %j in the entry %s the lines %j', async (searchText, id, expectedLines) => {
    expect(await searchLines(await createContext(), searchText, id)).toEqual(expectedLines);
  });

  it('shows at most three lines', async () => {
    const context = await createContext();
    await updateRecord(context, 'jigeiko', 'advice', { notes: 'My hips dropped.' });
    expect(await searchLines(context, 'hips', 'friday')).toHaveLength(3);
  });

  it.each([
    ['meirin', '[Meirin]kan'],
    ['champion', 'City [Champion]ship'],
  ])('highlights %j in the title', async (searchText, expectedTitle) => {
    const [{ searchResult }] = await searchEntries(await createContext(), searchText);
    expect(formatSegments(searchResult.titleSegments)).toBe(expectedTitle);
  });

  it('shows the advice of a deleted person without a speaker', async () => {
    const context = await createContext();
    await deleteRecord(context, 'persons', 'mori');
    expect(await searchLines(context, 'breathe', 'monday')).toEqual(['advice: [Breathe] out.']);
  });
});

describe('with isAdviceOnly', () => {
  const searchAdvice = async (searchText) =>
    (await getLogPage(await createContext(), { searchText, isAdviceOnly: true }, null)).entries;

  it.each([
    ['mori hips', ['friday']],
    ['mori', ['friday', 'monday']],
    ['mori level', []],
    ['ざんしん', []],
    ['championship', []],
  ])('finds for %j the entries %j', async (searchText, expectedIds) => {
    expect((await searchAdvice(searchText)).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('shows only the advice that matches every word', async () => {
    const [{ searchResult }] = await searchAdvice('mori hips');
    expect(searchResult.lines.map(({ segments }) => formatSegments(segments))).toEqual([
      'Start from the [hips].',
    ]);
  });
});

describe('carried themes', () => {
  it('finds a plan by a theme that is carried into it', async () => {
    const context = await createContext({});
    const sourceId = await logPractice(context, '2027-01-04', { 'Left foot': 'not' });
    const planId = await planPractice(context, '2027-01-12');
    expect(await searchIds(context, 'foot')).toEqual([planId, sourceId]);
  });

  it('does not find a plan by a stored copy that carry-over hides', async () => {
    const context = await createContext({
      practices: [buildReviewedPractice({ id: 'source', date: '2027-01-04' }), buildPractice({ id: 'plan' })],
      themes: [
        buildTheme({ id: 'root', practiceId: 'source', text: 'Left foot', rating: 'achieved' }),
        buildTheme({ practiceId: 'plan', text: 'Left foot', carriedFromId: 'root' }),
      ],
    });
    expect(await searchIds(context, 'foot')).toEqual(['source']);
  });
});

describe('after an earlier search', () => {
  let context;
  beforeEach(async () => {
    context = await createContext();
    await searchIds(context, 'hips');
  });

  it('finds edited text by its new words only', async () => {
    await updateRecord(context, 'jigeiko', 'advice', { advice: 'Relax.' });
    expect([await searchIds(context, 'relax'), await searchIds(context, 'start')]).toEqual([['friday'], []]);
  });

  it.each([
    ['jigeiko', 'advice', 'start'],
    ['themes', 'theme', 'seme'],
    ['practices', 'friday', 'start'],
    ['persons', 'mori', 'mori'],
    ['dojos', 'dojo', 'meirinkan'],
  ])('does not find the text of a deleted row of %s', async (tableName, id, searchText) => {
    await deleteRecord(context, tableName, id);
    expect(await searchIds(context, searchText)).toEqual([]);
  });

  it('finds restored text', async () => {
    const json = await exportJson(context);
    await resetDatabase(context.database);
    await restoreJson(context, json);
    expect(await searchIds(context, 'start')).toEqual(['friday']);
  });

  it('exports no search key', async () => {
    expect(await exportJson(context)).not.toContain('start from the hips');
  });

  it('normalizes no stored text again', async () => {
    await planPractice(context, '2027-01-12');
    await searchIds(context, 'hips');
    const normalize = jest.spyOn(String.prototype, 'normalize');
    await searchIds(context, 'hip');
    const normalizedTexts = new Set(normalize.mock.contexts.map(String));
    normalize.mockRestore();
    expect([...normalizedTexts]).toEqual(['hip']);
  });
});

it('finds synced text by its new words only', async () => {
  const cloudFileStore = createFakeCloudFileStore();
  const sender = await createSyncedInstallation(cloudFileStore, { records: RECORDS });
  const receiver = await createSyncedInstallation(cloudFileStore);
  await searchIds(receiver, 'start');

  await updateRecord(sender, 'jigeiko', 'advice', { advice: 'Relax.' });
  await syncInOrder(sender, receiver);

  expect([await searchIds(receiver, 'relax'), await searchIds(receiver, 'start')]).toEqual([['friday'], []]);
});
