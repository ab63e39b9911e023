import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useLocalization';
import type { Eligibility } from '@/lib/eligibility';
import { MAX_DAN } from '@/lib/limits';

export type RankDescription = {
  caption: string;
  /** Replaces `caption` on Home, where the card is narrow. */
  shortCaption?: string;
  value: string;
  detail: string;
  ring?: { dan: number; fraction: number };
};

/** Returns null while the rank or its date is unset. */
export function useCountdownDescription(eligibility: Eligibility): RankDescription | null {
  const { t } = useTranslation();
  const { formatDan, formatDate, formatDuration } = useFormatters();
  switch (eligibility.status) {
    case 'rankUnset':
      return null;
    case 'beforeShodan':
      return {
        caption: t('rank.nextGrading'),
        value: formatDan(1),
        detail: t('rank.shodanDetail'),
        ring: { dan: 1, fraction: 0 },
      };
    case 'highestDan':
      return {
        caption: t('rank.title'),
        value: formatDan(MAX_DAN),
        detail: t('rank.highestDetail'),
        ring: { dan: MAX_DAN, fraction: 1 },
      };
  }

  const dan = formatDan(eligibility.nextDan);
  const detail = t('rank.eligibleFrom', { date: formatDate(eligibility.eligibleDate) });
  const ring = { dan: eligibility.nextDan, fraction: eligibility.elapsedFraction };
  if (eligibility.status === 'eligible')
    return { caption: t('grading.danTitle', { dan }), value: t('rank.eligible'), detail, ring };
  return {
    caption: t('rank.countdown', { dan }),
    shortCaption: t('rank.shortCountdown', { dan }),
    value: t('rank.remaining', { duration: formatDuration(eligibility.remainingDuration) }),
    detail,
    ring,
  };
}
