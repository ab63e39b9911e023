import { deletePractice } from '@/services/practices/practices';
import { buildLongTermTheme } from '@/test/builders';
import { buildThemeHistory, parseRatings } from '@/test/buildThemeHistory';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import {
  listCarryCounts,
  listPracticeThemes,
  logPractice,
  planPractice,
  removeTheme,
  reviewPractice,
  rewordTheme,
} from '@/test/practiceActions';
import { exportJson, restoreJson } from '@/test/transfer';

import { listThemeSummaries } from './listThemeSummaries';
import { listThemeTexts, renameTheme } from './renameTheme';

const [MONDAY, WEDNESDAY, FRIDAY] = ['2027-01-04', '2027-01-06', '2027-01-08'];

function createContext(symbolsByText, longTermThemes = []) {
  return createTestContext({ records: { ...buildThemeHistory(symbolsByText), longTermThemes } });
}

const listTexts = async (context, tableName) =>
  (await listLiveRecords(context, tableName)).map(({ text }) => text);

describe('renameTheme', () => {
  it('rewrites every spelling, rated or not, and no other theme', async () => {
    const context = await createContext({ Seme: '○', 'Seme first': '○' });
    await planPractice(context, FRIDAY, ['ｓｅｍｅ']);
    await renameTheme(context, 'Seme', '攻め');
    expect(await listTexts(context, 'themes')).toEqual(['攻め', 'Seme first', '攻め']);
  });

  it('rewrites active and archived long-term themes', async () => {
    const longTermThemes = [
      buildLongTermTheme({ text: 'a' }),
      buildLongTermTheme({ text: 'A', status: 'archived' }),
    ];
    const context = await createContext({ A: '○' }, longTermThemes);
    await renameTheme(context, 'A', 'B');
    expect(await listTexts(context, 'longTermThemes')).toEqual(['B', 'B']);
  });

  it('keeps a long-term theme that continues past the 200 code points of oldText', async () => {
    const oldText = '面'.repeat(200);
    const context = await createContext({ [oldText]: '○' }, [buildLongTermTheme({ text: `${oldText}小手` })]);
    await renameTheme(context, oldText, 'B');
    expect(await listTexts(context, 'longTermThemes')).toEqual([`${oldText}小手`]);
  });

  it('changes the case of a text', async () => {
    const context = await createContext({ seme: '○' });
    await renameTheme(context, 'seme', 'Seme');
    expect(await listTexts(context, 'themes')).toEqual(['Seme']);
  });

  it('leaves a removed theme deleted', async () => {
    const context = await createContext({ A: '○△' });
    await removeTheme(context, 'day0', 'A');
    await renameTheme(context, 'A', 'B');
    expect(await listThemeSummaries(context)).toMatchObject([{ text: 'B', lastRatings: ['soso'] }]);
  });

  it('wins over the older rows of another phone', async () => {
    const context = await createContext({ B: '○' });
    const olderJson = await exportJson(context);
    await renameTheme(context, 'B', 'A');
    const otherContext = await createTestContext();
    await restoreJson(otherContext, olderJson);
    await restoreJson(otherContext, await exportJson(context));
    expect(await listTexts(otherContext, 'themes')).toEqual(['A']);
  });

  it('rejects a newText of 201 code points', async () => {
    await expect(renameTheme(await createContext({ A: '○' }), 'A', '𠮷'.repeat(201))).rejects.toThrow('200');
  });

  it('changes no theme when the write of a long-term theme fails', async () => {
    const context = await createContext({ A: '○' }, [buildLongTermTheme({ text: 'A' })]);
    await context.sqlDriver.executeStatement(
      `create trigger main.failUpdate before update on longTermThemes begin select raise(abort, 'Injected'); end`,
      [],
    );
    await expect(renameTheme(context, 'A', 'B')).rejects.toMatchObject({ message: 'Injected' });
    expect(await listTexts(context, 'themes')).toEqual(['A']);
  });
});

describe('renameTheme with carry-over', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
  });

  it('carries the new text with the same count', async () => {
    await logPractice(context, MONDAY, { A: 'not' });
    await logPractice(context, WEDNESDAY, { A: 'not' });
    const fridayId = await planPractice(context, FRIDAY);
    await renameTheme(context, 'A', 'B');
    expect(await listCarryCounts(context, fridayId)).toEqual([['B', 2]]);
  });

  it('keeps the wording of a reworded copy', async () => {
    await logPractice(context, MONDAY, { A: 'not' });
    const fridayId = await planPractice(context, FRIDAY);
    await rewordTheme(context, fridayId, 'A', 'C');
    await renameTheme(context, 'A', 'B');
    expect(await listCarryCounts(context, fridayId)).toEqual([['C', 1]]);
  });

  it('keeps a removed copy removed', async () => {
    await logPractice(context, MONDAY, { A: 'not' });
    const fridayId = await planPractice(context, FRIDAY);
    await removeTheme(context, fridayId, 'A');
    await renameTheme(context, 'A', 'B');
    expect(await listCarryCounts(context, fridayId)).toEqual([]);
  });

  it('still closes a stored copy whose source is deleted', async () => {
    const mondayId = await logPractice(context, MONDAY, { A: 'not' });
    const wednesdayId = await planPractice(context, WEDNESDAY);
    const fridayId = await planPractice(context, FRIDAY);
    await deletePractice(context, mondayId);
    await renameTheme(context, 'A', 'B');
    await reviewPractice(context, wednesdayId, { B: 'achieved' });
    expect(await listCarryCounts(context, fridayId)).toEqual([]);
  });

  it('carries two merged open themes as one', async () => {
    await logPractice(context, MONDAY, { A: 'not', B: 'not' });
    await renameTheme(context, 'A', 'B');
    expect(await listCarryCounts(context, await planPractice(context, FRIDAY))).toEqual([['B', 1]]);
  });

  it('closes both merged themes when the one copy is achieved', async () => {
    await logPractice(context, MONDAY, { A: 'not', B: 'not' });
    await renameTheme(context, 'A', 'B');
    await logPractice(context, WEDNESDAY, { B: 'achieved' });
    expect(await listCarryCounts(context, await planPractice(context, FRIDAY))).toEqual([]);
  });

  it.each(['A', 'B'])('keeps the merged theme in a plan that had only %s removed', async (removedText) => {
    await logPractice(context, MONDAY, { A: 'not', B: 'not' });
    const fridayId = await planPractice(context, FRIDAY);
    await removeTheme(context, fridayId, removedText);
    await renameTheme(context, 'A', 'B');
    expect(await listCarryCounts(context, fridayId)).toEqual([['B', 1]]);
  });

  it('keeps carrying a deferred theme that merges with an unrated one', async () => {
    await logPractice(context, MONDAY, { A: 'not' });
    await reviewPractice(context, await planPractice(context, WEDNESDAY, ['B']), {}, { isDeferred: true });
    await renameTheme(context, 'A', 'B');
    expect(await listCarryCounts(context, await planPractice(context, FRIDAY))).toEqual([['B', 1]]);
  });
});

describe('renameTheme onto an existing theme', () => {
  it('merges the two histories by date', async () => {
    const context = await createContext({ A: '×-△', B: '-○-' });
    await renameTheme(context, 'A', 'B');
    expect(await listThemeSummaries(context)).toMatchObject([
      { text: 'B', lastRatings: parseRatings('×○△') },
    ]);
  });

  it.each([
    ['keeps both ratings of a practice that rated both', { A: '×', B: '○' }, '×○'],
    ['keeps the rated row of a practice that rated one', { A: '△', B: '-' }, '△'],
    ['keeps one row of a practice that rated neither', { A: '-', B: '-' }, '-'],
  ])('%s', async (_title, symbolsByText, expectedSymbols) => {
    const context = await createContext(symbolsByText);
    await renameTheme(context, 'A', 'B');
    const themes = await listPracticeThemes(context, 'day0');
    expect(themes.map(({ rating }) => rating)).toEqual(parseRatings(expectedSymbols));
  });

  it('shows one row in a plan that held both texts', async () => {
    const context = await createTestContext();
    const planId = await planPractice(context, FRIDAY, ['A', 'B']);
    await renameTheme(context, 'A', 'B');
    expect(await listCarryCounts(context, planId)).toEqual([['B', 0]]);
  });
});

describe('listThemeTexts', () => {
  it('includes unrated and long-term themes', async () => {
    const context = await createContext({ A: '-' }, [buildLongTermTheme({ text: 'B' })]);
    expect(await listThemeTexts(context)).toEqual([
      { text: 'A', themeKey: 'a' },
      { text: 'B', themeKey: 'b' },
    ]);
  });

  it('omits the themes of a deleted practice', async () => {
    const context = await createContext({ A: '○' });
    await deletePractice(context, 'day0');
    expect(await listThemeTexts(context)).toEqual([]);
  });
});
