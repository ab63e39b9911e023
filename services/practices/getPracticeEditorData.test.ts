import { getPracticeDefaults } from '@/lib/practiceDefaults';
import { buildLongTermTheme, buildPractice, buildReviewedPractice, buildTheme } from '@/test/builders';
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

describe('the suggestions', () => {
  const practices = [1, 2, 3, 4].map((day) =>
    buildReviewedPractice({ id: `day-${day}`, date: `2027-01-0${day}`, reviewedAt: day }),
  );
  const buildRatedTheme = (practiceId, text, rating) => buildTheme({ practiceId, text, rating });
  const listSuggestions = async (records) =>
    (await getNewPlanData(records)).suggestions.map(({ text }) => text);

  it('include active long-term themes only', async () => {
    const longTermThemes = [
      buildLongTermTheme({ text: 'A' }),
      buildLongTermTheme({ text: 'B', status: 'archived' }),
    ];
    expect(await listSuggestions({ longTermThemes })).toEqual(['A']);
  });

  it('shorten a long-term theme to the limit of a theme', async () => {
    const longTermThemes = [buildLongTermTheme({ text: '𠮷'.repeat(300) })];
    expect(await listSuggestions({ longTermThemes })).toEqual([`${'𠮷'.repeat(199)}…`]);
  });

  it('include so-so and unmet themes of the last three reviewed practices', async () => {
    const themes = [
      buildRatedTheme('day-1', 'A', 'not'),
      buildRatedTheme('day-2', 'B', 'not'),
      buildRatedTheme('day-4', 'C', 'soso'),
    ];
    expect(await listSuggestions({ practices, themes })).toEqual(['C', 'B']);
  });

  it('omit a theme whose latest rating is achieved', async () => {
    const themes = [buildRatedTheme('day-3', 'A', 'not'), buildRatedTheme('day-4', 'A', 'achieved')];
    expect(await listSuggestions({ practices, themes })).toEqual([]);
  });

  it('include the unmet themes of an old practice that was reviewed last', async () => {
    const lateReview = buildReviewedPractice({ id: 'late', date: '2026-04-10', reviewedAt: 5 });
    expect(
      await listSuggestions({
        practices: [...practices, lateReview],
        themes: [buildRatedTheme('late', 'A', 'not')],
      }),
    ).toEqual(['A']);
  });
});
