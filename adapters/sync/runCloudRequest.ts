import { TimeoutError, withTimeout } from '@/lib/withTimeout';

import { CloudError, SYNC_TIMEOUT_MS, type CloudErrorReason } from './CloudFileStore';

type ErrorClassifier = (error: unknown) => CloudErrorReason;

/** Wraps `error` with the reason from `classifyError`, unless it is already a CloudError or a timeout. */
export function toCloudError(error: unknown, classifyError: ErrorClassifier): CloudError {
  if (error instanceof CloudError) return error;
  const reason = error instanceof TimeoutError ? 'timeout' : classifyError(error);
  return new CloudError(reason, `Cloud request failed with reason ${reason}: ${String(error)}`, {
    cause: error,
  });
}

/** Applies SYNC_TIMEOUT_MS to `sendRequest` and converts every failure to a CloudError. */
export async function runCloudRequest<Result>(
  sendRequest: () => Promise<Result>,
  classifyError: ErrorClassifier,
): Promise<Result> {
  try {
    return await withTimeout(sendRequest(), SYNC_TIMEOUT_MS);
  } catch (error) {
    throw toCloudError(error, classifyError);
  }
}
