import { createTestContext } from '@/test/createTestContext';
import { listCarryCounts, logPractice, planPractice, rateThemes, removeTheme } from '@/test/practiceActions';

import { addThemeToPlan, findNextPlan } from './nextPlan';

const [YESTERDAY, TODAY, NEXT_TUESDAY] = ['2027-01-08', '2027-01-09', '2027-01-12'];

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('findNextPlan', () => {
  it('returns null when the only plan is in the past', async () => {
    await planPractice(context, YESTERDAY);
    expect(await findNextPlan(context, 'A')).toBeNull();
  });

  it('returns the earliest plan from today', async () => {
    await planPractice(context, NEXT_TUESDAY, ['A']);
    const id = await planPractice(context, TODAY, ['B']);
    expect(await findNextPlan(context, 'A')).toEqual({ id, date: TODAY, hasTheme: false });
  });

  it('skips a plan that is under review', async () => {
    await rateThemes(context, await planPractice(context, TODAY, ['A']), { A: 'soso' });
    await planPractice(context, NEXT_TUESDAY);
    expect(await findNextPlan(context, 'A')).toMatchObject({ date: NEXT_TUESDAY });
  });

  it('sets hasTheme for a carried theme', async () => {
    await logPractice(context, YESTERDAY, { A: 'not' });
    await planPractice(context, NEXT_TUESDAY);
    expect(await findNextPlan(context, 'a')).toMatchObject({ hasTheme: true });
  });
});

describe('addThemeToPlan', () => {
  it('appends the theme once', async () => {
    const planId = await planPractice(context, NEXT_TUESDAY, ['B']);
    await addThemeToPlan(context, planId, 'A');
    await addThemeToPlan(context, planId, 'A');
    expect(await listCarryCounts(context, planId)).toEqual([
      ['B', 0],
      ['A', 0],
    ]);
  });

  it('restores a carried theme that the user removed', async () => {
    await logPractice(context, YESTERDAY, { A: 'not' });
    const planId = await planPractice(context, NEXT_TUESDAY);
    await removeTheme(context, planId, 'A');
    await addThemeToPlan(context, planId, 'A');
    expect(await listCarryCounts(context, planId)).toEqual([['A', 1]]);
  });
});
