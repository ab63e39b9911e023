const TIME_SLICE_MS = 16;

/**
 * Keeps a long loop from blocking the JS thread. It yields by elapsed time and not on every iteration, because
 * each timer can cost a whole frame in React Native.
 */
export function createTimeSlicer() {
  let sliceStartTime = performance.now();
  return {
    async yieldIfExpired(): Promise<void> {
      if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    },
  };
}
