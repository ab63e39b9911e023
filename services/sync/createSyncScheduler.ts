import type { Connectivity } from '@/adapters/sync/Connectivity';

const EDIT_DEBOUNCE_MS = 3000;
const POLL_INTERVAL_MS = 60_000;
// iCloud lists and downloads files some time after it is first asked for them.
const FOLLOW_UP_DELAY_MS = 10_000;

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Decides when `runSync` is called. */
export function createSyncScheduler(connectivity: Connectivity, runSync: () => void) {
  let debounceTimer: Timer;
  let followUpTimer: Timer;
  let pollTimer: Timer;
  let isInBackground = false;
  let removeOnlineListener: (() => void) | undefined;

  function clearDebounceTimer(): void {
    clearTimeout(debounceTimer);
    debounceTimer = undefined;
  }

  function flushEdits(): void {
    clearDebounceTimer();
    runSync();
  }

  function cancelScheduledRuns(): void {
    clearDebounceTimer();
    clearTimeout(followUpTimer);
  }

  // In the background Android stops JS timers and iOS suspends the app, so an edit cannot wait for its timer.
  function handleAppStateChange(isForeground: boolean): void {
    isInBackground = !isForeground;
    clearInterval(pollTimer);
    if (isForeground) pollTimer = setInterval(runSync, POLL_INTERVAL_MS);
    if (isForeground || debounceTimer !== undefined) flushEdits();
  }

  return {
    cancelScheduledRuns,
    handleAppStateChange,
    handleEdit(): void {
      clearDebounceTimer();
      if (isInBackground) runSync();
      else debounceTimer = setTimeout(flushEdits, EDIT_DEBOUNCE_MS);
    },
    scheduleFollowUp(): void {
      clearTimeout(followUpTimer);
      followUpTimer = setTimeout(runSync, FOLLOW_UP_DELAY_MS);
    },
    startScheduler(): void {
      removeOnlineListener = connectivity.addOnlineListener(runSync);
      handleAppStateChange(true);
    },
    stopScheduler(): void {
      removeOnlineListener?.();
      clearInterval(pollTimer);
      cancelScheduledRuns();
    },
  };
}
