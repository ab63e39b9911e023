import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/Adapters';
import { DialogHost } from '@/components/common/Dialog';
import { ToastHost } from '@/components/common/ToastHost';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { LocalizationProvider } from './providers/LocalizationProvider';
import { RuntimeProvider } from './providers/RuntimeProvider';

// RootNavigator or an error screen hides the splash screen.
void preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppearanceProvider setColorScheme={adapters.setColorScheme}>
            <LocalizationProvider getCurrentTime={adapters.getCurrentTime}>
              <RuntimeProvider adapters={adapters}>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
                <DialogHost />
              </RuntimeProvider>
            </LocalizationProvider>
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
