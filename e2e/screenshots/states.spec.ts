import { test } from '@/e2e/support/fixtures';

test('empty tabs', async ({ app, captureScreen }) => {
  await app.launchApp();
  for (const routeName of ['Log', 'Stats', 'Settings', 'Registry']) {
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
  await app.tapControl(t('review.start'));
  await captureScreen('first-review', app.findText(t('review.heading')));
  await app.tapControl(t('review.finish'));
  await app.openTab('Stats');
  await captureScreen('first-stats');
  await captureScreen('first-stats-end', app.findText(t('stats.ranking')));
});
