import type { Bout } from '@/lib/schemas/entities';

export function suggestBoutResult({ scored, conceded }: Pick<Bout, 'scored' | 'conceded'>): Bout['result'] {
  if (scored.length === conceded.length) return 'draw';
  return scored.length > conceded.length ? 'win' : 'loss';
}
