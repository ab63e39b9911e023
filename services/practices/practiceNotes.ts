import { defineTransaction } from '@/database/defineTransaction';
import { findRecord } from '@/database/reads';
import { insertRecord, updateRecord } from '@/database/writes';
import type { ServiceContext } from '@/services/ServiceContext';

/** Two phones derive the same id, so a practice never has two notes. */
const toNoteId = (practiceId: string) => `${practiceId}:note`;

/** Returns '' for a practice without a note. */
export async function getPracticeNoteText({ database }: ServiceContext, practiceId: string): Promise<string> {
  const note = await database
    .selectFrom('practiceNotes')
    .select('text')
    .where('id', '=', toNoteId(practiceId))
    .executeTakeFirst();
  return note?.text ?? '';
}

export const savePracticeNote = defineTransaction(
  async (context: ServiceContext, practiceId: string, text: string) => {
    if (text === (await getPracticeNoteText(context, practiceId))) return;
    const id = toNoteId(practiceId);
    if (await findRecord(context, 'practiceNotes', id))
      await updateRecord(context, 'practiceNotes', id, { text });
    else await insertRecord(context, 'practiceNotes', { practiceId, text }, id);
  },
);
