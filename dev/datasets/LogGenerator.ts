import { parseIsoDate, type IsoDate } from '@/lib/dates';
import type { RecordMetadata, RecordsByTable, TableName, Tables } from '@/lib/schemas/entities';
import type { Rank } from '@/lib/schemas/settings';

import { createRandom } from './random';

export type GeneratedLog = { records: RecordsByTable; rank: Rank };

export type LogGenerator = ReturnType<typeof createLogGenerator>;

/** The state that the generation steps share. */
export function createLogGenerator(seed: number, today: IsoDate) {
  const random = createRandom(seed);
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
  let timestamp = parseIsoDate(today).getTime() - 86_400_000;

  function addRecord<Name extends TableName>(
    tableName: Name,
    fields: Omit<Tables[Name], keyof RecordMetadata>,
    id = random.generateId(),
  ): Tables[Name] {
    timestamp += 1;
    const metadata = { id, createdAt: timestamp, updatedAt: timestamp, deletedAt: null };
    const record = { ...metadata, ...fields } as Tables[Name];
    records[tableName].push(record);
    return record;
  }

  return { today, random, records, addRecord };
}
