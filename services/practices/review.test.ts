import { buildPractice, buildReviewedPractice, buildSuburiEntry, buildTheme } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';

import { findReviewData, finishReview } from './review';

describe('finishReview', () => {
  it('leaves an unrated theme as none', async () => {
    const context = await createTestContext({
      records: { practices: [buildPractice({ id: 'practice' })], themes: [buildTheme()] },
    });
    await finishReview(context, 'practice');
    expect(await findReviewData(context, 'practice')).toMatchObject({
      practice: { status: 'reviewed' },
      themes: [{ rating: 'none' }],
    });
  });

  it('moves a plan dated after today to today', async () => {
    const context = await createTestContext({
      records: { practices: [buildPractice({ id: 'plan', date: '2027-01-10' })] },
    });
    await finishReview(context, 'plan');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([{ date: '2027-01-09' }]);
  });
});

describe('findReviewData', () => {
  const practices = [
    ...[1, 2, 3, 4].map((day) =>
      buildReviewedPractice({ id: `reviewed-${day}`, date: `2027-01-0${day}`, reviewedAt: day }),
    ),
    buildPractice({ id: 'earlier-plan', date: '2026-12-01' }),
    buildPractice({ id: 'same-day-plan', date: '2027-01-04' }),
  ];

  it.each([
    ['same-day-plan', 'carryOver'],
    ['reviewed-4', 'carryOver'],
    ['earlier-plan', 'suggestion'],
    ['reviewed-2', 'suggestion'],
    ['reviewed-1', 'none'],
  ])('reports for %s the effect %s', async (practiceId, expectedEffect) => {
    const context = await createTestContext({ records: { practices } });
    expect((await findReviewData(context, practiceId)).effect).toBe(expectedEffect);
  });

  it.each([
    [0, true],
    [300, false],
  ])('reports a past plan with %i suburi as isPossiblySkipped %j', async (count, expected) => {
    const context = await createTestContext({
      records: { practices, suburiEntries: [buildSuburiEntry({ practiceId: 'earlier-plan', count })] },
    });
    expect((await findReviewData(context, 'earlier-plan')).isPossiblySkipped).toBe(expected);
  });

  it('returns a finite carryCount for a carriedFromId cycle', async () => {
    const themes = [
      buildTheme({ id: 'a', carriedFromId: 'b' }),
      buildTheme({ id: 'b', practiceId: 'other', carriedFromId: 'a' }),
    ];
    const context = await createTestContext({
      records: { practices: [buildPractice({ id: 'practice' })], themes },
    });
    expect((await findReviewData(context, 'practice')).themes).toMatchObject([{ carryCount: 2 }]);
  });
});
