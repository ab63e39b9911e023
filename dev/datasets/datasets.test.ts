import { groupBy, sumBy } from '@/lib/collections';
import { ENTITY_SCHEMAS, TABLE_NAMES } from '@/lib/schemas/entities';
import { listThemes } from '@/services/practices/carryOver';
import { createTestContext } from '@/test/createTestContext';

import { generateLargeLog } from './large/generateLargeLog';
import { generateSampleLog } from './sample/generateSampleLog';

const TODAY = '2027-01-09';
const sampleRecords = generateSampleLog(TODAY, 'en').records;
const largeRecords = generateLargeLog(TODAY, 7).records;

const countDistinct = (values) => new Set(values).size;
const listAdvice = (records) => records.jigeiko.map(({ advice }) => advice).filter(Boolean);

describe.each([
  ['the English sample log', sampleRecords],
  ['the Japanese sample log', generateSampleLog(TODAY, 'ja').records],
  ['the large log', largeRecords],
])('%s', (_name, records) => {
  it('matches the entity schemas', () => {
    const invalidRecords = TABLE_NAMES.flatMap((tableName) =>
      records[tableName].filter((record) => !ENTITY_SCHEMAS[tableName].safeParse(record).success),
    );
    expect(invalidRecords).toEqual([]);
  });

  it('carries exactly the unmet themes of each review into the next', () => {
    const reviews = [...groupBy(records.themes, (theme) => theme.practiceId).values()].slice(0, -2);
    const unmetIds = reviews.map((themes) =>
      themes.filter(({ rating }) => rating === 'not').map(({ id }) => id),
    );
    const parentIds = reviews.map((themes) => themes.flatMap(({ carriedFromId }) => carriedFromId ?? []));
    expect(parentIds.slice(1)).toEqual(unmetIds.slice(0, -1));
  });

  it('shows one carried and two own themes in the plan of today', async () => {
    const themes = await listThemes(await createTestContext({ records }), records.practices.at(-1));
    expect(themes.map((theme) => theme.carriedFromId !== null)).toEqual([true, false, false]);
  });

  it('repeats no advice', () => {
    expect(countDistinct(listAdvice(records))).toBe(listAdvice(records).length);
  });
});

describe('generateSampleLog', () => {
  const listRatings = (text) =>
    sampleRecords.themes
      .filter((theme) => theme.text === text && theme.rating !== 'none')
      .map(({ rating }) => rating);
  const countAchieved = (ratings) => ratings.filter((rating) => rating === 'achieved').length;

  it('has 30 distinct themes', () => {
    expect(countDistinct(sampleRecords.themes.map(({ text }) => text))).toBe(30);
  });

  it('has a theme that improves', () => {
    const ratings = listRatings('Seme before every men');
    expect(countAchieved(ratings.slice(-10))).toBeGreaterThan(countAchieved(ratings.slice(-20, -10)));
  });

  it('has a theme that stays unmet', () => {
    expect(countAchieved(listRatings('Snap the left foot up').slice(-10))).toBeLessThan(3);
  });
});

describe('generateLargeLog', () => {
  it.each([
    ['practices', 1500],
    ['practiceNotes', 1500],
    ['themes', 4500],
    ['jigeiko', 12_000],
    ['suburiEntries', 9000],
    ['persons', 300],
    ['bouts', 600],
  ])('fills %s with %d records', (tableName, recordCount) => {
    expect(largeRecords[tableName].length).toBe(recordCount);
  });

  it('has 600 distinct themes', () => {
    expect(countDistinct(largeRecords.themes.map(({ text }) => text))).toBe(600);
  });

  it('has advice in a third of the jigeiko', () => {
    expect(listAdvice(largeRecords).length).toBe(4000);
  });

  it('has notes of about 200 characters', () => {
    expect(sumBy(largeRecords.practiceNotes, ({ text }) => text.length) / 1500).toBeCloseTo(200, -1);
  });
});
