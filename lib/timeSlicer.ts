const TIME_SLICE_MS = 16;

/** Android stops timers in the background, where a sync must finish, but not idle callbacks. Node has only timers. */
function yieldToEventLoop(): Promise<unknown> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'function') requestIdleCallback(resolve, { timeout: TIME_SLICE_MS });
    else setTimeout(resolve, 0);
  });
}

/**
 * Keeps a long loop from blocking the JS thread. It yields by elapsed time and not on every iteration, because
 * each yield can cost a whole frame in React Native.
 */
export function createTimeSlicer() {
  let sliceStartTime = performance.now();
  return {
    async yieldIfExpired(): Promise<void> {
      if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    },
  };
}
