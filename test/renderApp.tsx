// Screen tests render the real app on real SQLite. Timers are fake, and each action waits until the app is idle.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app/App';
import { updateSettings } from '@/services/settings/settings';
import { useDialogStore } from '@/store/dialogStore';
import { useSettingsStore } from '@/store/settingsStore';
import { useSyncStatusStore } from '@/store/syncStatusStore';
import { useToastStore } from '@/store/toastStore';

import { createTestAdapters } from './createTestAdapters';
import { createTestContext } from './createTestContext';

// A navigation mounts a screen, whose query result mounts further queries.
const RENDER_PASS_COUNT = 4;

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export const waitUntilIdle = () => advanceTimers(0);

async function mountApp(adapters) {
  for (const store of [useDialogStore, useSettingsStore, useSyncStatusStore, useToastStore]) {
    store.setState(store.getInitialState());
  }
  render(<App adapters={adapters} />);
  await waitUntilIdle();
}

/** Starts the app on a log that holds `records`. `adapters` overrides the default fakes. */
export async function renderApp({
  records = {},
  settings = {},
  now = undefined,
  adapters: overrides = {},
} = {}) {
  jest.useFakeTimers();
  const context = await createTestContext({ records, now });
  await updateSettings(context, settings);
  const adapters = { ...createTestAdapters(context), ...overrides };
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_eventType, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await mountApp(adapters);

  return {
    context,
    adapters,
    async restartApp() {
      screen.unmount();
      await mountApp(adapters);
    },
    async setAppState(state) {
      act(() => appStateListeners.forEach((listener) => listener(state)));
      await waitUntilIdle();
    },
    /** Opens the picker of the button `name` and selects the local `dateTime`. */
    async pickDateTime(name, dateTime) {
      await pressButton(name);
      const [options] = adapters.dateTimePicker.openDialog.mock.lastCall;
      await act(async () => options.onSelect(new Date(dateTime)));
      await waitUntilIdle();
    },
    /** Makes every SQL statement that matches `pattern` fail. Returns the function that ends the failure. */
    failStatements(pattern) {
      const { executeStatement } = context.sqlDriver;
      context.sqlDriver.executeStatement = (sql, parameters) =>
        pattern.test(sql)
          ? Promise.reject(new Error('Injected SQL failure'))
          : executeStatement(sql, parameters);
      return () => Object.assign(context.sqlDriver, { executeStatement });
    },
  };
}

export async function dispatchEvent(element, eventName, ...eventData) {
  // The handler's promise is not awaited: it can wait for a dialog.
  await act(async () => void fireEvent(element, eventName, ...eventData));
  await waitUntilIdle();
}

export const pressElement = (element) => dispatchEvent(element, 'press');

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export const pressControl = (role, name) => pressElement(screen.getAllByRole(role, { name }).at(-1));

export const pressButton = (name) => pressControl('button', name);

export const selectOption = (name) => pressControl('radio', name);

export const openTab = (label) => pressElement(screen.getAllByLabelText(label).at(-1));

export const typeText = (label, text) => dispatchEvent(screen.getByLabelText(label), 'changeText', text);
