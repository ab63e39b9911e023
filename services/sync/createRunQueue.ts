/** Runs operations one at a time, in order. */
export function createRunQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let abortController = new AbortController();

  return {
    enqueueOperation(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
      const { signal } = abortController;
      const result = lastOperation.then(() => operation(signal));
      lastOperation = Promise.allSettled([result]);
      return result;
    },
    /** Aborts the signal of the running operation and of every queued one. */
    abortOperations(): void {
      abortController.abort();
      abortController = new AbortController();
    },
  };
}
