import { defineTransaction } from '@/database/defineTransaction';
import { getRecord } from '@/database/reads';
import { insertRecord, updateRecord } from '@/database/writes';
import { groupBy, sumBy } from '@/lib/collections';
import type { IsoDate } from '@/lib/dates';
import type { SuburiType } from '@/lib/schemas/entities';
import { distributeCount } from '@/lib/suburiCount';
import { assertDateNotAfterTomorrow, type ServiceContext } from '@/services/ServiceContext';

import { selectSuburiTypes } from './suburiTypes';

/** The suburi of one practice, or the Quick suburi of one date. */
export type SuburiSession = { practiceId: string } | { practiceId: null; date: IsoDate };

export type SuburiCount = { type: SuburiType; count: number };

function selectEntries({ database }: ServiceContext, session: SuburiSession) {
  const query = database.selectFrom('suburiEntries').select(['id', 'typeId', 'count']).orderBy('createdAt');
  return session.practiceId === null
    ? query.where('practiceId', 'is', null).where('date', '=', session.date)
    : query.where('practiceId', '=', session.practiceId);
}

/** Returns every live type, and each deleted type that has an entry in `session`. */
export async function listSuburiCounts(
  context: ServiceContext,
  session: SuburiSession,
): Promise<SuburiCount[]> {
  const types = await selectSuburiTypes(context).execute();
  const entriesByTypeId = groupBy(await selectEntries(context, session).execute(), (entry) => entry.typeId);
  return types
    .filter((type) => type.deletedAt === null || entriesByTypeId.has(type.id))
    .map((type) => ({ type, count: sumBy(entriesByTypeId.get(type.id) ?? [], (entry) => entry.count) }));
}

export async function getQuickSuburiTotal(context: ServiceContext, date: IsoDate): Promise<number> {
  const entries = await selectEntries(context, { practiceId: null, date }).execute();
  return sumBy(entries, (entry) => entry.count);
}

async function resolveSessionDate(context: ServiceContext, session: SuburiSession): Promise<IsoDate> {
  if (session.practiceId !== null) return (await getRecord(context, 'practices', session.practiceId)).date;
  assertDateNotAfterTomorrow(context, session.date);
  return session.date;
}

export const setSuburiCount = defineTransaction(
  async (context: ServiceContext, session: SuburiSession, typeId: string, count: number) => {
    const entries = await selectEntries(context, session).where('typeId', '=', typeId).execute();
    if (entries.length === 0 && count > 0) {
      const date = await resolveSessionDate(context, session);
      await insertRecord(context, 'suburiEntries', {
        practiceId: session.practiceId,
        date,
        typeId,
        count,
      });
    }
    for (const entry of distributeCount(entries, count)) {
      await updateRecord(context, 'suburiEntries', entry.id, { count: entry.count });
    }
  },
);

export async function updateSuburiDates(
  context: ServiceContext,
  practiceId: string,
  date: IsoDate,
): Promise<void> {
  const entries = await selectEntries(context, { practiceId }).where('date', '!=', date).execute();
  for (const entry of entries) await updateRecord(context, 'suburiEntries', entry.id, { date });
}
