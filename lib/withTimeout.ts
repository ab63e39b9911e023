export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not settle within timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with a TimeoutError after `timeoutMs`. The timeout does not cancel `operation`. */
export function withTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
