import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInitialDate, useToday } from '@/hooks/common/useLocalization';
import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useDeletePrompts } from '@/hooks/log/useDeletePrompts';
import type { Bout, Technique } from '@/lib/schemas/entities';
import { boutFormSchema, createMatchFormSchema } from '@/lib/schemas/forms';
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

export type BoutSide = 'scored' | 'conceded';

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

function suggestBoutResult({ scored, conceded }: Pick<Bout, 'scored' | 'conceded'>): Bout['result'] {
  if (scored.length === conceded.length) return 'draw';
  return scored.length > conceded.length ? 'win' : 'loss';
}

export function useBoutEditor(id: string, matchId: string, { bout, defaults }: BoutEditorData) {
  const { t } = useTranslation();
  const { personId, result, scored, conceded, teamPosition } = bout ?? defaults;
  const editor = useRecordEditor({
    tableName: 'bouts',
    id,
    isSaved: bout !== null,
    schema: boutFormSchema,
    storedValues: { personId: bout?.deletedPersonId ?? personId, result, scored, conceded, teamPosition },
    createRecord: (context, newId, values) => createBout(context, newId, { ...values, matchId }),
    updateRecord: updateBout,
    deleteRecord: deleteBout,
    deletePrompt: { title: t('bout.deleteTitle'), message: t('bout.deleteMessage') },
  });

  const [isResultOverridden, setIsResultOverridden] = useState(
    result !== suggestBoutResult({ scored, conceded }),
  );

  /** The result follows the points until the user overrides the suggested one. */
  function setPoints(side: BoutSide, points: Technique[]) {
    editor.setField(side, points);
    if (!isResultOverridden)
      editor.setField('result', suggestBoutResult({ ...editor.values, [side]: points }));
  }

  function setResult(nextResult: Bout['result']) {
    editor.setField('result', nextResult);
    setIsResultOverridden(nextResult !== suggestBoutResult(editor.values));
  }

  return { ...editor, setPoints, setResult };
}
