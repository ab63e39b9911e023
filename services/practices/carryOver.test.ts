import { createTestContext } from '@/test/createTestContext';
import {
  editThemes,
  listCarryCounts,
  planPractice,
  rateThemes,
  reviewPractice,
} from '@/test/practiceActions';

import { deletePractice, updatePractice } from './practices';
import { listThemes } from './themes';

const SUNDAY = '2027-01-03';
const TUESDAY = '2027-01-05';
const THURSDAY = '2027-01-07';
const TODAY = '2027-01-09';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function logPractice(date, ratingsByText, overrides = {}) {
  const id = await planPractice(context, date, Object.keys(ratingsByText), overrides);
  await reviewPractice(context, id, ratingsByText);
  return id;
}

async function listThemesOfNewPlan() {
  return listCarryCounts(context, await planPractice(context, '2027-01-12'));
}

describe('a new practice', () => {
  it('copies only the themes rated not', async () => {
    await logPractice(TUESDAY, { A: 'not', B: 'achieved', C: 'soso', D: 'none' });
    expect(await listThemesOfNewPlan()).toEqual([['A', 1]]);
  });

  it('copies nothing from a rated practice whose review is unfinished', async () => {
    await rateThemes(context, await planPractice(context, TUESDAY, ['A']), { A: 'not' });
    expect(await listThemesOfNewPlan()).toEqual([]);
  });

  it('follows reviewedAt, not startTime, among the practices of one date', async () => {
    await logPractice(TODAY, {}, { startTime: '10:00' });
    await logPractice(TODAY, { A: 'not' });
    expect(await listThemesOfNewPlan()).toEqual([['A', 1]]);
  });

  it('ignores a later edit of an earlier review on the same date', async () => {
    const firstId = await logPractice(TODAY, {});
    await logPractice(TODAY, { A: 'not' });
    context.clock.advanceTime(60_000);
    await updatePractice(context, firstId, { durationMin: 60 });
    await reviewPractice(context, firstId);
    expect(await listThemesOfNewPlan()).toEqual([['A', 1]]);
  });

  it('ignores a practice from last spring that was entered today', async () => {
    await logPractice(TUESDAY, { A: 'not' });
    await logPractice('2026-04-10', { B: 'not' });
    expect(await listThemesOfNewPlan()).toEqual([['A', 1]]);
  });

  it('ignores a deleted practice', async () => {
    await deletePractice(context, await logPractice(TUESDAY, { A: 'not' }));
    expect(await listThemesOfNewPlan()).toEqual([]);
  });
});

describe('the carry count', () => {
  it('is 3, since the first date, after three not ratings in a row', async () => {
    await logPractice(SUNDAY, { A: 'not' });
    await reviewPractice(context, await planPractice(context, TUESDAY), { A: 'not' });
    await reviewPractice(context, await planPractice(context, THURSDAY), { A: 'not' });
    const planId = await planPractice(context, TODAY);
    expect(await listThemes(context, planId)).toMatchObject([{ carryCount: 3, carriedSinceDate: SUNDAY }]);
  });

  it('stays when the source practice is deleted', async () => {
    const sourceId = await logPractice(TUESDAY, { A: 'not' });
    const planId = await planPractice(context, THURSDAY);
    await deletePractice(context, sourceId);
    expect(await listCarryCounts(context, planId)).toEqual([['A', 1]]);
  });

  it('stays when the source theme is deleted', async () => {
    const sourceId = await logPractice(TUESDAY, { A: 'not' });
    const planId = await planPractice(context, THURSDAY);
    await editThemes(context, sourceId, () => []);
    expect(await listCarryCounts(context, planId)).toEqual([['A', 1]]);
  });
});

describe('a plan that exists before the review', () => {
  it('gets one carried copy', async () => {
    const planId = await planPractice(context, THURSDAY, ['B']);
    await logPractice(TUESDAY, { A: 'not' });
    expect(await listCarryCounts(context, planId)).toEqual([
      ['B', 0],
      ['A', 1],
    ]);
  });

  it.each(['Seme first', 'ＳＥＭＥ  first'])('gets no copy when it has the text %j', async (text) => {
    const planId = await planPractice(context, THURSDAY, [text]);
    await logPractice(TUESDAY, { 'Seme first': 'not' });
    expect(await listCarryCounts(context, planId)).toEqual([[text, 0]]);
  });

  it('keeps a typed theme whose text is achieved', async () => {
    const planId = await planPractice(context, THURSDAY, ['A']);
    await logPractice(TUESDAY, { A: 'achieved' });
    expect(await listCarryCounts(context, planId)).toEqual([['A', 0]]);
  });

  it('is unchanged when it is dated before the reviewed practice', async () => {
    const planId = await planPractice(context, SUNDAY);
    await logPractice(TUESDAY, { A: 'not' });
    expect(await listCarryCounts(context, planId)).toEqual([]);
  });

  it('gets the copies when it moves past the reviewed practice', async () => {
    const planId = await planPractice(context, SUNDAY);
    await logPractice(TUESDAY, { A: 'not' });
    await updatePractice(context, planId, { date: THURSDAY });
    expect(await listCarryCounts(context, planId)).toEqual([['A', 1]]);
  });
});

describe('Tuesday and Thursday both carry A', () => {
  let sundayId, tuesdayId, thursdayId;

  beforeEach(async () => {
    sundayId = await logPractice(SUNDAY, { A: 'not' });
    tuesdayId = await planPractice(context, TUESDAY, ['B']);
    thursdayId = await planPractice(context, THURSDAY);
  });

  it.each(['achieved', 'soso', 'none'])(
    "removes Thursday's copy when Tuesday rates it %s",
    async (rating) => {
      await reviewPractice(context, tuesdayId, { A: rating });
      expect(await listCarryCounts(context, thursdayId)).toEqual([]);
    },
  );

  it("relinks Thursday's copy when Tuesday rates it not", async () => {
    await reviewPractice(context, tuesdayId, { A: 'not' });
    expect(await listCarryCounts(context, thursdayId)).toEqual([['A', 2]]);
  });

  it('keeps a reworded copy', async () => {
    await editThemes(context, thursdayId, ([theme]) => [{ ...theme, text: 'A, faster' }]);
    await reviewPractice(context, tuesdayId, { A: 'achieved' });
    expect(await listCarryCounts(context, thursdayId)).toEqual([['A, faster', 1]]);
  });

  it('keeps a rated copy', async () => {
    await rateThemes(context, thursdayId, { A: 'soso' });
    await reviewPractice(context, tuesdayId, { A: 'achieved' });
    expect(await listCarryCounts(context, thursdayId)).toEqual([['A', 1]]);
  });

  it('restores the copy when the rating later changes to not', async () => {
    await reviewPractice(context, tuesdayId, { A: 'achieved' });
    await rateThemes(context, tuesdayId, { A: 'not' });
    expect(await listCarryCounts(context, thursdayId)).toEqual([['A', 2]]);
  });

  it('changes no plan when an older practice is rated', async () => {
    await reviewPractice(context, tuesdayId, { A: 'not' });
    await rateThemes(context, sundayId, { A: 'achieved' });
    expect(await listCarryCounts(context, thursdayId)).toEqual([['A', 2]]);
  });

  describe('a copy that the user deleted', () => {
    beforeEach(async () => {
      await reviewPractice(context, tuesdayId, { A: 'not' });
      await editThemes(context, thursdayId, () => []);
    });

    it('stays deleted when the review is finished again', async () => {
      await reviewPractice(context, tuesdayId, { A: 'not' });
      expect(await listCarryCounts(context, thursdayId)).toEqual([]);
    });

    it("stays deleted when another theme's rating changes", async () => {
      await rateThemes(context, tuesdayId, { B: 'not' });
      expect(await listCarryCounts(context, thursdayId)).toEqual([['B', 1]]);
    });

    it('stays deleted when the plan moves to a later date', async () => {
      await updatePractice(context, thursdayId, { date: TODAY });
      expect(await listCarryCounts(context, thursdayId)).toEqual([]);
    });
  });
});
