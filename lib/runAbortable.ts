/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal was aborted before the operation started');
}

/** Rejects as soon as `signal` aborts. A started `operation` is not cancelled; its result is discarded. */
export function runAbortable<Result>(signal: AbortSignal, operation: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const handleAbort = () => reject(new Error('signal was aborted before the operation settled'));
    signal.addEventListener('abort', handleAbort);
    operation()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
