import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { PracticeTheme } from '@/lib/carryOver';

/** Returns null for a theme that was not carried. */
export function formatCarryCount(t: TFunction, { carriedFromId, unmetCount }: PracticeTheme): string | null {
  if (carriedFromId === null) return null;
  return unmetCount < 2 ? t('practice.carried') : t('practice.carriedTimes', { count: unmetCount });
}

export function CarriedBadge({ theme }: { theme: PracticeTheme }) {
  const label = formatCarryCount(useTranslation().t, theme);
  return label === null ? null : <Badge tone="warning" icon="redo" label={label} />;
}
