import 'react-native-gesture-handler/jestSetup';

import { useCalendars, useLocales } from 'expo-localization';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ useLocales: jest.fn(), useCalendars: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: jest.fn() }));

// React's development build captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 6;
// The preset makes this a mock function, which would record every call from React's scheduler.
performance.now = Date.now;

beforeEach(() => {
  useLocales.mockReturnValue([{ languageCode: 'en' }]);
  useCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: true }]);
});
