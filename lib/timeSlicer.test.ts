import { createTimeSlicer } from './timeSlicer';

afterEach(() => {
  jest.useRealTimers();
  delete globalThis.requestIdleCallback;
});

it('resumes while timers are stopped, as on Android in the background', async () => {
  jest.useFakeTimers();
  globalThis.requestIdleCallback = (callback) => Promise.resolve().then(callback);
  const timeSlicer = createTimeSlicer();
  jest.advanceTimersByTime(16);
  const result = timeSlicer.yieldIfExpired();
  expect(jest.getTimerCount()).toBe(0);
  await result;
});
