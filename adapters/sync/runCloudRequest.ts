import { TimeoutError, withTimeout } from '@/lib/withTimeout';

import { CloudError, getRequestTimeoutMs, type CloudErrorReason } from './CloudFileStore';

type ErrorClassifier = (error: unknown) => CloudErrorReason;

/** Wraps `error` with the reason from `classifyError`, unless it is already a CloudError or a timeout. */
export function toCloudError(error: unknown, classifyError: ErrorClassifier): CloudError {
  if (error instanceof CloudError) return error;
  const reason = error instanceof TimeoutError ? 'timeout' : classifyError(error);
  return new CloudError(reason, `Cloud request failed with reason ${reason}: ${String(error)}`, {
    cause: error,
  });
}

/** Applies `timeoutMs` to `sendRequest` and converts every failure to a CloudError. */
export async function runCloudRequest<Result>(
  sendRequest: () => Promise<Result>,
  classifyError: ErrorClassifier,
  timeoutMs = getRequestTimeoutMs(),
): Promise<Result> {
  try {
    return await withTimeout(sendRequest(), timeoutMs);
  } catch (error) {
    throw toCloudError(error, classifyError);
  }
}
