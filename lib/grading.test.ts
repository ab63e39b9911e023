import { buildGrading } from '@/test/builders';

import { calculateAttempt, isRankPromotion } from './grading';

describe('calculateAttempt', () => {
  it('ignores the grading itself, other dans and later dates', () => {
    const grading = buildGrading({ date: '2026-05-01' });
    const savedGradings = [
      grading,
      buildGrading({ dan: 3, date: '2022-05-01' }),
      buildGrading({ date: '2026-05-02' }),
    ];
    expect(calculateAttempt(grading, savedGradings)).toEqual({ attemptNumber: 1, durationSinceFirst: null });
  });

  it('measures from the earliest date regardless of the entry order', () => {
    const savedGradings = [buildGrading({ date: '2026-05-01' }), buildGrading({ date: '2025-05-01' })];
    expect(calculateAttempt(buildGrading({ date: '2026-11-01' }), savedGradings)).toEqual({
      attemptNumber: 3,
      durationSinceFirst: { years: 1, months: 6, days: 0 },
    });
  });

  it('numbers the attempts of one date by createdAt', () => {
    const gradings = [buildGrading({ createdAt: 1 }), buildGrading({ createdAt: 2 })];
    expect(gradings.map((grading) => calculateAttempt(grading, gradings).attemptNumber)).toEqual([1, 2]);
  });
});

describe('isRankPromotion', () => {
  it.each([
    ['passed', 3, true],
    ['passed', null, true],
    ['passed', 4, false],
    ['passed', 2, false],
    ['pending', 3, false],
    ['failed', 3, false],
  ])('for a %s 4th dan grading and currentDan %j is %j', (result, currentDan, expected) => {
    expect(isRankPromotion({ dan: 4, result }, currentDan)).toBe(expected);
  });
});
