import { countDaysBetween, shiftDate, type IsoDate } from '@/lib/dates';
import { EXAM_PART_NAMES, type RecordsByTable, type Technique } from '@/lib/schemas/entities';
import type { Rank } from '@/lib/schemas/settings';

import { generatePractices } from './generatePractices';
import { createLogGenerator, type LogGenerator, type LogOptions, type LogSize } from './LogGenerator';

export const SAMPLE_LOG_SIZE: LogSize = {
  practiceCount: 300,
  partnersPerPractice: 5,
  personCount: 14,
  matchCount: 8,
};
export const LARGE_LOG_SIZE: LogSize = {
  practiceCount: 1500,
  partnersPerPractice: 8,
  personCount: 300,
  matchCount: 150,
};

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

function generateRegistry({ addRecord, personCount, random, vocabulary }: LogGenerator): void {
  const dojos = vocabulary.dojos.map((dojo) => addRecord('dojos', dojo));
  for (let index = 0; index < personCount; index += 1) {
    const person = vocabulary.persons[index] ?? random.pickItem(vocabulary.persons);
    addRecord('persons', {
      ...person,
      name: index < vocabulary.persons.length ? person.name : `${person.name} ${index}`,
      dojoId: random.pickItem(dojos, 3).id,
      deletedDojoId: null,
      memo: vocabulary.personMemos[index] ?? '',
    });
  }
}

/** The last person is a partner in the first and in the latest past practice only. */
function generateReunion({ addRecord, random, records, vocabulary }: LogGenerator): void {
  for (const practice of [...records.practices.slice(0, 1), ...records.practices.slice(-2, -1)]) {
    addRecord('jigeiko', {
      practiceId: practice.id,
      personId: records.persons.at(-1)?.id ?? null,
      deletedPersonId: null,
      stance: 'chudan',
      notes: random.pickItem(vocabulary.notes),
      advice: random.pickItem(vocabulary.advice),
      order: -1,
    });
  }
}

function generateMatches({ addRecord, matchCount, random, records, today, vocabulary }: LogGenerator): void {
  const intervalDays = Math.floor(countDaysBetween(records.practices[0]?.date ?? today, today) / matchCount);
  const pickTechniques = (length: number) =>
    Array.from({ length }, () => random.pickItem(TECHNIQUE_DISTRIBUTION, 2));
  for (let index = 0; index < matchCount; index += 1) {
    const isTournament = index % 2 === 0;
    const match = addRecord('matches', {
      kind: isTournament ? 'tournament' : 'matchPractice',
      eventName: random.pickItem(isTournament ? vocabulary.tournaments : vocabulary.matchPractices),
      date: shiftDate(today, -6 - index * intervalDays),
      award: index % 4 === 0 ? random.pickItem(vocabulary.awards) : null,
    });
    random.pickDistinctItems(records.persons.slice(6, -1), BOUTS_PER_MATCH).forEach((person, order) => {
      const { scoredCount, concededCount, result } = random.pickItem(BOUT_SCORES);
      addRecord('bouts', {
        matchId: match.id,
        personId: person.id,
        deletedPersonId: null,
        result,
        scored: pickTechniques(scoredCount),
        conceded: pickTechniques(concededCount),
        teamPosition: isTournament ? 'chuken' : null,
        order,
      });
    });
  }
}

function addGrading({ addRecord, vocabulary }: LogGenerator, date: IsoDate, isPassed: boolean) {
  return addRecord('gradings', {
    dan: 3,
    date,
    venue: vocabulary.dojos[2]?.name ?? null,
    parts: EXAM_PART_NAMES.map((name) => ({ name, passed: isPassed || name !== 'kata' })),
    result: isPassed ? 'passed' : 'failed',
    reflection: isPassed ? vocabulary.passedReflection : vocabulary.failedReflection,
  });
}

function generateLongTermThemes({ addRecord, records, vocabulary }: LogGenerator): void {
  addRecord('longTermThemes', {
    text: vocabulary.archivedTheme,
    source: 'manual',
    sourceId: null,
    status: 'archived',
  });
  addRecord('longTermThemes', {
    text: vocabulary.manualTheme,
    source: 'manual',
    sourceId: null,
    status: 'active',
  });
  for (const { id, reflection } of records.gradings.slice(-1)) {
    addRecord('longTermThemes', { text: reflection, source: 'grading', sourceId: id, status: 'active' });
  }
  const teacherId = records.persons[2]?.id;
  const teacherEntries = records.jigeiko.filter(
    (entry) => entry.personId === teacherId && entry.advice === vocabulary.advice[0],
  );
  for (const { id, advice } of teacherEntries.slice(-1)) {
    addRecord('longTermThemes', { text: advice, source: 'jigeiko', sourceId: id, status: 'active' });
  }
}

/** Generates a training log that ends on `options.today`. Equal options yield an equal log. */
export function generateLog(options: LogOptions): { records: RecordsByTable; rank: Rank } {
  const generator = createLogGenerator(options);
  generateRegistry(generator);
  generatePractices(generator);
  generateReunion(generator);
  generateMatches(generator);
  addGrading(generator, shiftDate(options.today, -973), false);
  const passedGrading = addGrading(generator, shiftDate(options.today, -791), true);
  generateLongTermThemes(generator);
  return {
    records: generator.records,
    rank: { currentDan: passedGrading.dan, danDate: passedGrading.date, updatedAt: passedGrading.updatedAt },
  };
}
