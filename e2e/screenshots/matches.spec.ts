import { test } from '@/e2e/support/fixtures';

test('a match of the sample log', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const tapFirstRow = (name) => app.tapLocator(page.getByRole('button', { name }).first());
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Log');
  await app.tapControl(t('log.filters.match'), 'radio');
  await tapFirstRow(t('match.kinds.tournament'));
  await app.findControl(t('bout.add')).waitFor();
  await captureScreen('match');
  await tapFirstRow(t('bout.conceded'));
  await app.findText(t('bout.teamPosition')).waitFor();
  await captureScreen('match-bout');
});

test('the first match', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.openTab('Log');
  await app.tapControl(t('common.add'));
  await app.closeOverlay(t('match.newTitle'));
  await captureScreen('match-new');
  await app.tapControl(t('bout.add'));
  await app.tapControl(t('bout.results.win'), 'radio');
  await app.tapControl(t('bout.addPoint', { side: t('bout.conceded'), technique: t('bout.techniques.men') }));
  await captureScreen('match-bout-hint');
  await app.saveForm();
  await captureScreen('match-one-bout', app.findText(t('bout.noOpponent')));
});
