import { compareStrings } from '@/lib/collections';
import type { Grading } from '@/lib/schemas/entities';
import type { RankInput } from '@/lib/schemas/forms';
import type { Rank } from '@/lib/schemas/settings';

type GradingOutcome = Pick<Grading, 'dan' | 'date' | 'result'>;

export type RankOffer = { reason: 'promotion' | 'correction'; rank: RankInput };

type RankOfferOptions = {
  grading: GradingOutcome;
  /** The values of `grading` before the edit that is being saved. */
  previousGrading?: GradingOutcome | null;
  otherGradings: GradingOutcome[];
  rank: Rank;
};

function isRankSource({ dan, date, result }: GradingOutcome, rank: Rank): boolean {
  return result === 'passed' && dan === rank.currentDan && date === rank.danDate;
}

/** True when exactly one of the dan, the date and the result keeps the grading from being the source of `rank`. */
function contradictsRank({ dan, date, result }: GradingOutcome, rank: Rank): boolean {
  const differences = [dan !== rank.currentDan, date !== rank.danDate, result !== 'passed'];
  return differences.filter(Boolean).length === 1;
}

function isPromotion({ dan, result }: GradingOutcome, { currentDan }: Rank): boolean {
  return result === 'passed' && (currentDan === null || dan === currentDan + 1);
}

/** Returns the highest pass, or the dan below `grading`, which its candidate must hold, if that is higher. */
function deriveRank(grading: GradingOutcome, otherGradings: GradingOutcome[]): RankInput {
  const [highestPass] = [grading, ...otherGradings]
    .filter(({ result }) => result === 'passed')
    .sort((left, right) => right.dan - left.dan || compareStrings(right.date, left.date));
  const requiredDan = grading.dan - 1;
  return highestPass && highestPass.dan >= requiredDan
    ? { currentDan: highestPass.dan, danDate: highestPass.date }
    : { currentDan: requiredDan, danDate: null };
}

/** Returns the change of rank to offer for `grading`, or null when it gives no reason for one. */
export function findRankOffer({
  grading,
  previousGrading,
  otherGradings,
  rank,
}: RankOfferOptions): RankOffer | null {
  const hasRankSource = [grading, ...otherGradings].some((outcome) => isRankSource(outcome, rank));
  const wasRankSource = previousGrading ? isRankSource(previousGrading, rank) : false;
  if (!hasRankSource && (wasRankSource || contradictsRank(grading, rank))) {
    return { reason: 'correction', rank: deriveRank(grading, otherGradings) };
  }
  return isPromotion(grading, rank)
    ? { reason: 'promotion', rank: deriveRank(grading, otherGradings) }
    : null;
}
