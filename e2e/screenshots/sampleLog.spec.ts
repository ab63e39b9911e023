import { test } from '@/e2e/support/fixtures';

test.beforeEach(({ app }) => app.launchApp({ dataset: 'sample' }));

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
