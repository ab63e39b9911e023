import { test } from '@/e2e/support/fixtures';

test.beforeEach(({ app }) => app.launchApp({ dataset: 'sample' }));

test('Home and the practice editor', async ({ app, captureScreen }) => {
  const { t } = app;
  await captureScreen('home');
  await captureScreen('home-end', app.findControl(t('common.seeAll')));
  await app.tapControl(t('practice.newTitle'));
  await captureScreen('practice-new');
  await app.tapControl(t('practice.startTime'));
  await captureScreen('practice-time-sheet');
  await app.closeOverlay();
  await app.tapControl(t('dojo.title'));
  await captureScreen('practice-dojo-sheet');
  await app.closeOverlay();
  await app.findField(t('practice.duration')).fill('1.5');
  await app.saveForm();
  await captureScreen('practice-invalid');
  await app.goBack();
  await captureScreen('practice-discard-dialog');
});

test('Review', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.tapControl(t('review.start'));
  for (const [index, rating] of ['achieved', 'not', 'soso'].entries()) {
    await app.tapLocator(page.getByRole('radio', { name: t(`rating.${rating}`), exact: true }).nth(index));
  }
  await app.tapControl(t('review.finish'));
  await app.findControl(t('home.planNext')).waitFor();
  await captureScreen('home-themes-waiting');
  await app.tapControl(t('home.planNext'));
  await app.pickDateTime(t('practice.pickDate'), '2027-01-12');
  await app.saveForm();
  await app.findText(t('home.editPlan')).waitFor();
  await page.clock.fastForward(3000);
  await captureScreen('home-plan-ahead');
  await app.tapControl(t('practice.status.pendingReview'));
  await captureScreen('review-late');
});

test('Log', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const findFirstRow = (name) => page.getByRole('button', { name }).first();
  await app.openTab('Log');
  await captureScreen('log');
  await app.swipeLeft(findFirstRow(t('practice.status.pendingReview')));
  await captureScreen('log-swiped');
  await app.tapControl(t('common.delete'));
  await captureScreen('log-delete-dialog');
  await app.closeOverlay(t('common.cancel'));
  await app.tapControl(t('common.add'));
  await captureScreen('log-add-sheet');
  await app.closeOverlay();
  await app.tapLocator(findFirstRow(t('rating.not')));
  await captureScreen('practice-reviewed');
  await app.goBack();
  await app.tapControl(t('log.filters.match'), 'radio');
  await captureScreen('log-matches');
  await app.tapControl(t('log.filters.grading'), 'radio');
  await captureScreen('log-gradings');
  await app.findField(t('log.search')).fill('zzz');
  await captureScreen('log-no-results');
});
