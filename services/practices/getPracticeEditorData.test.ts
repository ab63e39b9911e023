import { getPracticeDefaults } from '@/lib/practiceDefaults';
import { buildPractice, buildReviewedPractice } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { getPracticeEditorData } from './getPracticeEditorData';

const getNewPlanData = async (records) => getPracticeEditorData(await createTestContext({ records }), 'new');

describe('the defaults of a new plan', () => {
  const practices = [
    buildPractice({ date: '2026-12-26', startTime: '09:00' }),
    buildPractice({ date: '2027-01-02', startTime: '10:00', durationMin: 120, dojoId: 'saturday' }),
    buildPractice({ date: '2027-01-05', startTime: '19:00', durationMin: 60, dojoId: 'tuesday' }),
    buildPractice({ date: '2027-01-09', startTime: '14:00', isVisiting: true }),
  ];

  it('come from the latest non-visiting practice on that weekday', async () => {
    const { templates } = await getNewPlanData({ practices });
    expect(getPracticeDefaults(templates, '2027-01-16')).toEqual({
      startTime: '10:00',
      durationMin: 120,
      dojoId: 'saturday',
    });
  });

  it('come from the latest non-visiting practice when the weekday has none', async () => {
    const { templates } = await getNewPlanData({ practices });
    expect(getPracticeDefaults(templates, '2027-01-13').dojoId).toBe('tuesday');
  });

  it('are 90 minutes in an empty log', async () => {
    const { templates } = await getNewPlanData({});
    expect(getPracticeDefaults(templates, '2027-01-13')).toEqual({
      startTime: null,
      durationMin: 90,
      dojoId: null,
    });
  });
});

describe('the date of a new plan, on a Saturday with a Tuesday routine,', () => {
  it.each([
    [{}, '2027-01-09'],
    [{ themeText: 'A' }, '2027-01-12'],
    [{ date: '2026-12-01' }, '2026-12-01'],
  ])('with the options %j is %s', async (options, expectedDate) => {
    const practices = [buildReviewedPractice({ date: '2026-12-29' })];
    const context = await createTestContext({ records: { practices } });
    expect((await getPracticeEditorData(context, 'new', options)).date).toBe(expectedDate);
  });
});
