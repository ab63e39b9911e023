import { useEffect, useState } from 'react';

import { parseIsoDate, shiftDate, toIsoDate, type IsoDate } from '@/lib/dates';

import { useAppStateListener } from './useAppStateListener';

/** Returns the local date, refreshed at midnight and on foreground. Screens read it through useToday. */
export function useCurrentDate(getCurrentTime: () => number): IsoDate {
  const [refreshTime, setRefreshTime] = useState(getCurrentTime);

  useAppStateListener((isForeground) => {
    if (isForeground) setRefreshTime(getCurrentTime());
  });

  useEffect(() => {
    const nextMidnight = parseIsoDate(shiftDate(toIsoDate(refreshTime), 1)).getTime();
    const timer = setTimeout(() => setRefreshTime(getCurrentTime()), nextMidnight - refreshTime);
    return () => clearTimeout(timer);
  }, [refreshTime, getCurrentTime]);

  return toIsoDate(refreshTime);
}
