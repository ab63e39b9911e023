import { test } from '@/e2e/support/fixtures';

test('Stats', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Stats');
  await page.getByRole('heading', { name: t('themeHistory.listTitle'), exact: true }).waitFor();
  await captureScreen('stats');
  await app.tapLocator(page.getByRole('button', { name: /^(Sat 9 Jan|Sat, Jan 9|1月9日)/ }));
  await page.getByRole('dialog').getByText(t('stats.quickSuburi')).waitFor();
  await captureScreen('stats-day-sheet');
  await app.closeOverlay();
  await app.tapControl(t('stats.intervals.month'), 'radio');
  await captureScreen('stats-chart', app.findText(t('stats.suburiCount')));
  await captureScreen('stats-end', app.findText(t('stats.stances')));
  await app.tapControl(t('common.seeAll'));
  await captureScreen('stats-ranking-sheet');
});

test('Stats with Quick suburi alone', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.tapControl(t('suburi.quickTitle'));
  await app.tapControl(t('suburi.increase', { name: t('suburi.types.men') }));
  await app.tapControl(t('common.done'));
  await app.openTab('Stats');
  await app.findText(t('stats.noTechniques')).waitFor();
  await captureScreen('stats-empty-cards');
  await captureScreen('stats-empty-cards-end', app.findText(t('stats.ranking')));
});

test('Stats of the large dataset', async ({ app, captureScreen }) => {
  await app.launchApp({ dataset: 'large' });
  await app.openTab('Stats');
  await captureScreen('stats-large', app.findText(app.t('stats.ranking')));
});
