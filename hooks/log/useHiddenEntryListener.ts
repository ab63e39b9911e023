import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useRuntime } from '@/hooks/common/useRuntime';
import { hidesNewEntry } from '@/services/log/logEntries';
import type { LogFilter } from '@/services/log/logFilter';

/** Calls `onHiddenEntry` when the user returns to the screen after adding an entry that `filter` hides. */
export function useHiddenEntryListener(filter: LogFilter, onHiddenEntry: () => void): void {
  const navigation = useNavigation();
  const { serviceContext } = useRuntime();
  const blurTimeRef = useRef<number>(null);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        blurTimeRef.current = serviceContext.getCurrentTime();
      }),
    [navigation, serviceContext],
  );

  useEffect(() =>
    navigation.addListener('focus', async () => {
      if (blurTimeRef.current === null) return;
      // The list's own query reports a failed read.
      const isHidden = await hidesNewEntry(serviceContext, filter, blurTimeRef.current).catch(() => false);
      if (isHidden) onHiddenEntry();
    }),
  );
}
