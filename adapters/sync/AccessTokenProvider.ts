/** OAuth access tokens for the user's Google Drive app data. Every method rejects with a CloudError. */
export interface AccessTokenProvider {
  /** May show the account picker and the consent screen. */
  requestAccess(): Promise<void>;
  /** The next requestAccess starts at the account picker. */
  signOut(): Promise<void>;
  getAccessToken(): Promise<string>;
  /** Removes `accessToken` from the cache, so that `getAccessToken` returns a new one. */
  invalidateAccessToken(accessToken: string): Promise<void>;
}
