import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';

/** Returns null for a theme that was not carried. */
export function formatCarryCount(t: TFunction, carryCount: number): string | null {
  if (carryCount === 0) return null;
  return carryCount === 1 ? t('practice.carried') : t('practice.carriedTimes', { count: carryCount });
}

export function CarriedBadge({ carryCount }: { carryCount: number }) {
  const label = formatCarryCount(useTranslation().t, carryCount);
  return label === null ? null : <Badge tone="warning" icon="redo" label={label} />;
}
