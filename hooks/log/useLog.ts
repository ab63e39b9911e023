import { useNavigation } from '@react-navigation/native';

import { useConfirmedDelete } from '@/hooks/common/useConfirmedDelete';
import { usePagedServiceQuery } from '@/hooks/common/usePagedServiceQuery';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { getPracticeRouteName } from '@/hooks/practices/practiceNavigation';
import type { IsoDate } from '@/lib/dates';
import type { Practice } from '@/lib/schemas/entities';
import { deleteGrading } from '@/services/gradings/gradings';
import { getLogPage, listDayEntries, type LogCursor, type LogEntry } from '@/services/log/logEntries';
import type { LogFilter, LogRecordType } from '@/services/log/logFilter';
import { deleteMatch } from '@/services/matches/matches';
import { deletePractice } from '@/services/practices/practices';

import { useDeletePrompts } from './useDeletePrompts';

const DELETE_SERVICES = { practice: deletePractice, match: deleteMatch, grading: deleteGrading };

export function useLogEntries(filter: LogFilter) {
  return usePagedServiceQuery(['log', filter], (context, cursor: LogCursor | null) =>
    getLogPage(context, filter, cursor),
  );
}

export function useDayEntries(date: IsoDate) {
  return useServiceQuery(['dayEntries', date], (context) => listDayEntries(context, date));
}

type EditorTarget = { recordType: LogRecordType; id?: string; status?: Practice['status'] };

/**
 * Returns a function that opens the editor of a record, or of a new one when `id` is absent.
 * The editor of a reviewed practice is its page.
 */
export function useOpenLogEditor() {
  const navigation = useNavigation();
  return ({ recordType, id, status }: EditorTarget) => {
    if (recordType === 'match') navigation.navigate('MatchEditor', { matchId: id });
    else if (recordType === 'grading') navigation.navigate('GradingEditor', { gradingId: id });
    else if (id && status) navigation.navigate(getPracticeRouteName({ status }), { practiceId: id });
    else navigation.navigate('PracticeEditor', { practiceId: id });
  };
}

export function useDeleteLogEntry() {
  const { getPracticePrompt, getMatchPrompt, getGradingPrompt } = useDeletePrompts();
  const confirmAndDelete = useConfirmedDelete((context, entry: LogEntry) =>
    DELETE_SERVICES[entry.recordType](context, entry.id),
  );

  function getPrompt(entry: LogEntry) {
    if (entry.recordType === 'practice') return getPracticePrompt(entry);
    return entry.recordType === 'match' ? getMatchPrompt(entry) : getGradingPrompt(entry);
  }

  return (entry: LogEntry) => confirmAndDelete(entry, getPrompt(entry));
}
