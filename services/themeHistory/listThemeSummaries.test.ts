import Libsql from 'libsql';

import { openDatabase } from '@/database/openDatabase';
import { resetDatabase } from '@/database/resetDatabase';
import { readSyncState } from '@/database/syncState';
import { sumBy } from '@/lib/collections';
import { deletePractice, updatePractice } from '@/services/practices/practices';
import { buildThemeHistory, parseRatings } from '@/test/buildThemeHistory';
import { createTestContext } from '@/test/createTestContext';
import { openNodeSqlDriver } from '@/test/nodeSqlDriver';
import {
  logPractice,
  planPractice,
  rateThemes,
  removeTheme,
  reviewPractice,
  rewordTheme,
} from '@/test/practiceActions';
import { readFixture } from '@/test/readFixture';
import { createTemporaryDatabasePath } from '@/test/temporaryDatabasePath';
import { exportJson, restoreJson } from '@/test/transfer';

import { listThemeSummaries } from './listThemeSummaries';

const createContext = (symbolsByText) => createTestContext({ records: buildThemeHistory(symbolsByText) });

async function getRatingsByText(context) {
  const summaries = await listThemeSummaries(context);
  return Object.fromEntries(summaries.map(({ text, lastRatings }) => [text, lastRatings]));
}

it('summarizes the ratings of a theme', async () => {
  expect(await listThemeSummaries(await createContext({ A: '×○×○-△△△△×○△' }))).toEqual([
    {
      themeKey: 'a',
      text: 'A',
      latestRating: 'soso',
      latestDate: '2026-11-12',
      ratingCount: 11,
      achievedCount: 3,
      lastRatings: parseRatings('△△×○△'),
      recentUnmetCount: 2,
    },
  ]);
});

it('orders by latest date, and then as in that practice', async () => {
  const summaries = await listThemeSummaries(await createContext({ A: '○', C: '○○', B: '○○' }));
  expect(summaries.map(({ text }) => text)).toEqual(['C', 'B', 'A']);
});

it('groups the spellings of one themeKey under the latest', async () => {
  const context = await createContext({ 'ＳＥＭＥ　first': '×', 'Seme first': '-○' });
  expect(await getRatingsByText(context)).toEqual({ 'Seme first': parseRatings('×○') });
});

it('counts more ratings than one batch of keys', async () => {
  const context = await createContext({ A: '○'.repeat(501) });
  expect(await listThemeSummaries(context)).toMatchObject([{ ratingCount: 501 }]);
});

it('gives sync no change to push', async () => {
  const context = await createContext({ A: '○' });
  const syncState = await readSyncState(context.database);
  await listThemeSummaries(context);
  expect(await readSyncState(context.database)).toEqual(syncState);
});

it('counts the ratings of a version 1 database', async () => {
  const filePath = createTemporaryDatabasePath();
  const connection = new Libsql(filePath);
  connection.exec(readFixture('version1/database.sql').toString());
  connection.close();
  const restoredContext = await createTestContext();
  await restoreJson(restoredContext, readFixture('version1/export.json').toString());
  const summaries = await listThemeSummaries({ database: await openDatabase(openNodeSqlDriver(filePath)) });
  expect(sumBy(summaries, ({ ratingCount }) => ratingCount)).toBeGreaterThan(0);
  expect(summaries).toEqual(await listThemeSummaries(restoredContext));
});

describe('after an earlier read', () => {
  let context;

  beforeEach(async () => {
    context = await createContext({ A: '△○' });
    await listThemeSummaries(context);
  });

  it.each([
    ['a new review', () => logPractice(context, '2027-01-09', { A: 'not' }), '△○×'],
    ['a changed rating', () => rateThemes(context, 'day0', { A: 'not' }), '×○'],
    ['a cleared rating', () => rateThemes(context, 'day0', { A: 'none' }), '○'],
    ['a removed theme', () => removeTheme(context, 'day0', 'A'), '○'],
    ['a deleted practice', () => deletePractice(context, 'day1'), '△'],
    ['a changed date', () => updatePractice(context, 'day0', { date: '2026-12-01' }), '○△'],
  ])('reflects %s', async (_description, changeLog, expectedSymbols) => {
    await changeLog();
    expect(await getRatingsByText(context)).toEqual({ A: parseRatings(expectedSymbols) });
  });

  it('moves a reworded rating to its new text', async () => {
    await rewordTheme(context, 'day0', 'A', 'B');
    expect(await getRatingsByText(context)).toEqual({ A: ['achieved'], B: ['soso'] });
  });

  it('counts a rating only once its review is finished', async () => {
    const planId = await planPractice(context, '2027-01-09', ['B']);
    await rateThemes(context, planId, { B: 'not' });
    expect(await getRatingsByText(context)).not.toHaveProperty('B');
    await reviewPractice(context, planId);
    expect(await getRatingsByText(context)).toHaveProperty('B', ['not']);
  });

  it('reflects the records that a merge inserts, replaces and deletes', async () => {
    const otherContext = await createTestContext();
    await restoreJson(otherContext, await exportJson(context));
    await deletePractice(otherContext, 'day0');
    await rewordTheme(otherContext, 'day1', 'A', 'B');
    await logPractice(otherContext, '2027-01-09', { C: 'not' });
    await restoreJson(context, await exportJson(otherContext));
    expect(await getRatingsByText(context)).toEqual({ B: ['achieved'], C: ['not'] });
  });

  it('starts again after resetDatabase', async () => {
    await resetDatabase(context.database);
    await logPractice(context, '2027-01-09', { A: 'not' });
    expect(await getRatingsByText(context)).toEqual({ A: ['not'] });
  });
});
