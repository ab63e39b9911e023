import { countDaysBetween, shiftDate } from '@/lib/dates';
import type { Match, Technique } from '@/lib/schemas/entities';

import type { Partner } from './generateRegistry';
import type { LogGenerator } from './LogGenerator';
import type { Vocabulary } from './vocabulary';

const BOUTS_PER_MATCH = 4;
const TECHNIQUE_DISTRIBUTION: Technique[] = [
  'men',
  'kote',
  'men',
  'kote',
  'do',
  'men',
  'do',
  'tsuki',
  'hansoku',
];
const BOUT_SCORES = [
  { scoredCount: 2, concededCount: 0, result: 'win' },
  { scoredCount: 2, concededCount: 1, result: 'win' },
  { scoredCount: 1, concededCount: 0, result: 'win' },
  { scoredCount: 1, concededCount: 1, result: 'draw' },
  { scoredCount: 0, concededCount: 1, result: 'loss' },
  { scoredCount: 1, concededCount: 2, result: 'loss' },
] as const;

type MatchVocabulary = Pick<Vocabulary, 'tournaments' | 'matchPractices' | 'awards'>;

function addBouts({ addRecord, random }: LogGenerator, match: Match, opponents: Partner[]): void {
  const pickTechniques = (length: number) =>
    Array.from({ length }, () => random.pickItem(TECHNIQUE_DISTRIBUTION, 2));
  random.pickDistinctItems(opponents, BOUTS_PER_MATCH).forEach((opponent, order) => {
    const { scoredCount, concededCount, result } = random.pickItem(BOUT_SCORES, match.award ? 2 : 1);
    addRecord('bouts', {
      matchId: match.id,
      personId: opponent.id,
      deletedPersonId: null,
      result,
      scored: pickTechniques(scoredCount),
      conceded: pickTechniques(concededCount),
      teamPosition: match.kind === 'tournament' ? 'chuken' : null,
      order,
    });
  });
}

/** Spreads matches over the log, all on one weekday. The latest is a tournament six days ago. */
export function generateMatches(
  generator: LogGenerator,
  matchCount: number,
  opponents: Partner[],
  { tournaments, matchPractices, awards }: MatchVocabulary,
): void {
  const { addRecord, records, today } = generator;
  const dayCount = countDaysBetween(records.practices[0]?.date ?? today, today);
  const intervalWeeks = dayCount / matchCount / 7;
  for (let index = 0; index < matchCount; index += 1) {
    const isTournament = index % 2 === 0;
    const eventNames = isTournament ? tournaments : matchPractices;
    const match = addRecord('matches', {
      kind: isTournament ? 'tournament' : 'matchPractice',
      eventName: eventNames[Math.floor(index / 2) % eventNames.length] ?? '',
      date: shiftDate(today, -6 - 7 * Math.floor(index * intervalWeeks)),
      award: index % 4 === 0 ? (awards[(index / 4) % awards.length] ?? null) : null,
    });
    addBouts(generator, match, opponents);
  }
}
