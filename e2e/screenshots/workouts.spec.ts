import { test } from '@/e2e/support/fixtures';

const TOAST_DURATION_MS = 3000;
const READ_TIMEOUT_MS = 15_000;

test('the import list', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.tapControl(t('home.importWorkout'));
  await app.findControl(t('workout.importAll')).waitFor();
  await captureScreen('workout-list');
  await app.tapControl(t('workout.typesTitle'));
  await captureScreen('workout-types');
  await app.goBack();
  await app.tapLocator(app.findText(t('workout.needsChoice')));
  await captureScreen('workout-sheet');
  await app.closeOverlay();
  await app.tapControl(t('workout.importAll'));
  await app.findControl(t('workout.importAll')).waitFor({ state: 'hidden' });
  await captureScreen('workout-list-remaining');
});

test("Review's workout", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.tapControl(t('review.start'));
  await captureScreen('workout-review-offer', app.findControl(t('workout.link')));
  await app.tapControl(t('workout.link'));
  await app.findControl(t('workout.unlink')).waitFor();
  await page.clock.fastForward(TOAST_DURATION_MS);
  await captureScreen('workout-review-linked');
  await app.tapControl(t('workout.unlink'));
  await captureScreen('workout-unlink-dialog');
});

test("linking another day's workout", async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.tapControl(t('practice.newTitle'));
  await app.pickDateTime(t('practice.pickDate'), '2027-01-12');
  await captureScreen('workout-link-row', app.findControl(t('workout.linkTitle')));
  await app.tapControl(t('workout.linkTitle'));
  await app.findText(t('workout.otherDays')).waitFor();
  await captureScreen('workout-link-list');
  await app.tapLocator(app.findText('642'));
  await captureScreen('workout-move-dialog');
  await app.closeOverlay(t('workout.moveConfirm'));
  await captureScreen('workout-linked', app.findControl(t('workout.unlink')));
});

test('every workout imported', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.tapControl(t('home.importWorkout'));
  await app.tapControl(t('workout.importAll'));
  await app.findText(t('workout.allImportedTitle')).waitFor();
  await captureScreen('workout-all-imported');
});

for (const workoutScenario of ['denied', 'empty', 'unavailable', 'error']) {
  test(`workoutScenario ${workoutScenario}`, async ({ app, captureScreen }) => {
    await app.launchApp({ workoutScenario });
    await app.tapControl(app.t('home.importWorkout'));
    await captureScreen(`workout-scenario-${workoutScenario}`);
  });
}

test('workoutScenario timeout', async ({ app, page, captureScreen }) => {
  await app.launchApp({ workoutScenario: 'timeout' });
  await app.tapControl(app.t('home.importWorkout'));
  await captureScreen('workout-loading');
  await page.clock.fastForward(READ_TIMEOUT_MS);
  await captureScreen('workout-scenario-timeout');
});
