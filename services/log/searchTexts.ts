// database/migrations/searchTexts.ts describes the table and the triggers that maintain it.
import { sql } from 'kysely';

import type { DatabaseContext } from '@/database/Database';
import { defineTransaction } from '@/database/defineTransaction';
import { toProseKey, toSearchKey } from '@/lib/searchKey';
import { createTimeSlicer } from '@/lib/timeSlicer';

const MAX_BATCH_ROW_COUNT = 300;
/** Must be at least MAX_TEXT_LENGTH, so that a batch has at least one row. */
const MAX_BATCH_TEXT_LENGTH = 20_000;

const NAME_FIELDS = ['personName', 'phoneticName', 'dojoName'] as const;

type ProseField =
  'theme' | 'practiceNote' | 'advice' | 'jigeikoNotes' | 'eventName' | 'award' | 'venue' | 'reflection';
export type SearchTextField = ProseField | (typeof NAME_FIELDS)[number];

export type SearchTextRow = {
  field: SearchTextField;
  recordId: string;
  ownerId: string;
  text: string;
  searchKey: string;
};

type PendingRow = Pick<SearchTextRow, 'field' | 'text'> & { rowId: number };

function calculateSearchKey({ field, text }: PendingRow): string {
  return NAME_FIELDS.some((nameField) => nameField === field) ? toSearchKey(text) : toProseKey(text);
}

/** Returns the number of keys written. The transaction prevents an edit between the read and the write. */
const fillKeyBatch = defineTransaction(async ({ database }: DatabaseContext) => {
  const { rows } = await sql<PendingRow>`
    select rowId, field, text from (
      select *, sum(length(text)) over (order by rowId) as totalLength
      from (select rowid as rowId, field, text from searchTexts where searchKey is null limit ${MAX_BATCH_ROW_COUNT})
    ) where totalLength <= ${MAX_BATCH_TEXT_LENGTH}
  `.execute(database);
  if (rows.length === 0) return 0;
  const keyPairs = rows.map((row) => [row.rowId, calculateSearchKey(row)]);
  await sql`
    update searchTexts set searchKey = pair.value ->> 1
    from json_each(${JSON.stringify(keyPairs)}) as pair where searchTexts.rowid = pair.value ->> 0
  `.execute(database);
  return rows.length;
});

/** Computes the key of each text that was written since the last search. */
export async function fillSearchKeys(context: DatabaseContext): Promise<void> {
  const timeSlicer = createTimeSlicer();
  while ((await fillKeyBatch(context)) > 0) await timeSlicer.yieldIfExpired();
}
