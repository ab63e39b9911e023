import { buildPractice, buildReviewedPractice, buildTheme } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { planWeek, WEEK } from '@/test/plannedWeek';
import {
  listCarryCounts,
  logPractice,
  planPractice,
  rateThemes,
  reviewPractice,
} from '@/test/practiceActions';

import { deletePractice, updatePractice } from './practices';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const listCounts = (practiceId) => listCarryCounts(context, practiceId);
const listNewPlanCounts = async (date = WEEK.sunday) => listCounts(await planPractice(context, date));

describe('a new plan', () => {
  it('has only the themes rated not', async () => {
    await logPractice(context, WEEK.monday, { A: 'not', B: 'achieved', C: 'soso', D: 'none' });
    expect(await listNewPlanCounts()).toEqual([['A', 1]]);
  });

  it('stores no copy', async () => {
    await planWeek(context);
    expect(await listLiveRecords(context, 'themes')).toHaveLength(1);
  });

  it('has nothing from a rated practice whose review is unfinished', async () => {
    await rateThemes(context, await planPractice(context, WEEK.monday, ['A']), { A: 'not' });
    expect(await listNewPlanCounts()).toEqual([]);
  });

  it('has A 400 days later', async () => {
    await planWeek(context);
    expect(await listNewPlanCounts('2028-02-08')).toEqual([['A', 1]]);
  });

  it.each([
    ['2026-12-05', [['B', 1]]],
    ['2026-12-04', []],
  ])('has from a practice on %s, with Monday the latest source, %j', async (date, expected) => {
    await logPractice(context, WEEK.monday, {});
    await logPractice(context, date, { B: 'not' });
    expect(await listNewPlanCounts()).toEqual(expected);
  });

  it('follows reviewedAt, not startTime, among the practices of one date', async () => {
    await logPractice(context, WEEK.monday, { A: 'achieved' }, { startTime: '19:00' });
    await logPractice(context, WEEK.monday, { A: 'not' }, { startTime: '10:00' });
    expect(await listNewPlanCounts()).toEqual([['A', 1]]);
  });

  it('ignores that an earlier review of the same date was finished again', async () => {
    const firstId = await logPractice(context, WEEK.monday, { A: 'achieved' });
    await logPractice(context, WEEK.monday, { A: 'not' });
    context.clock.advanceTime(60_000);
    await reviewPractice(context, firstId);
    expect(await listNewPlanCounts()).toEqual([['A', 1]]);
  });
});

describe('a plan that exists before the review', () => {
  it('shows the copy before its own themes', async () => {
    const planId = await planPractice(context, WEEK.friday, ['B']);
    await logPractice(context, WEEK.monday, { A: 'not' });
    expect(await listCounts(planId)).toEqual([
      ['A', 1],
      ['B', 0],
    ]);
  });

  it.each(['Seme first', 'ＳＥＭＥ  first'])('shows its typed text %j as the copy', async (text) => {
    const planId = await planPractice(context, WEEK.friday, [text]);
    await logPractice(context, WEEK.monday, { 'Seme first': 'not' });
    expect(await listCounts(planId)).toEqual([[text, 1]]);
  });

  it('keeps a typed theme whose text is achieved', async () => {
    const planId = await planPractice(context, WEEK.friday, ['A']);
    await logPractice(context, WEEK.monday, { A: 'achieved' });
    expect(await listCounts(planId)).toEqual([['A', 0]]);
  });

  it('has one A with a count of 3 when A was typed into four plans and rated not in three', async () => {
    const ids = [];
    for (const date of [WEEK.monday, WEEK.tuesday, WEEK.wednesday, WEEK.friday])
      ids.push(await planPractice(context, date, ['A']));
    for (const id of ids.slice(0, 3)) await reviewPractice(context, id, { A: 'not' });
    expect(await listCounts(ids[3])).toEqual([['A', 3]]);
  });
});

describe('Friday is reviewed before Monday', () => {
  it("carries Monday's A when Friday did not have it", async () => {
    await logPractice(context, WEEK.friday, {});
    await logPractice(context, WEEK.monday, { A: 'not' });
    expect(await listNewPlanCounts()).toEqual([['A', 1]]);
  });

  it("does not carry Monday's A when Friday achieved it", async () => {
    await logPractice(context, WEEK.friday, { A: 'achieved' });
    await logPractice(context, WEEK.monday, { A: 'not' });
    expect(await listNewPlanCounts()).toEqual([]);
  });
});

describe('Monday rated A not, and Wednesday and Friday are planned', () => {
  let monday, wednesday, friday;

  beforeEach(async () => {
    ({ monday, wednesday, friday } = await planWeek(context));
  });

  it.each(['achieved', 'soso', 'none'])('drops A from Friday when Wednesday rates it %s', async (rating) => {
    await reviewPractice(context, wednesday, { A: rating });
    expect(await listCounts(friday)).toEqual([]);
  });

  it('keeps A in Friday when Wednesday defers it', async () => {
    await reviewPractice(context, wednesday, {}, { isDeferred: true });
    expect(await listCounts(friday)).toEqual([['A', 1]]);
  });

  it('counts 2 in Friday when Wednesday rates A not', async () => {
    await reviewPractice(context, wednesday, { A: 'not' });
    expect(await listCounts(friday)).toEqual([['A', 2]]);
  });

  it("keeps Friday's rated copy when Wednesday achieves A", async () => {
    await rateThemes(context, friday, { A: 'soso' });
    await reviewPractice(context, wednesday, { A: 'achieved' });
    expect(await listCounts(friday)).toEqual([['A', 1]]);
  });

  it('starts a practice from last spring without A', async () => {
    expect(await listNewPlanCounts('2026-04-10')).toEqual([]);
  });

  it('adds nothing from a practice of last spring to the plans', async () => {
    await logPractice(context, '2026-04-10', { B: 'not' });
    expect(await listCounts(friday)).toEqual([['A', 1]]);
  });

  it('carries from a reviewed practice whose date is corrected to the latest', async () => {
    const id = await logPractice(context, '2026-01-05', { B: 'not' });
    await updatePractice(context, id, { date: WEEK.tuesday });
    expect(await listCounts(friday)).toEqual([
      ['B', 1],
      ['A', 1],
    ]);
  });

  it('leaves an achieved A out of a skipped Tuesday that moves to Saturday', async () => {
    const tuesday = await planPractice(context, WEEK.tuesday);
    await reviewPractice(context, wednesday, { A: 'achieved' });
    await reviewPractice(context, friday);
    await updatePractice(context, tuesday, { date: WEEK.saturday });
    expect(await listCounts(tuesday)).toEqual([]);
  });

  it('returns A to Friday when the Wednesday that achieved it is deleted', async () => {
    await reviewPractice(context, wednesday, { A: 'achieved' });
    await deletePractice(context, wednesday);
    expect(await listCounts(friday)).toEqual([['A', 1]]);
  });

  it('returns A to Friday when the Wednesday that achieved it moves before Monday', async () => {
    await reviewPractice(context, wednesday, { A: 'achieved' });
    await updatePractice(context, wednesday, { date: '2027-01-03' });
    expect(await listCounts(friday)).toEqual([['A', 1]]);
  });

  describe('Monday is deleted', () => {
    beforeEach(() => deletePractice(context, monday));

    it('keeps A in both plans', async () => {
      expect([await listCounts(wednesday), await listCounts(friday)]).toEqual([[['A', 1]], [['A', 1]]]);
    });

    it('keeps A although a practice before Monday achieved it', async () => {
      await logPractice(context, '2027-01-02', { A: 'achieved' });
      expect(await listCounts(friday)).toEqual([['A', 1]]);
    });

    it('leaves A out of a new plan', async () => {
      expect(await listNewPlanCounts()).toEqual([]);
    });

    it('drops A from Friday when Wednesday achieves it', async () => {
      await reviewPractice(context, wednesday, { A: 'achieved' });
      expect(await listCounts(friday)).toEqual([]);
    });
  });
});

describe('a plan with copies that version 1 stored', () => {
  const buildCopy = (overrides) =>
    buildTheme({ practiceId: 'plan', text: 'A', carriedFromId: 'root', ...overrides });

  it.each([
    ['one live copy', [buildCopy()]],
    ['a deleted and a live copy', [buildCopy({ deletedAt: 1 }), buildCopy()]],
    ['two live copies', [buildCopy(), buildCopy()]],
  ])('shows A once for %s', async (_title, copies) => {
    const practices = [
      buildReviewedPractice({ id: 'practice', date: WEEK.monday }),
      buildPractice({ id: 'plan' }),
    ];
    const themes = [buildTheme({ id: 'root', text: 'A', rating: 'not' }), ...copies];
    context = await createTestContext({ records: { practices, themes } });
    expect(await listCounts('plan')).toEqual([['A', 1]]);
  });
});
