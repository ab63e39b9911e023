import { render } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { useSettingsStore } from '@/store/settingsStore';

import { AppearanceProvider } from './AppearanceProvider';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: jest.fn() }));

it.each([
  ['dark', 'light'],
  ['light', 'dark'],
])('gives the %s appearance %s navigation bar buttons', (appearance, style) => {
  useSettingsStore.setState({ appearance });
  render(<AppearanceProvider setColorScheme={jest.fn()} />);
  expect(NavigationBar).toHaveBeenLastCalledWith({ style }, undefined);
});
