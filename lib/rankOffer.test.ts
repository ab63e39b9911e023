import { findRankOffer } from './rankOffer';

const FIRST_DAN_PASS = { dan: 1, date: '2019-05-01', result: 'passed' };
const THIRD_DAN_PASS = { dan: 3, date: '2023-06-01', result: 'passed' };
const FOURTH_DAN_PASS = { dan: 4, date: '2026-11-22', result: 'passed' };

const UNSET_RANK = { currentDan: null, danDate: null };
const THIRD_DAN = { currentDan: 3, danDate: '2023-06-01' };
const FOURTH_DAN = { currentDan: 4, danDate: '2026-11-22' };

describe('a new grading', () => {
  const findOffer = (grading, rank, otherGradings = []) => findRankOffer({ grading, rank, otherGradings });

  it.each([THIRD_DAN, UNSET_RANK])('offers a 4th dan pass as a promotion from %j', (rank) => {
    expect(findOffer(FOURTH_DAN_PASS, rank)).toEqual({ reason: 'promotion', rank: FOURTH_DAN });
  });

  it.each(['pending', 'failed'])('offers nothing for the result %s', (result) => {
    expect(findOffer({ ...FOURTH_DAN_PASS, result }, THIRD_DAN)).toBeNull();
  });

  it('offers nothing for a pass that skips a dan', () => {
    expect(findOffer(FOURTH_DAN_PASS, { currentDan: 2, danDate: '2021-05-01' })).toBeNull();
  });

  it('offers nothing for a pass below the current dan', () => {
    expect(findOffer(FIRST_DAN_PASS, FOURTH_DAN)).toBeNull();
  });

  it('offers nothing for an earlier failure at the current dan', () => {
    expect(findOffer({ dan: 4, date: '2026-05-01', result: 'failed' }, FOURTH_DAN)).toBeNull();
  });

  it('offers nothing for the pass that the rank already states', () => {
    expect(findOffer(FOURTH_DAN_PASS, FOURTH_DAN)).toBeNull();
  });

  it('offers only the highest pass while the rank is unset', () => {
    expect(findOffer(FIRST_DAN_PASS, UNSET_RANK, [FOURTH_DAN_PASS]).rank).toEqual(FOURTH_DAN);
  });

  it('offers the date of the pass to a rank without danDate', () => {
    expect(findOffer(FOURTH_DAN_PASS, { currentDan: 4, danDate: null }).rank).toEqual(FOURTH_DAN);
  });
});

describe('an edit of the pass that the rank came from', () => {
  const findOffer = (changes, overrides = {}) =>
    findRankOffer({
      grading: { ...FOURTH_DAN_PASS, ...changes },
      previousGrading: FOURTH_DAN_PASS,
      otherGradings: [THIRD_DAN_PASS],
      rank: FOURTH_DAN,
      ...overrides,
    });

  it.each([
    [{ date: '2026-11-21' }, { currentDan: 4, danDate: '2026-11-21' }],
    [{ dan: 5 }, { currentDan: 5, danDate: '2026-11-22' }],
    [{ dan: 3 }, { currentDan: 3, danDate: '2026-11-22' }],
    [{ result: 'failed' }, THIRD_DAN],
    [{ result: 'pending', date: '2026-11-21' }, THIRD_DAN],
  ])('offers a correction after the changes %j', (changes, expectedRank) => {
    expect(findOffer(changes)).toEqual({ reason: 'correction', rank: expectedRank });
  });

  it.each([{ date: '2026-11-21' }, { dan: 3 }, { result: 'failed' }])(
    'still offers the correction for %j when the grading is reopened',
    (changes) => {
      expect(findOffer(changes, { previousGrading: null }).reason).toBe('correction');
    },
  );

  it('offers the dan below without a date when the log lacks its pass', () => {
    expect(findOffer({ result: 'failed' }, { otherGradings: [FIRST_DAN_PASS] }).rank).toEqual({
      currentDan: 3,
      danDate: null,
    });
  });

  it('offers nothing when another pass states the rank', () => {
    expect(findOffer({ result: 'failed' }, { otherGradings: [FOURTH_DAN_PASS] })).toBeNull();
  });
});
