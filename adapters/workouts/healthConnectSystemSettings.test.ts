import { Linking } from 'react-native';
import { getSdkStatus, openHealthConnectSettings } from 'react-native-health-connect';

import { healthConnectSystemSettings } from './healthConnectSystemSettings';

jest.mock('react-native-health-connect', () =>
  jest.requireActual('@/test/fakes/fakeHealthConnectModule').createFakeHealthConnectModule(),
);

beforeEach(() => jest.clearAllMocks());

it('opens the Health Connect settings for SDK status 3', async () => {
  getSdkStatus.mockResolvedValue(3);
  await healthConnectSystemSettings.openHealthConnectSettings();
  expect(openHealthConnectSettings).toHaveBeenCalledTimes(1);
});

it.each([1, 2])('opens the store page instead for SDK status %d', async (status) => {
  getSdkStatus.mockResolvedValue(status);
  await healthConnectSystemSettings.openHealthConnectSettings();
  expect(Linking.openURL).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
  expect(openHealthConnectSettings).not.toHaveBeenCalled();
});
