import { parseRatings } from '@/test/buildThemeHistory';

import { calculateTrend, countRecentUnmet, listChartMonths, sortHardestFirst } from './themeHistory';

describe('calculateTrend', () => {
  it('returns null below 6 ratings', () => {
    expect(calculateTrend(parseRatings('○○○○○'))).toBeNull();
  });

  it.each([
    ['splits 6 ratings in halves', '×△○' + '○×○', [1, 3], [2, 3]],
    ['gives the middle of 7 ratings to recent', '×××' + '○××○', [0, 3], [2, 4]],
    ['splits 19 ratings into 9 and 10', '○××××××××' + '○○○○○○○△△△', [1, 9], [7, 10]],
    ['ignores ratings before the last 20', '○○○' + '○○○×××××××' + '○○○○○○○△△△', [3, 10], [7, 10]],
  ])('%s', (_title, symbols, expectedPrevious, expectedRecent) => {
    const toCounts = ([achievedCount, ratingCount]) => ({ achievedCount, ratingCount });
    expect(calculateTrend(parseRatings(symbols))).toEqual({
      previous: toCounts(expectedPrevious),
      recent: toCounts(expectedRecent),
    });
  });
});

describe('countRecentUnmet', () => {
  it('counts not among the last 10 ratings', () => {
    expect(countRecentUnmet(parseRatings('×××' + '×△△○○○○○○×'))).toBe(2);
  });
});

describe('sortHardestFirst', () => {
  it('orders by recentUnmetCount, then by latestDate', () => {
    const themes = [
      { text: 'older', recentUnmetCount: 1, latestDate: '2027-01-05' },
      { text: 'newer', recentUnmetCount: 1, latestDate: '2027-01-09' },
      { text: 'hardest', recentUnmetCount: 2, latestDate: '2026-01-01' },
    ];
    expect(sortHardestFirst(themes).map(({ text }) => text)).toEqual(['hardest', 'newer', 'older']);
  });
});

describe('listChartMonths', () => {
  const buildRatings = (dates) => dates.map((date) => ({ date, rating: 'not' }));

  it.each([[[]], [['2026-03-01', '2026-03-31']]])('returns no months for the dates %j', (dates) => {
    expect(listChartMonths(buildRatings(dates))).toEqual([]);
  });

  it('ends with the month of the latest rating', () => {
    const months = listChartMonths(buildRatings(['2026-02-28', '2026-03-01']));
    expect([months[0].monthDate, months.at(-1).monthDate]).toEqual(['2025-04-01', '2026-03-01']);
  });

  it('groups the ratings of the last 12 months by month', () => {
    const months = listChartMonths(buildRatings(['2025-03-31', '2025-04-01', '2026-03-01', '2026-03-31']));
    expect(months.map(({ ratings }) => ratings.length)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
  });
});
