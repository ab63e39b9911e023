import { useTranslation } from 'react-i18next';

import type { DeletePrompt } from '@/hooks/common/useConfirmedDelete';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { Grading, Match, Practice } from '@/lib/schemas/entities';

/** The delete confirmations that the Log and the editors share. */
export function useDeletePrompts() {
  const { t } = useTranslation();
  const { formatDan, formatDay, formatMatchName } = useFormatters();
  return {
    getPracticePrompt: ({ date }: Pick<Practice, 'date'>): DeletePrompt => ({
      title: t('practice.deleteTitle'),
      message: t('practice.deleteMessage', { date: formatDay(date) }),
    }),
    getMatchPrompt: (match: Pick<Match, 'date' | 'eventName' | 'kind'>): DeletePrompt => ({
      title: t('match.deleteTitle'),
      message: t('match.deleteMessage', { name: formatMatchName(match), date: formatDay(match.date) }),
    }),
    getGradingPrompt: ({ dan, date }: Pick<Grading, 'dan' | 'date'>): DeletePrompt => ({
      title: t('grading.deleteTitle'),
      message: t('grading.deleteMessage', { dan: formatDan(dan), date: formatDay(date) }),
    }),
  };
}
