import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { openTab, pressButton, renderApp } from '@/test/renderApp';

async function openPrivacyScreen(adapters) {
  await renderApp({ adapters });
  await openTab('Settings');
  await pressButton('Privacy');
}

it('opens privacyPolicyUrl', async () => {
  await openPrivacyScreen({ privacyPolicyUrl: 'https://example.org/privacy' });
  await pressButton('Privacy policy on the web');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/privacy');
});

it('has no link without privacyPolicyUrl', async () => {
  await openPrivacyScreen({});
  expect(screen.queryByText('Privacy policy on the web')).toBeNull();
});

it('describes only the cloud provider of this platform', async () => {
  await openPrivacyScreen({ cloudFileStore: { ...createFakeCloudFileStore(), provider: 'googleDrive' } });
  expect(screen.getByText(/your own Google Drive/)).toBeOnTheScreen();
  expect(screen.queryByText(/iCloud/)).toBeNull();
});
