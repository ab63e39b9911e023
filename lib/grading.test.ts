import { buildGrading } from '@/test/builders';

import { calculateAttempt, suggestGradingResult } from './grading';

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

describe('suggestGradingResult', () => {
  it.each([
    [[true, true, true], 'passed'],
    [[true, false, true], 'failed'],
    [[false, null, null], 'failed'],
    [[true, true, null], 'pending'],
    [[null, null, null], 'pending'],
  ])('for the parts %j is %s', (outcomes, expected) => {
    expect(suggestGradingResult({ parts: outcomes.map((passed) => ({ passed })) })).toBe(expected);
  });
});
