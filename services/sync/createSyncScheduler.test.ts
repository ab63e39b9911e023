import { createFakeConnectivity } from '@/test/fakes/fakeConnectivity';

import { createSyncScheduler } from './createSyncScheduler';

let connectivity;
let scheduler;
/** The number of runs after the one at launch. */
let runCount;

beforeEach(() => {
  jest.useFakeTimers();
  connectivity = createFakeConnectivity();
  scheduler = createSyncScheduler(connectivity, () => (runCount += 1));
  scheduler.startScheduler();
  runCount = 0;
});

afterEach(() => jest.useRealTimers());

it('runs once, 3 s after the last edit', () => {
  scheduler.handleEdit();
  jest.advanceTimersByTime(2000);
  scheduler.handleEdit();
  jest.advanceTimersByTime(2999);
  expect(runCount).toBe(0);
  jest.advanceTimersByTime(1);
  expect(runCount).toBe(1);
});

it('runs every 60 s in the foreground', () => {
  jest.advanceTimersByTime(180_000);
  expect(runCount).toBe(3);
});

it('runs when the network returns', () => {
  connectivity.setOnline(false);
  connectivity.setOnline(true);
  expect(runCount).toBe(1);
});

it('runs at once on background when an edit is waiting', () => {
  scheduler.handleEdit();
  scheduler.handleAppStateChange(false);
  expect(runCount).toBe(1);
});

it('starts no run after stopScheduler', () => {
  scheduler.handleEdit();
  scheduler.stopScheduler();
  connectivity.setOnline(true);
  jest.advanceTimersByTime(60_000);
  expect(runCount).toBe(0);
});

describe('in the background', () => {
  beforeEach(() => scheduler.handleAppStateChange(false));

  it('starts no run without an edit', () => {
    jest.advanceTimersByTime(180_000);
    expect(runCount).toBe(0);
  });

  it('runs at once for an edit', () => {
    scheduler.handleEdit();
    expect(runCount).toBe(1);
  });

  it('runs on foreground', () => {
    scheduler.handleAppStateChange(true);
    expect(runCount).toBe(1);
  });
});
