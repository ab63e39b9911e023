import { test } from '@/e2e/support/fixtures';

test('empty tabs', async ({ app, captureScreen }) => {
  await app.launchApp();
  for (const routeName of ['Home', 'Log', 'Stats', 'Settings', 'Registry']) {
    await app.openTab(routeName);
    await captureScreen(`empty-${routeName.toLowerCase()}`);
  }
  await app.tapControl(app.t('registry.dojos'), 'radio');
  await captureScreen('empty-dojos');
});

test('the first practice', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.tapControl(t('practice.newTitle'));
  await captureScreen('first-practice');
  await app.tapControl(t('review.start'));
  await captureScreen('first-review', app.findText(t('review.heading')));
  await app.tapControl(t('review.finish'));
  await app.saveForm();
  await app.openTab('Stats');
  await captureScreen('first-stats');
  await captureScreen('first-stats-end', app.findText(t('stats.ranking')));
});

test('paused sync and data dialogs', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample', cloudScenario: 'offline' });
  await app.openTab('Settings');
  await app.tapControl(t('sync.title'), 'switch');
  await app.closeOverlay(t('sync.enableConfirm'));
  await captureScreen('settings-paused');
  await app.chooseRestoreFile('{"format":"keikocho","formatVersion":99}');
  await captureScreen('settings-restore-error');
  await app.closeOverlay(t('common.ok'));
  await app.tapControl(t('backup.deleteAll'));
  await captureScreen('settings-delete-dialog');
  await app.closeOverlay(t('common.cancel'));
  await app.openTab('Home');
  await captureScreen('home-paused');
});

test('the startup error', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Injected getItem failure');
    };
  });
  await page.goto('/');
  await captureScreen('startup-error', app.findControl(app.t('common.retry')));
});
