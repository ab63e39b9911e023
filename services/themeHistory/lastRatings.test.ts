import { getRecord } from '@/database/reads';
import { deletePractice } from '@/services/practices/practices';
import { buildReviewedPractice, buildTheme } from '@/test/builders';
import { buildThemeHistory, parseRatings } from '@/test/buildThemeHistory';
import { createTestContext } from '@/test/createTestContext';
import { listPracticeThemes, logPractice, planPractice, rewordTheme } from '@/test/practiceActions';

import { listEarlierRatings, listLastRatings } from './lastRatings';

const createContext = (symbolsByText) => createTestContext({ records: buildThemeHistory(symbolsByText) });

async function listRatingsBefore(context, practiceId) {
  const practice = await getRecord(context, 'practices', practiceId);
  return listEarlierRatings(context, practice, await listPracticeThemes(context, practiceId));
}

describe('listEarlierRatings', () => {
  it('returns the last five ratings of each theme, oldest first', async () => {
    const context = await createContext({ A: '○××△△○', B: '△' });
    const planId = await planPractice(context, '2027-01-09', ['B', 'New', 'ａ']);
    expect(await listRatingsBefore(context, planId)).toEqual(['△', '', '××△△○'].map(parseRatings));
  });

  it('omits the rating of the practice itself and later ratings', async () => {
    const context = await createContext({ A: '×△○○○○○○' });
    expect(await listRatingsBefore(context, 'day2')).toEqual([parseRatings('×△')]);
  });

  it('omits ratings after the date of a back-dated plan', async () => {
    const context = await createContext({ A: '△△○' });
    const planId = await planPractice(context, '2026-11-02', ['A']);
    expect(await listRatingsBefore(context, planId)).toEqual([parseRatings('△△')]);
  });

  it('orders the practices of one date by reviewedAt', async () => {
    const context = await createTestContext();
    await logPractice(context, '2027-01-08', { A: 'soso' });
    const secondId = await logPractice(context, '2027-01-08', { A: 'achieved' });
    await logPractice(context, '2027-01-08', { A: 'not' });
    expect(await listRatingsBefore(context, secondId)).toEqual([['soso']]);
  });

  it('counts a rating once when both the text and the chain match', async () => {
    const context = await createContext({ A: '△×' });
    const planId = await planPractice(context, '2027-01-09');
    expect(await listRatingsBefore(context, planId)).toEqual([parseRatings('△×')]);
  });

  it('merges the chain of a reworded copy with the ratings of its new text', async () => {
    const context = await createContext({ B: '○' });
    await logPractice(context, '2027-01-04', { A: 'not' });
    await logPractice(context, '2027-01-06', { A: 'not' });
    const planId = await planPractice(context, '2027-01-09');
    await rewordTheme(context, planId, 'A', 'B');
    expect(await listRatingsBefore(context, planId)).toEqual([parseRatings('○××')]);
  });

  it('omits a chain rating whose practice is deleted', async () => {
    const context = await createContext({ A: '×' });
    const planId = await planPractice(context, '2027-01-09');
    await deletePractice(context, 'day0');
    expect(await listRatingsBefore(context, planId)).toEqual([[]]);
  });

  it('terminates on a chain that has a cycle', async () => {
    const context = await createTestContext({
      records: {
        practices: [buildReviewedPractice({ id: 'practice', date: '2027-01-04' })],
        themes: [buildTheme({ id: 'theme', carriedFromId: 'theme', rating: 'not' })],
      },
    });
    expect(await listRatingsBefore(context, await planPractice(context, '2027-01-09'))).toEqual([['not']]);
  });
});

describe('listLastRatings', () => {
  it('returns the last five ratings of each text', async () => {
    const context = await createContext({ 'A "1"': '○××△△○' });
    expect(await listLastRatings(context, ['B', 'a  "1"'])).toEqual([[], parseRatings('××△△○')]);
  });
});
