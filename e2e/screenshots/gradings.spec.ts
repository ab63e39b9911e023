import { test } from '@/e2e/support/fixtures';

test('a grading of the sample log', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Log');
  await app.tapControl(t('log.filters.grading'), 'radio');
  await app.tapLocator(app.findText(t('grading.attempt', { number: 2 })));
  await app.findText(t('grading.examParts')).waitFor();
  await captureScreen('grading');
});

test('the first grading and its rank offers', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const gradingRow = app.findText(t('grading.danTitle', { dan: t('dan.first') }));
  await app.launchApp();
  await app.openTab('Log');
  await app.tapControl(t('common.add'));
  await app.closeOverlay(t('grading.newTitle'));
  await captureScreen('grading-new');
  await app.tapControl(t('grading.results.passed'), 'radio');
  await app.saveForm();
  await gradingRow.waitFor();
  await captureScreen('grading-promotion-dialog');
  await app.closeOverlay(t('rank.offerCancel'));
  await app.tapLocator(gradingRow);
  await page.clock.fastForward(3000);
  await captureScreen('grading-rank-offer');
  await app.tapControl(t('rank.offerConfirm'));
  await app.tapLocator(page.getByRole('radio', { name: t('grading.fail'), exact: true }).first());
  await page.clock.fastForward(3000);
  await captureScreen('grading-hint', app.findText(t('grading.examParts')));
  await app.tapControl(t('grading.results.failed'), 'radio');
  await app.saveForm();
  await app.findText(t('rank.offerCancel')).waitFor();
  await captureScreen('grading-correction-dialog');
});

test('the rank editor', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Settings');
  await app.tapControl(t('rank.title'));
  await captureScreen('rank');
  await app.tapControl(t('dan.none'), 'radio');
  await captureScreen('rank-no-dan');
  await app.tapControl(t('dan.fourth'), 'radio');
  await captureScreen('rank-date-question');
  await app.saveForm();
  await app.openTab('Home');
  await page.clock.fastForward(3000);
  await captureScreen('rank-date-missing', app.findText(t('rank.unsetTitle')));
});
