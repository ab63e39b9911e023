// Screen tests render the real app on real SQLite. Timers are fake, and each action waits until the app is idle.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { App } from '@/app/App';
import { updateSettings } from '@/services/settings/settings';
import { useDialogStore } from '@/store/dialogStore';
import { useSettingsStore } from '@/store/settingsStore';
import { useSyncStatusStore } from '@/store/syncStatusStore';
import { useToastStore } from '@/store/toastStore';

import { createTestAdapters } from './createTestAdapters';
import { createTestContext } from './createTestContext';

const MAX_IDLE_PASS_COUNT = 100;

let commitCount = 0;

/** Advances the timers 1 ms at a time until React commits nothing more. */
export async function waitUntilIdle() {
  for (let passIndex = 0; passIndex < MAX_IDLE_PASS_COUNT; passIndex += 1) {
    const previousCommitCount = commitCount;
    await act(() => jest.advanceTimersByTimeAsync(1));
    if (commitCount === previousCommitCount) return;
  }
  throw new Error(`React is still committing after ${MAX_IDLE_PASS_COUNT} passes`);
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitUntilIdle();
}

async function mountApp(adapters) {
  for (const store of [useDialogStore, useSettingsStore, useSyncStatusStore, useToastStore]) {
    store.setState(store.getInitialState());
  }
  render(
    <Profiler id="App" onRender={() => (commitCount += 1)}>
      <App adapters={adapters} />
    </Profiler>,
  );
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
      if (adapters.dateTimePicker.presentation === 'inline') {
        await dispatchEvent(screen.getByTestId('inlinePicker'), 'select', new Date(dateTime));
        return pressButton('Done');
      }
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

/** Without a `position` of pageX and pageY, a press is never taken for the second tap of a double tap. */
export const buildPressEvent = (position = {}) => ({ timeStamp: Date.now(), nativeEvent: position });

export const pressElement = (element, position) => dispatchEvent(element, 'press', buildPressEvent(position));

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export const pressControl = (role, name) => pressElement(screen.getAllByRole(role, { name }).at(-1));

export const pressButton = (name) => pressControl('button', name);

export const selectOption = (name) => pressControl('radio', name);

export const openTab = (label) => pressElement(screen.getAllByLabelText(label).at(-1));

export const typeText = (label, text) => dispatchEvent(screen.getByLabelText(label), 'changeText', text);
