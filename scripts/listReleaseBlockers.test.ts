import { listReleaseBlockers } from './listReleaseBlockers';

const RELEASE_SETTINGS = {
  applicationId: 'org.example.keikocho',
  privacyPolicyUrl: 'https://example.org/privacy',
  googleWebClientId: '1-a.apps.googleusercontent.com',
  cloudStorageVersion: '3.1.1',
};

function listBlockers(overrides) {
  const { applicationId, cloudStorageVersion, ...extra } = { ...RELEASE_SETTINGS, ...overrides };
  const config = { ios: { bundleIdentifier: applicationId }, android: { package: applicationId }, extra };
  return listReleaseBlockers(config, cloudStorageVersion);
}

it.each(['3.1.1', '3.1.10', '10.0.0'])(
  'accepts complete settings with cloudStorageVersion %s',
  (cloudStorageVersion) => {
    expect(listBlockers({ cloudStorageVersion })).toEqual([]);
  },
);

it.each([
  [{ applicationId: 'com.keikocho.app' }, 'APPLICATION_ID'],
  [{ privacyPolicyUrl: undefined }, 'PRIVACY_POLICY_URL is not set'],
  [{ privacyPolicyUrl: 'example.org/privacy' }, 'PRIVACY_POLICY_URL is "example.org/privacy"'],
  [{ privacyPolicyUrl: 'http://example.org' }, 'expected an https URL'],
  [{ googleWebClientId: '' }, 'GOOGLE_WEB_CLIENT_ID is not set'],
  [{ googleWebClientId: '12345' }, 'GOOGLE_WEB_CLIENT_ID is "12345"'],
  [{ cloudStorageVersion: '3.1.0' }, 'react-native-cloud-storage is 3.1.0'],
])('reports %j', (overrides, expectedText) => {
  expect(listBlockers(overrides)).toEqual([expect.stringContaining(expectedText)]);
});

it('reports every blocker in one run', () => {
  expect(listBlockers({ privacyPolicyUrl: '', googleWebClientId: '' })).toHaveLength(2);
});
