import { useTranslation } from 'react-i18next';

import { useOptimisticValues } from '@/hooks/common/useOptimisticValues';
import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import type { IsoDate } from '@/lib/dates';
import { isSuburiTypeNameTaken } from '@/lib/isSuburiTypeNameTaken';
import type { SuburiType } from '@/lib/schemas/entities';
import { suburiTypeFormSchema } from '@/lib/schemas/forms';
import { listPracticeSuburiTotals } from '@/services/suburi/listPracticeSuburiTotals';
import {
  getQuickSuburiTotal,
  listSuburiCounts,
  setSuburiCount,
  type SuburiSession,
} from '@/services/suburi/suburiCounts';
import {
  createSuburiType,
  deleteSuburiType,
  listSuburiTypes,
  updateSuburiType,
} from '@/services/suburi/suburiTypes';

export function useSuburiCounts(requestedSession: SuburiSession) {
  const query = useServiceQuery(['suburiCounts', requestedSession], async (context) => ({
    session: requestedSession,
    rows: await listSuburiCounts(context, requestedSession),
    practiceTotals:
      requestedSession.practiceId === null
        ? await listPracticeSuburiTotals(context, requestedSession.date)
        : [],
  }));
  const counts = useOptimisticValues<number>();
  const writeCount = useServiceMutation(setSuburiCount);
  // While another day loads, the previous day stays on screen; a tap must write to the day that it shows.
  const { session, rows } = query.data ?? { session: requestedSession, rows: [] };
  const toRowKey = (typeId: string) => JSON.stringify([session, typeId]);

  return {
    query,
    rows: rows.map(({ type, count }) => ({
      key: toRowKey(type.id),
      type,
      count: counts.getValue(toRowKey(type.id), count),
    })),
    setCount: (typeId: string, count: number) =>
      counts.setValue(toRowKey(typeId), count, writeCount(session, typeId, count)),
  };
}

export function useQuickSuburiTotal(date: IsoDate) {
  return useServiceQuery(['quickSuburiTotal', date], (context) => getQuickSuburiTotal(context, date));
}

export function useSuburiTypes() {
  return useServiceQuery(['suburiTypeList'], listSuburiTypes);
}

export function useSuburiTypeEditor(id: string, type: SuburiType | null, liveTypes: SuburiType[]) {
  const { t } = useTranslation();
  const storedValues = { name: type?.name ?? '' };
  const otherTypes = liveTypes.filter((liveType) => liveType.id !== id);
  const schema = suburiTypeFormSchema.refine(({ name }) => !isSuburiTypeNameTaken(name, otherTypes), {
    path: ['name'],
    error: 'suburiTypeExists',
  });
  return useRecordEditor({
    tableName: 'suburiTypes',
    id,
    isSaved: type !== null,
    schema,
    storedValues,
    createRecord: createSuburiType,
    updateRecord: updateSuburiType,
    deleteRecord: deleteSuburiType,
    deletePrompt: { title: t('suburi.deleteTitle'), message: t('suburi.deleteMessage', storedValues) },
  });
}
