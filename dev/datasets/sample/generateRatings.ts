import type { LogGenerator } from '@/dev/datasets/LogGenerator';
import type { ThemeName } from '@/dev/datasets/vocabulary';

export type RatedTheme = { name: ThemeName; rating: 'achieved' | 'soso' | 'not' };

/** `start` and `end` are fractions of the log. The skill, from 0 to 1, changes linearly between them. */
type ThemePeriod = { name: ThemeName; start: number; end: number; startSkill: number; endSkill: number };

const THEME_PERIODS: ThemePeriod[] = [
  { name: 'bigMen', start: 0, end: 0.1, startSkill: 0.4, endSkill: 0.9 },
  { name: 'kirikaeshi', start: 0, end: 0.14, startSkill: 0.3, endSkill: 0.8 },
  { name: 'kata', start: 0, end: 0.2, startSkill: 0.2, endSkill: 0.95 },
  { name: 'fumikomi', start: 0, end: 0.24, startSkill: 0.3, endSkill: 0.8 },
  { name: 'followThrough', start: 0.08, end: 0.22, startSkill: 0.4, endSkill: 0.85 },
  { name: 'turn', start: 0.15, end: 0.27, startSkill: 0.5, endSkill: 0.9 },
  { name: 'smallKote', start: 0.2, end: 0.4, startSkill: 0.25, endSkill: 0.8 },
  { name: 'taiatari', start: 0.23, end: 0.31, startSkill: 0.4, endSkill: 0.7 },
  { name: 'koteMen', start: 0.26, end: 0.44, startSkill: 0.3, endSkill: 0.8 },
  { name: 'hikiWaza', start: 0.3, end: 0.42, startSkill: 0.35, endSkill: 0.65 },
  { name: 'sonkyo', start: 0.38, end: 0.47, startSkill: 0.5, endSkill: 0.9 },
  { name: 'nukiWaza', start: 0.41, end: 0.53, startSkill: 0.3, endSkill: 0.7 },
  { name: 'longDistance', start: 0.44, end: 0.6, startSkill: 0.3, endSkill: 0.75 },
  { name: 'gaze', start: 0.47, end: 0.58, startSkill: 0.4, endSkill: 0.85 },
  { name: 'harai', start: 0.53, end: 0.66, startSkill: 0.35, endSkill: 0.75 },
  { name: 'againstJodan', start: 0.58, end: 0.65, startSkill: 0.35, endSkill: 0.6 },
  { name: 'holdGround', start: 0.6, end: 0.8, startSkill: 0.25, endSkill: 0.8 },
  { name: 'breathing', start: 0.64, end: 0.78, startSkill: 0.4, endSkill: 0.75 },
  { name: 'tsuki', start: 0.68, end: 0.75, startSkill: 0.35, endSkill: 0.6 },
  { name: 'suriage', start: 0.72, end: 0.86, startSkill: 0.3, endSkill: 0.7 },
  { name: 'posture', start: 0.75, end: 0.93, startSkill: 0.35, endSkill: 0.75 },
  { name: 'leftHand', start: 0.79, end: 0.96, startSkill: 0.3, endSkill: 0.9 },
  { name: 'koteZanshin', start: 0.8, end: 1, startSkill: 0.25, endSkill: 0.95 },
  { name: 'kaeshiDo', start: 0.87, end: 0.96, startSkill: 0.3, endSkill: 0.6 },
  { name: 'debanaMen', start: 0.9, end: 0.98, startSkill: 0.35, endSkill: 0.6 },
  { name: 'rightHand', start: 0.93, end: 1, startSkill: 0.3, endSkill: 0.65 },
  { name: 'center', start: 0.96, end: 1, startSkill: 0.2, endSkill: 0.5 },
  { name: 'seme', start: 0.55, end: 1, startSkill: 0.15, endSkill: 0.7 },
  { name: 'leftFoot', start: 0.25, end: 1, startSkill: 0.35, endSkill: 0.35 },
];

/** The latest reviews are fixed, so that the plans always carry one theme, for the third time. */
const LATEST_REVIEWS: RatedTheme[][] = [
  [
    { name: 'leftFoot', rating: 'soso' },
    { name: 'seme', rating: 'achieved' },
    { name: 'rightHand', rating: 'achieved' },
  ],
  [
    { name: 'leftFoot', rating: 'not' },
    { name: 'kiai', rating: 'not' },
    { name: 'center', rating: 'soso' },
  ],
  [
    { name: 'leftFoot', rating: 'not' },
    { name: 'kiai', rating: 'soso' },
    { name: 'center', rating: 'achieved' },
  ],
  [
    { name: 'leftFoot', rating: 'not' },
    { name: 'seme', rating: 'achieved' },
    { name: 'rightHand', rating: 'soso' },
  ],
];

const SCORE_NOISE = 0.7;
const MIN_ACHIEVED_SCORE = 0.6;
const MIN_SOSO_SCORE = 0.35;

function rateTheme({ random }: LogGenerator, period: ThemePeriod, progress: number): RatedTheme {
  const { name, start, end, startSkill, endSkill } = period;
  const skill = startSkill + ((endSkill - startSkill) * (progress - start)) / (end - start);
  const score = skill + (random.getFraction() - 0.5) * SCORE_NOISE;
  return {
    name,
    rating: score >= MIN_ACHIEVED_SCORE ? 'achieved' : score >= MIN_SOSO_SCORE ? 'soso' : 'not',
  };
}

/** Rates the unmet themes of `previousReview`, then other themes whose period contains `progress`. */
function generateReview(
  generator: LogGenerator,
  previousReview: RatedTheme[],
  progress: number,
): RatedTheme[] {
  const carriedPeriods = previousReview
    .filter(({ rating }) => rating === 'not')
    .flatMap(({ name }) => THEME_PERIODS.filter((period) => period.name === name));
  const otherPeriods = THEME_PERIODS.filter(
    (period) => period.start <= progress && progress <= period.end && !carriedPeriods.includes(period),
  );
  const addedCount = generator.random.getInteger(2, 3) - carriedPeriods.length;
  return [...carriedPeriods, ...generator.random.pickDistinctItems(otherPeriods, addedCount)].map((period) =>
    rateTheme(generator, period, progress),
  );
}

const closeTheme = (theme: RatedTheme): RatedTheme =>
  theme.rating === 'not' ? { ...theme, rating: 'soso' } : theme;

/** Returns the rated themes of each reviewed practice, oldest first. */
export function generateRatings(generator: LogGenerator, reviewCount: number): RatedTheme[][] {
  const generatedCount = reviewCount - LATEST_REVIEWS.length;
  const reviews: RatedTheme[][] = [];
  for (let index = 0; index < generatedCount; index += 1) {
    const review = generateReview(generator, reviews.at(-1) ?? [], index / reviewCount);
    // Nothing may carry into LATEST_REVIEWS.
    reviews.push(index === generatedCount - 1 ? review.map(closeTheme) : review);
  }
  return [...reviews, ...LATEST_REVIEWS];
}
