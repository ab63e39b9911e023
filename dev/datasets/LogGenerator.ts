import { parseIsoDate, type IsoDate } from '@/lib/dates';
import type { RecordMetadata, RecordsByTable, TableName, Tables } from '@/lib/schemas/entities';

import { createRandom } from './random';
import type { Vocabulary } from './vocabulary';

export type LogSize = {
  practiceCount: number;
  partnersPerPractice: number;
  personCount: number;
  matchCount: number;
};

export type LogOptions = LogSize & { seed: number; today: IsoDate; vocabulary: Vocabulary };

export type LogGenerator = ReturnType<typeof createLogGenerator>;

/** The state that the generation steps share. */
export function createLogGenerator(options: LogOptions) {
  const random = createRandom(options.seed);
  const records: RecordsByTable = {
    practices: [],
    themes: [],
    practiceNotes: [],
    suburiTypes: [],
    suburiEntries: [],
    jigeiko: [],
    longTermThemes: [],
    matches: [],
    bouts: [],
    gradings: [],
    persons: [],
    dojos: [],
  };
  // Starts a day before today, so that every generated timestamp is in the past.
  let timestamp = parseIsoDate(options.today).getTime() - 86_400_000;

  function addRecord<Name extends TableName>(
    tableName: Name,
    fields: Omit<Tables[Name], keyof RecordMetadata>,
  ): Tables[Name] {
    timestamp += 1;
    const metadata = { id: random.generateId(), createdAt: timestamp, updatedAt: timestamp, deletedAt: null };
    const record = { ...metadata, ...fields } as Tables[Name];
    records[tableName].push(record);
    return record;
  }

  return { ...options, random, records, addRecord };
}
