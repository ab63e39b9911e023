import { buildPractice, buildReviewedPractice, buildSuburiEntry, buildTheme } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

import { getHomeData } from './getHomeData';

const loadHomeData = async (records) => getHomeData(await createTestContext({ records }));

it('selects the earliest plan dated today or later', async () => {
  const practices = [
    buildPractice({ date: '2027-01-08' }),
    buildReviewedPractice({ startTime: '06:00' }),
    buildPractice({ startTime: '07:00', deletedAt: 1 }),
    buildPractice({ startTime: null }),
    buildPractice({ id: 'expected', startTime: '19:00' }),
    buildPractice({ date: '2027-01-10', startTime: '08:00' }),
  ];
  expect((await loadHomeData({ practices })).heroPlan.id).toBe('expected');
});

describe('without an upcoming plan', () => {
  it('selects the latest plan of the last two days', async () => {
    const practices = [
      buildPractice({ date: '2027-01-07' }),
      buildPractice({ id: 'expected', date: '2027-01-08', startTime: '19:00' }),
      buildPractice({ date: '2027-01-08', startTime: '06:30' }),
    ];
    expect((await loadHomeData({ practices })).heroPlan.id).toBe('expected');
  });

  it('omits heroPlan from pendingReviews', async () => {
    const practices = [buildPractice({ date: '2027-01-07' }), buildPractice({ date: '2027-01-05' })];
    expect((await loadHomeData({ practices })).pendingReviews.practiceCount).toBe(1);
  });

  it('leaves a plan of three days ago in pendingReviews', async () => {
    expect(await loadHomeData({ practices: [buildPractice({ date: '2027-01-06' })] })).toMatchObject({
      heroPlan: null,
      pendingReviews: { practiceCount: 1 },
    });
  });
});

it.each([
  [false, 'none'],
  [true, 'soso'],
])(
  'sets isStoreReviewDue to %s when the fifth reviewed practice has the rating %s',
  async (expected, rating) => {
    const themes = ['achieved', 'not', 'achieved', 'not', rating].map((themeRating, index) =>
      buildTheme({ practiceId: `reviewed-${index}`, rating: themeRating }),
    );
    const practices = themes.map(({ practiceId }) => buildReviewedPractice({ id: practiceId }));
    expect((await loadHomeData({ practices, themes })).isStoreReviewDue).toBe(expected);
  },
);

it('summarizes the plans dated before today', async () => {
  const practices = [
    buildPractice({ date: '2027-01-08' }),
    buildPractice({ id: 'oldest', date: '2027-01-05' }),
    buildPractice(),
  ];
  expect((await loadHomeData({ practices })).pendingReviews).toEqual({
    practiceCount: 2,
    oldestId: 'oldest',
    oldestDate: '2027-01-05',
  });
});

it('adds Quick suburi and practice suburi for each of the last seven days', async () => {
  const suburiEntries = [
    buildSuburiEntry({ count: 50 }),
    buildSuburiEntry({ count: 30, practiceId: 'practice' }),
    buildSuburiEntry({ count: 10, date: '2027-01-03' }),
    buildSuburiEntry({ count: 99, date: '2027-01-02' }),
  ];
  const { suburiTotals } = await loadHomeData({
    practices: [buildPractice({ id: 'practice' })],
    suburiEntries,
  });
  expect(suburiTotals).toEqual([10, 0, 0, 0, 0, 0, 80]);
});

it('omits the suburi of a deleted practice', async () => {
  const { suburiTotals } = await loadHomeData({
    practices: [buildPractice({ id: 'practice', deletedAt: 1 })],
    suburiEntries: [buildSuburiEntry({ practiceId: 'practice' })],
  });
  expect(suburiTotals.at(-1)).toBe(0);
});
