import { useState } from 'react';

import { useAppStateListener } from '@/hooks/common/useAppStateListener';
import { useToday } from '@/hooks/common/useLocalization';
import { useAdapters } from '@/hooks/common/useRuntime';
import type { IsoDate } from '@/lib/dates';
import { getToday } from '@/services/ServiceContext';

/**
 * The date that Quick suburi shows. It does not change at midnight, while the user may be counting. If it is
 * today, it moves to the new today when the app is next foregrounded.
 */
export function useQuickSuburiDate(initialDate: IsoDate | undefined) {
  const adapters = useAdapters();
  const [foregroundDate, setForegroundDate] = useState(useToday());
  const [date, setDate] = useState(initialDate ?? foregroundDate);

  useAppStateListener((isForeground) => {
    if (!isForeground) return;
    const today = getToday(adapters);
    if (date === foregroundDate) setDate(today);
    setForegroundDate(today);
  });

  return { date, setDate };
}
