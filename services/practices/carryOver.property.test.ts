// The oracle is a journal of what the user did on each phone. It reads no stored row and knows nothing of
// chains, copies or text keys: a theme is identified by the number that its text starts with.
import * as fc from 'fast-check';

import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { WEEK } from '@/test/plannedWeek';
import {
  listPracticeThemes,
  planPractice,
  rateThemes,
  removeTheme,
  reviewPractice,
  rewordTheme,
} from '@/test/practiceActions';
import { createSyncedInstallation, exportJson, restoreJson, syncInOrder } from '@/test/transfer';

import { deletePractice, updatePractice } from './practices';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 30);
const SEED = Number(process.env.PROPERTY_SEED ?? 20270109);
const PAST_DATES = ['2026-12-14', WEEK.monday, WEEK.tuesday, WEEK.wednesday, WEEK.friday, WEEK.saturday];

const getThemeNumber = ({ text }) => Number.parseInt(text, 10);

/** Entries are replaced whole, and the latest write wins, as records are. */
function writeEntry(phone, key, fields) {
  phone.journal.set(key, { ...phone.journal.get(key), ...fields, time: phone.getCurrentTime() });
}

function writeThemeEntry(phone, practiceId, theme, fields) {
  const themeNumber = getThemeNumber(theme);
  writeEntry(phone, `${practiceId}/${themeNumber}`, { practiceId, themeNumber, ...fields });
}

function mergeJournal(phone, journal) {
  for (const [key, entry] of journal) {
    if (entry.time > (phone.journal.get(key)?.time ?? -1)) phone.journal.set(key, entry);
  }
}

const listPractices = ({ journal }) => [...journal.values()].filter(({ id, isDeleted }) => id && !isDeleted);

const THEME_ACTIONS = {
  async rate(phone, practiceId, theme, { rating }) {
    await rateThemes(phone, practiceId, { [theme.text]: rating });
    if (rating !== theme.rating) writeThemeEntry(phone, practiceId, theme, { rating });
  },
  async reword(phone, practiceId, theme) {
    await rewordTheme(phone, practiceId, theme.text, `${theme.text}+`);
    writeThemeEntry(phone, practiceId, theme, {});
  },
  async remove(phone, practiceId, theme) {
    await removeTheme(phone, practiceId, theme.text);
    writeThemeEntry(phone, practiceId, theme, { isDeleted: true });
  },
};

const PRACTICE_ACTIONS = {
  async finish(phone, { id, reviewTime = phone.getCurrentTime() }, action, { droppedKeys }) {
    for (const theme of await listPracticeThemes(phone, id)) {
      if (theme.rating !== 'none') continue;
      await THEME_ACTIONS.rate(phone, id, theme, action);
      if (action.rating === 'none') droppedKeys.add(`${id}/${getThemeNumber(theme)}`);
    }
    await reviewPractice(phone, id);
    if (!phone.journal.get(id).reviewTime) writeEntry(phone, id, { reviewTime });
  },
  async move(phone, { id }, { date }) {
    await updatePractice(phone, id, { date });
    writeEntry(phone, id, { date });
  },
  async delete(phone, { id }) {
    await deletePractice(phone, id);
    writeEntry(phone, id, { isDeleted: true });
  },
};

const LOG_ACTIONS = {
  async plan(phone, { date }, history) {
    history.themeCount += 1;
    const text = String(history.themeCount);
    const id = await planPractice(phone, date, [text]);
    writeEntry(phone, id, { id, date });
    writeThemeEntry(phone, id, { text }, { rating: 'none', isTyped: true });
  },
  async export(phone, _action, history) {
    history.backup = { json: await exportJson(phone), journal: new Map(phone.journal) };
  },
  async restore(phone, _action, { backup }) {
    if (!backup) return;
    await restoreJson(phone, backup.json);
    for (const [key, entry] of backup.journal) {
      const isRevived = phone.journal.get(key)?.isDeleted && !entry.isDeleted;
      if (isRevived) phone.journal.set(key, { ...entry, time: phone.getCurrentTime() });
    }
    mergeJournal(phone, backup.journal);
  },
  async sync(_phone, _action, { phones: [phone, otherPhone] }) {
    await syncInOrder(phone, otherPhone, phone);
    mergeJournal(phone, otherPhone.journal);
    mergeJournal(otherPhone, phone.journal);
  },
};

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    'plan',
    'plan',
    'finish',
    'finish',
    'finish',
    ...Object.keys({ ...THEME_ACTIONS, ...PRACTICE_ACTIONS, ...LOG_ACTIONS }),
  ),
  phoneIndex: fc.constantFrom(0, 0, 1),
  practiceIndex: fc.nat(99),
  themeIndex: fc.nat(99),
  date: fc.constantFrom(...PAST_DATES),
  rating: fc.constantFrom('not', 'not', 'not', 'achieved', 'soso', 'none'),
});

async function applyAction(history, action) {
  for (const { clock } of history.phones) clock.advanceTime(1000);
  const phone = history.phones[action.phoneIndex];
  if (action.type in LOG_ACTIONS) return LOG_ACTIONS[action.type](phone, action, history);
  const practices = listPractices(phone);
  const practice = practices[action.practiceIndex % practices.length];
  if (!practice) return;
  if (action.type in PRACTICE_ACTIONS) return PRACTICE_ACTIONS[action.type](phone, practice, action, history);
  const themes = await listPracticeThemes(phone, practice.id);
  const theme = themes[action.themeIndex % themes.length];
  if (theme) await THEME_ACTIONS[action.type](phone, practice.id, theme, action);
}

/** Returns the theme's latest rating in a reviewed practice, or null when it was removed or dropped since. */
function findLatestRating(phone, themeNumber, { droppedKeys }) {
  const reviewedPractices = listPractices(phone)
    .filter(({ reviewTime }) => reviewTime)
    .sort((left, right) => right.date.localeCompare(left.date) || right.reviewTime - left.reviewTime);
  for (const { id } of reviewedPractices) {
    const key = `${id}/${themeNumber}`;
    const entry = phone.journal.get(key);
    // Only a carried theme can be dropped. A typed one that is unrated or removed says nothing.
    if (entry?.isTyped && (entry.isDeleted || entry.rating === 'none')) continue;
    if (entry) return entry.isDeleted ? null : entry.rating;
    if (droppedKeys.has(key)) return null;
  }
  return null;
}

async function assertNextPlan(history) {
  const [phone] = history.phones;
  const themes = await listPracticeThemes(phone, await planPractice(phone, WEEK.sunday));
  for (let themeNumber = 1; themeNumber <= history.themeCount; themeNumber += 1) {
    const rating = findLatestRating(phone, themeNumber, history);
    const count = themes.filter((theme) => getThemeNumber(theme) === themeNumber).length;
    expect({ themeNumber, rating, count }).toEqual({ themeNumber, rating, count: rating === 'not' ? 1 : 0 });
  }
}

it('gives the next plan exactly the themes whose latest rating is not, once each', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 20, maxLength: 40 }),
    async (actions) => {
      const cloud = createFakeCloudFileStore();
      const phones = [await createSyncedInstallation(cloud), await createSyncedInstallation(cloud)];
      for (const phone of phones) phone.journal = new Map();
      const history = { phones, themeCount: 0, droppedKeys: new Set(), backup: null };
      for (const action of actions) await applyAction(history, action);
      await applyAction(history, { type: 'sync', phoneIndex: 0 });
      await assertNextPlan(history);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
