import { test } from '@/e2e/support/fixtures';

test('Settings', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Settings');
  await captureScreen('settings');
  await app.tapControl(t('settings.language'));
  await captureScreen('settings-language-sheet');
  await app.closeOverlay();
  await app.tapControl(t('sync.title'), 'switch');
  await captureScreen('settings-sync-dialog');
  await app.closeOverlay(t('sync.enableConfirm'));
  await app.findText(t('sync.lastSynced', { time: '' })).waitFor();
  await captureScreen('settings-synced', app.findText(t('settings.yourData')));
});

test('paused sync and data dialogs', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ cloudScenario: 'offline', storageScenario: 'android' });
  await app.openTab('Settings');
  await app.tapControl(t('sync.title'), 'switch');
  await captureScreen('settings-drive-dialog');
  await app.closeOverlay(t('sync.enableConfirm'));
  await captureScreen('settings-paused', app.findText(t('settings.yourData')));
  await app.tapControl(t('backup.export'));
  await captureScreen('settings-export-sheet');
  await app.closeOverlay();
  await app.chooseRestoreFile('{"format":"keikocho","formatVersion":99}');
  await captureScreen('settings-restore-error');
  await app.closeOverlay(t('common.ok'));
  await app.tapControl(t('backup.deleteAll'));
  await app.tapControl(t('backup.deleteCloudCopy'), 'checkbox');
  await captureScreen('settings-delete-dialog');
  await app.closeOverlay(t('common.delete'));
  await captureScreen('settings-delete-error', app.findText(t('backup.cloudDeleteFailedTitle')));
  await app.closeOverlay(t('common.ok'));
  await app.openTab('Home');
  await captureScreen('home-paused');
});

test('the crash screen', async ({ app, page, captureScreen }) => {
  await app.launchApp();
  await page.evaluate(() => {
    // React logs the error that the boundary catches.
    console.error = () => {};
    crypto.randomUUID = () => {
      throw new Error('Injected randomUUID failure');
    };
  });
  await app.tapControl(app.t('practice.newTitle'));
  await captureScreen('crash', app.findText(app.t('errors.crashTitle')));
});

test('the startup error', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('Injected failure of the SQLite worker');
    };
  });
  await page.goto('/');
  await captureScreen('startup-error', app.findControl(app.t('common.retry')));
});
