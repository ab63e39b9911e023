import { fetch } from 'expo/fetch';
import { z } from 'zod';

import type { AccessTokenProvider } from './AccessTokenProvider';
import { CloudError, getRequestTimeoutMs, type CloudErrorReason } from './CloudFileStore';
import { runCloudRequest } from './runCloudRequest';

type DriveRequest = {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  /** The size of the file content that the request uploads or downloads. */
  byteCount?: number;
};

type DriveResponse = { ok: boolean; status: number; headers: Headers; body: Uint8Array };

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

// Keyed by the `reason` of a 403 response. Any other reason is a missing permission.
const FORBIDDEN_REASONS: Record<string, CloudErrorReason> = {
  storageQuotaExceeded: 'storageFull',
  rateLimitExceeded: 'unavailable',
  userRateLimitExceeded: 'unavailable',
  dailyLimitExceeded: 'unavailable',
  accessNotConfigured: 'notConfigured',
};

/** Retries once with a new token on status 401. Returns null on 404 and rejects on any other failure. */
export async function sendDriveRequest(
  tokenProvider: AccessTokenProvider,
  request: DriveRequest,
): Promise<DriveResponse | null> {
  const accessToken = await tokenProvider.getAccessToken();
  let response = await fetchWithTimeout(request, accessToken);
  if (response.status === 401) {
    await tokenProvider.invalidateAccessToken(accessToken);
    response = await fetchWithTimeout(request, await tokenProvider.getAccessToken());
  }

  if (response.ok) return response;
  if (response.status === 404) return null;
  throw new CloudError(
    classifyResponse(response),
    `Google Drive ${request.method} request returned status ${response.status}`,
  );
}

/** Returns null when the body is not JSON or does not match `schema`. */
export function parseJsonBody<Body>(response: DriveResponse, schema: z.ZodType<Body>): Body | null {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(response.body)));
  } catch {
    return null;
  }
}

async function fetchWithTimeout(request: DriveRequest, accessToken: string): Promise<DriveResponse> {
  const abortController = new AbortController();
  try {
    // An abort signal alone is no timeout: on Android, arrayBuffer never settles for an interrupted body.
    return await runCloudRequest(
      () => fetchResponse(request, accessToken, abortController.signal),
      () => 'offline',
      getRequestTimeoutMs(request.byteCount),
    );
  } catch (error) {
    abortController.abort();
    throw error;
  }
}

async function fetchResponse(
  request: DriveRequest,
  accessToken: string,
  signal: AbortSignal,
): Promise<DriveResponse> {
  const response = await fetch(request.url, {
    method: request.method,
    headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
    body: request.body,
    credentials: 'omit',
    signal,
  });
  const body = new Uint8Array(await response.arrayBuffer());
  return { ok: response.ok, status: response.status, headers: response.headers, body };
}

function classifyResponse(response: DriveResponse): CloudErrorReason {
  if (response.status === 401) return 'signedOut';
  if (response.status !== 403) return 'unavailable';
  const driveReason = parseJsonBody(response, errorBodySchema)?.error.errors[0]?.reason ?? '';
  return FORBIDDEN_REASONS[driveReason] ?? 'refused';
}
