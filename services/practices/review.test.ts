import { buildPractice, buildSuburiEntry, buildTheme } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { planWeek, WEEK } from '@/test/plannedWeek';
import { logPractice, planPractice, removeTheme, reviewPractice } from '@/test/practiceActions';

import { findReviewData } from './findReviewData';
import { finishReview } from './review';

describe('finishReview', () => {
  it('leaves an unrated theme as none', async () => {
    const context = await createTestContext({
      records: { practices: [buildPractice({ id: 'practice' })], themes: [buildTheme()] },
    });
    await finishReview(context, 'practice', { isDeferred: false });
    expect(await findReviewData(context, 'practice')).toMatchObject({
      practice: { status: 'reviewed' },
      themes: [{ rating: 'none' }],
    });
  });

  it('moves a plan dated after today to today', async () => {
    const context = await createTestContext({
      records: { practices: [buildPractice({ id: 'plan', date: '2027-01-10' })] },
    });
    await finishReview(context, 'plan', { isDeferred: false });
    expect(await listLiveRecords(context, 'practices')).toMatchObject([{ date: '2027-01-09' }]);
  });
});

describe('findReviewData', () => {
  const practices = [buildPractice({ id: 'earlier-plan', date: '2026-12-01' })];

  it.each([
    [0, true],
    [300, false],
  ])('reports a past plan with %i suburi as isPossiblySkipped %j', async (count, expected) => {
    const context = await createTestContext({
      records: { practices, suburiEntries: [buildSuburiEntry({ practiceId: 'earlier-plan', count })] },
    });
    expect((await findReviewData(context, 'earlier-plan')).isPossiblySkipped).toBe(expected);
  });

  it('returns a finite unmetCount for a carriedFromId cycle', async () => {
    const themes = [
      buildTheme({ id: 'a', carriedFromId: 'b' }),
      buildTheme({ id: 'b', practiceId: 'other', carriedFromId: 'a', rating: 'not' }),
    ];
    const context = await createTestContext({
      records: { practices: [buildPractice({ id: 'practice' })], themes },
    });
    expect((await findReviewData(context, 'practice')).themes).toMatchObject([{ unmetCount: 1 }]);
  });
});

describe('the exclusion of a theme', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
  });

  const getExclusion = async (practiceId) => (await findReviewData(context, practiceId)).themes[0].exclusion;

  it('is null in a late review when no later practice had the theme', async () => {
    await logPractice(context, WEEK.friday, {});
    expect(await getExclusion(await planPractice(context, WEEK.monday, ['A']))).toBeNull();
  });

  it('is null in the second review of a date whose first achieved the theme', async () => {
    await logPractice(context, WEEK.friday, { A: 'achieved' });
    expect(await getExclusion(await planPractice(context, WEEK.friday, ['A']))).toBeNull();
  });

  it.each([
    ['not', null],
    ['achieved', 'closedLater'],
    ['none', 'closedLater'],
  ])('after a later rating of %s is %s', async (rating, expected) => {
    const { wednesday, friday } = await planWeek(context);
    await reviewPractice(context, friday, { A: rating });
    expect(await getExclusion(wednesday)).toBe(expected);
  });

  it('is outOfRange in a practice from last spring', async () => {
    await logPractice(context, WEEK.friday, {});
    expect(await getExclusion(await planPractice(context, '2026-04-10', ['A']))).toBe('outOfRange');
  });

  it('is removedFromPlan when the user removed it from the next plan', async () => {
    const { monday } = await planWeek(context);
    await removeTheme(context, await planPractice(context, WEEK.sunday), 'A');
    expect(await getExclusion(monday)).toBe('removedFromPlan');
  });
});
