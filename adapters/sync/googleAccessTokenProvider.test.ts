import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { createGoogleAccessTokenProvider } from './googleAccessTokenProvider';

jest.mock('react-native-nitro-google-signin', () => ({ GoogleOneTapSignIn: {} }));

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const CANCELLED_MESSAGE = 'Authorization UI cancelled.';

let provider;
let currentUser;

function buildUser(additionalScopes) {
  return {
    user: { id: 'user-1' },
    scopes: ['openid', 'email', 'profile', ...additionalScopes],
    idToken: 'id-token',
  };
}

/** A Kotlin exception as Nitro passes it to JavaScript: a plain Error without `code`. */
function createNativeError(message) {
  return new Error(`com.nitrogooglesignin.GoogleSignInException: ${message}`);
}

beforeEach(() => {
  provider = createGoogleAccessTokenProvider('web-client-id');
  currentUser = null;
  let accessTokens = ['access-token', 'refreshed-token'];
  Object.assign(GoogleOneTapSignIn, {
    configure: jest.fn(),
    checkPlayServices: jest.fn(async () => undefined),
    getCurrentUser: () => currentUser,
    getTokens: jest.fn(async () => ({ idToken: 'id-token', accessToken: accessTokens[0] })),
    async clearCachedAccessToken(accessToken) {
      accessTokens = accessTokens.filter((token) => token !== accessToken);
    },
    presentExplicitSignIn: jest.fn(async () => {
      currentUser = buildUser([]);
      return { type: 'success', data: currentUser };
    }),
    requestScopes: jest.fn(async (scopes) => {
      currentUser = buildUser(scopes);
      return { accessToken: 'access-token', serverAuthCode: null };
    }),
    signOut: async () => {
      currentUser = null;
    },
  });
});

afterEach(() => jest.useRealTimers());

it.each(['requestAccess', 'getAccessToken'])(
  '%s rejects with notConfigured without webClientId',
  async (method) => {
    provider = createGoogleAccessTokenProvider(undefined);
    await expect(provider[method]()).rejects.toMatchObject({ reason: 'notConfigured' });
  },
);

describe('requestAccess', () => {
  it('requests the app data scope only', async () => {
    await provider.requestAccess();
    expect(GoogleOneTapSignIn.requestScopes).toHaveBeenCalledWith([DRIVE_SCOPE]);
  });

  it('skips the account picker when an account is signed in', async () => {
    currentUser = buildUser([DRIVE_SCOPE]);
    await provider.requestAccess();
    expect(GoogleOneTapSignIn.presentExplicitSignIn).not.toHaveBeenCalled();
  });

  it('applies no timeout to the consent screen', async () => {
    jest.useFakeTimers();
    GoogleOneTapSignIn.requestScopes.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 60_000)));
    const result = provider.requestAccess();
    await jest.advanceTimersByTimeAsync(60_000);
    await expect(result).resolves.toBeUndefined();
  });

  it.each([
    ['cancelled', 'refused'],
    ['noSavedCredentialFound', 'signedOut'],
  ])('maps the sign-in response %s to the reason %s', async (type, reason) => {
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type, data: null });
    await expect(provider.requestAccess()).rejects.toMatchObject({ reason });
  });

  it.each([
    [CANCELLED_MESSAGE, 'refused'],
    ['16: ', 'refused'],
    ['7: ', 'offline'],
    ['10:  Check the Android OAuth client package name', 'notConfigured'],
    ['17: ', 'unavailable'],
  ])('maps the native error "%s" to the reason %s', async (message, reason) => {
    GoogleOneTapSignIn.requestScopes.mockRejectedValue(createNativeError(message));
    await expect(provider.requestAccess()).rejects.toMatchObject({ name: 'CloudError', reason });
  });

  it('starts at the account picker again after a refused consent', async () => {
    GoogleOneTapSignIn.requestScopes.mockRejectedValueOnce(createNativeError(CANCELLED_MESSAGE));
    await expect(provider.requestAccess()).rejects.toMatchObject({ reason: 'refused' });
    await provider.requestAccess();
    expect(GoogleOneTapSignIn.presentExplicitSignIn).toHaveBeenCalledTimes(2);
  });

  it('keeps the account after a network error', async () => {
    currentUser = buildUser([DRIVE_SCOPE]);
    GoogleOneTapSignIn.requestScopes.mockRejectedValue(createNativeError('7: '));
    await expect(provider.requestAccess()).rejects.toMatchObject({ reason: 'offline' });
    expect(await provider.getAccessToken()).toBe('access-token');
  });
});

describe('getAccessToken', () => {
  beforeEach(() => {
    currentUser = buildUser([DRIVE_SCOPE]);
  });

  it('returns a token for the stored account without a call to requestAccess', async () => {
    expect(await provider.getAccessToken()).toBe('access-token');
    expect(GoogleOneTapSignIn.configure).toHaveBeenCalledWith({ webClientId: 'web-client-id' });
  });

  it.each([
    ['no account is signed in', null],
    ['the account lacks the scope', buildUser([])],
  ])('rejects with signedOut and cannot prompt when %s', async (_description, user) => {
    currentUser = user;
    await expect(provider.getAccessToken()).rejects.toMatchObject({ reason: 'signedOut' });
    expect(GoogleOneTapSignIn.getTokens).not.toHaveBeenCalled();
  });

  it('does not open the consent screen again after a refusal', async () => {
    GoogleOneTapSignIn.getTokens.mockRejectedValue(createNativeError(CANCELLED_MESSAGE));
    await expect(provider.getAccessToken()).rejects.toMatchObject({ reason: 'refused' });
    await expect(provider.getAccessToken()).rejects.toMatchObject({ reason: 'signedOut' });
    expect(GoogleOneTapSignIn.getTokens).toHaveBeenCalledTimes(1);
  });

  it('recovers after a network error', async () => {
    GoogleOneTapSignIn.getTokens.mockRejectedValueOnce(createNativeError('7: '));
    await expect(provider.getAccessToken()).rejects.toMatchObject({ reason: 'offline' });
    expect(await provider.getAccessToken()).toBe('access-token');
  });

  it('reuses a native request that outlived its timeout', async () => {
    jest.useFakeTimers();
    GoogleOneTapSignIn.getTokens.mockReturnValueOnce(
      new Promise((resolve) => setTimeout(() => resolve({ accessToken: 'late-token' }), 20_000)),
    );
    const firstResult = provider.getAccessToken().catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);
    const secondResult = provider.getAccessToken();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await firstResult).toMatchObject({ reason: 'timeout' });
    expect(await secondResult).toBe('late-token');
  });
});

describe('invalidateAccessToken', () => {
  it('makes getAccessToken return a new token', async () => {
    await provider.requestAccess();
    await provider.invalidateAccessToken(await provider.getAccessToken());
    expect(await provider.getAccessToken()).toBe('refreshed-token');
  });
});

describe('signOut', () => {
  it('makes getAccessToken reject with signedOut', async () => {
    await provider.requestAccess();
    await provider.signOut();
    await expect(provider.getAccessToken()).rejects.toMatchObject({ reason: 'signedOut' });
  });

  it('resolves without webClientId', async () => {
    await expect(createGoogleAccessTokenProvider(undefined).signOut()).resolves.toBeUndefined();
  });
});
