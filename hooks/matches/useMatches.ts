import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useInitialDate, useToday } from '@/hooks/common/useLocalization';
import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useDeletePrompts } from '@/hooks/log/useDeletePrompts';
import { boutFormSchema, createMatchFormSchema } from '@/lib/schemas/forms';
import { suggestBoutResult } from '@/lib/suggestBoutResult';
import {
  createBout,
  deleteBout,
  getBoutEditorData,
  updateBout,
  type BoutEditorData,
} from '@/services/matches/bouts';
import {
  createMatch,
  deleteMatch,
  getMatchEditorData,
  updateMatch,
  type MatchEditorData,
} from '@/services/matches/matches';

export function useMatchEditorData(id: string) {
  return useServiceQuery(['matchEditor', id], (context) => getMatchEditorData(context, id));
}

export function useMatchEditor(id: string, { match }: MatchEditorData) {
  const today = useToday();
  const schema = useMemo(() => createMatchFormSchema(today), [today]);
  const initialDate = useInitialDate();
  const storedValues = {
    kind: match?.kind ?? 'tournament',
    eventName: match?.eventName ?? '',
    date: match?.date ?? initialDate,
    award: match?.award ?? '',
  };
  return useRecordEditor({
    tableName: 'matches',
    id,
    isSaved: match !== null,
    schema,
    storedValues,
    createRecord: createMatch,
    updateRecord: updateMatch,
    deleteRecord: deleteMatch,
    deletePrompt: useDeletePrompts().getMatchPrompt(storedValues),
  });
}

export function useBoutEditorData(id: string, matchId: string) {
  return useServiceQuery(['boutEditor', id, matchId], (context) => getBoutEditorData(context, id, matchId));
}

export function useBoutEditor(id: string, matchId: string, { bout, defaults }: BoutEditorData) {
  const { t } = useTranslation();
  const { personId, result, scored, conceded, teamPosition } = bout ?? defaults;
  const isStoredResultSuggested = result === suggestBoutResult({ scored, conceded });
  return useRecordEditor({
    tableName: 'bouts',
    id,
    isSaved: bout !== null,
    schema: boutFormSchema,
    storedValues: { personId: bout?.deletedPersonId ?? personId, result, scored, conceded, teamPosition },
    getSuggestedValues: (values) => (isStoredResultSuggested ? { result: suggestBoutResult(values) } : {}),
    createRecord: (context, newId, values) => createBout(context, newId, { ...values, matchId }),
    updateRecord: updateBout,
    deleteRecord: deleteBout,
    deletePrompt: { title: t('bout.deleteTitle'), message: t('bout.deleteMessage') },
  });
}
