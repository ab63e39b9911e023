import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { planWeek, WEEK } from '@/test/plannedWeek';
import {
  listCarryCounts,
  listPracticeThemes,
  logPractice,
  planPractice,
  rateThemes,
  removeTheme,
  reviewPractice,
  rewordTheme,
} from '@/test/practiceActions';

import { deletePractice, updatePractice } from './practices';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const listCounts = (practiceId) => listCarryCounts(context, practiceId);

describe('a reworded copy', () => {
  it("stays the only wording when Monday's rating goes to so-so and back", async () => {
    const { monday, wednesday } = await planWeek(context);
    await rewordTheme(context, wednesday, 'A', 'A2');
    await rateThemes(context, monday, { A: 'soso' });
    await rateThemes(context, monday, { A: 'not' });
    expect(await listCounts(wednesday)).toEqual([['A2', 1]]);
  });

  it.each([
    ['not', [['A2', 2]]],
    ['achieved', []],
  ])('that is rated %s leaves Friday with %j', async (rating, expected) => {
    const { wednesday, friday } = await planWeek(context);
    await rewordTheme(context, wednesday, 'A', 'A2');
    await reviewPractice(context, wednesday, { A2: rating });
    expect(await listCounts(friday)).toEqual(expected);
  });

  it('keeps the wording of a save that moved the plan before Monday when the plan moves back', async () => {
    const { wednesday } = await planWeek(context);
    const [copy] = await listPracticeThemes(context, wednesday);
    await updatePractice(context, wednesday, {
      date: '2027-01-03',
      themeEdits: [{ id: copy.id, text: 'A2' }],
    });
    await updatePractice(context, wednesday, { date: WEEK.wednesday });
    expect(await listCounts(wednesday)).toEqual([['A2', 1]]);
  });

  it.each(['soso', 'not'])('is shown once when it takes the text that Monday rated %s', async (rating) => {
    const { wednesday } = await planWeek(context, { A: 'not', B: rating });
    await rewordTheme(context, wednesday, 'A', 'B');
    expect(await listCounts(wednesday)).toEqual([['B', 1]]);
  });

  it.each(['achieved', 'soso', 'not', 'none'])(
    'stays the only wording in Friday when Wednesday rates A %s',
    async (rating) => {
      const { wednesday, friday } = await planWeek(context);
      await rewordTheme(context, friday, 'A', 'A2');
      await reviewPractice(context, wednesday, { A: rating });
      expect(await listCounts(friday)).toEqual([['A2', expect.any(Number)]]);
    },
  );
});

describe('a removed copy', () => {
  it("stays removed when Monday's rating goes to so-so and back", async () => {
    const { monday, wednesday } = await planWeek(context);
    await removeTheme(context, wednesday, 'A');
    await rateThemes(context, monday, { A: 'soso' });
    await rateThemes(context, monday, { A: 'not' });
    expect(await listCounts(wednesday)).toEqual([]);
  });

  it('leaves Friday once Wednesday is reviewed', async () => {
    const { wednesday, friday } = await planWeek(context);
    await removeTheme(context, wednesday, 'A');
    await reviewPractice(context, wednesday);
    expect(await listCounts(friday)).toEqual([]);
  });

  it('is carried again when the user types its text', async () => {
    const { wednesday } = await planWeek(context);
    await removeTheme(context, wednesday, 'A');
    await updatePractice(context, wednesday, { newThemeText: 'A' });
    expect(await listCounts(wednesday)).toEqual([['A', 1]]);
  });
});

describe("a correction of Monday's text", () => {
  it('shows in the plans', async () => {
    const { monday, friday } = await planWeek(context);
    await rewordTheme(context, monday, 'A', 'A2');
    expect(await listCounts(friday)).toEqual([['A2', 1]]);
  });

  it('leaves the plans when its rating is corrected to achieved', async () => {
    const { monday, friday } = await planWeek(context);
    await rewordTheme(context, monday, 'A', 'A2');
    await rateThemes(context, monday, { A2: 'achieved' });
    expect(await listCounts(friday)).toEqual([]);
  });
});

describe('the order of the themes', () => {
  it.each([
    ['a copy is rated', ({ friday }) => rateThemes(context, friday, { B: 'soso' })],
    ['the review is finished', ({ friday }) => reviewPractice(context, friday)],
    ['the newer source is deleted', ({ tuesday }) => deletePractice(context, tuesday)],
    ['the older source is deleted', ({ monday }) => deletePractice(context, monday)],
  ])('is unchanged after %s', async (_title, storeCopies) => {
    const friday = await planPractice(context, WEEK.friday, ['E']);
    const tuesday = await logPractice(context, WEEK.tuesday, { A: 'not', B: 'not' });
    const monday = await logPractice(context, WEEK.monday, { C: 'not', D: 'not' });
    await storeCopies({ monday, tuesday, friday });
    expect((await listCounts(friday)).map(([text]) => text)).toEqual(['A', 'B', 'C', 'D', 'E']);
  });
});

describe('a hidden copy at Finish review', () => {
  let week;

  beforeEach(async () => {
    week = await planWeek(context);
    await rateThemes(context, week.wednesday, { A: 'not' });
    await rateThemes(context, week.wednesday, { A: 'none' });
    await rateThemes(context, week.monday, { A: 'achieved' });
    await reviewPractice(context, week.wednesday);
  });

  it('is left out of the reviewed practice', async () => {
    expect(await listCounts(week.wednesday)).toEqual([]);
  });

  it('does not count as removed by the user', async () => {
    await rateThemes(context, week.monday, { A: 'not' });
    expect(await listCounts(week.friday)).toEqual([['A', 1]]);
  });
});

it('stores a text that was typed twice once', async () => {
  await planPractice(context, WEEK.friday, ['Seme', 'SEME'], { newThemeText: 'seme' });
  expect(await listLiveRecords(context, 'themes')).toMatchObject([{ text: 'Seme' }]);
});
