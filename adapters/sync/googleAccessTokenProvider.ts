import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import type { AccessTokenProvider } from './AccessTokenProvider';
import { CloudError, type CloudErrorReason } from './CloudFileStore';
import { runCloudRequest, toCloudError } from './runCloudRequest';

const DRIVE_APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

// Nitro passes a Kotlin exception to JavaScript as its message only, without the library's `code` field.
// The numbers are Google Play services status codes: 16 is CANCELED and 7 is NETWORK_ERROR.
const ERROR_PATTERNS: { pattern: RegExp; reason: CloudErrorReason }[] = [
  { pattern: /Authorization UI cancelled|Exception: 16:/, reason: 'refused' },
  { pattern: /Exception: 7:/, reason: 'offline' },
  { pattern: /Check the Android OAuth client/, reason: 'notConfigured' },
];

export function createGoogleAccessTokenProvider(webClientId: string | undefined): AccessTokenProvider {
  let pendingTokenRequest: Promise<string> | null = null;

  function configureSignIn(): void {
    if (!webClientId) throw new CloudError('notConfigured', 'GOOGLE_WEB_CLIENT_ID was not set at build time');
    GoogleOneTapSignIn.configure({ webClientId });
  }

  return {
    async requestAccess() {
      try {
        configureSignIn();
        await GoogleOneTapSignIn.checkPlayServices();
        if (!GoogleOneTapSignIn.getCurrentUser()) await selectAccount();
        await requestDriveScope();
      } catch (error) {
        throw toCloudError(error, classifyError);
      }
    },

    signOut: () =>
      runCloudRequest(async () => {
        if (!webClientId) return;
        configureSignIn();
        if (GoogleOneTapSignIn.getCurrentUser()) await GoogleOneTapSignIn.signOut();
      }, classifyError),

    getAccessToken: () =>
      runCloudRequest(() => {
        configureSignIn();
        // A request can outlive its timeout on the consent screen. Reusing it avoids queuing a second screen.
        pendingTokenRequest ??= fetchAccessToken().finally(() => {
          pendingTokenRequest = null;
        });
        return pendingTokenRequest;
      }, classifyError),

    invalidateAccessToken: (accessToken) =>
      runCloudRequest(() => GoogleOneTapSignIn.clearCachedAccessToken(accessToken), classifyError),
  };
}

async function selectAccount(): Promise<void> {
  const { type } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'success') return;
  throw new CloudError(
    type === 'cancelled' ? 'refused' : 'signedOut',
    `Google sign-in returned type ${type}`,
  );
}

async function requestDriveScope(): Promise<void> {
  try {
    await GoogleOneTapSignIn.requestScopes([DRIVE_APP_DATA_SCOPE]);
  } catch (error) {
    // The account may be the wrong one or no longer on the device, so the next attempt starts at the picker.
    if (classifyError(error) !== 'offline') await GoogleOneTapSignIn.signOut();
    throw error;
  }
}

async function fetchAccessToken(): Promise<string> {
  if (!GoogleOneTapSignIn.getCurrentUser()?.scopes.includes(DRIVE_APP_DATA_SCOPE)) {
    throw new CloudError('signedOut', `No Google account has granted the scope ${DRIVE_APP_DATA_SCOPE}`);
  }
  try {
    const { accessToken } = await GoogleOneTapSignIn.getTokens();
    return accessToken;
  } catch (error) {
    // getTokens has no silent mode: it opens the consent screen when the user has revoked the scope.
    // Signing out after a refusal stops automatic syncs from opening it again, also after a restart.
    if (classifyError(error) === 'refused') await GoogleOneTapSignIn.signOut();
    throw error;
  }
}

function classifyError(error: unknown): CloudErrorReason {
  return ERROR_PATTERNS.find(({ pattern }) => pattern.test(String(error)))?.reason ?? 'unavailable';
}
