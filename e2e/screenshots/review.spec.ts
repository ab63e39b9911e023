import { test } from '@/e2e/support/fixtures';

test('Review of the sample plan', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.tapControl(t('review.start'));
  await app.tapControl(t('review.finish'));
  await captureScreen('review-unrated-dialog');
  await page.keyboard.press('Escape');
  for (const [index, rating] of ['achieved', 'not'].entries()) {
    await app.tapLocator(page.getByRole('radio', { name: t(`rating.${rating}`), exact: true }).nth(index));
  }
  await captureScreen('review', app.findText(t('review.heading')));
  await app.findField(t('note.title')).fill(`${t('home.emptyMessage')}\n`.repeat(3));
  await captureScreen('review-end', app.findText(t('note.title')));
});

test('the page of a sample practice', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Log');
  await app.tapLocator(page.getByRole('button', { name: t('rating.not') }).first());
  await app.findField(t('note.title')).waitFor();
  await captureScreen('practice-page');
  await captureScreen('practice-page-end', app.findField(t('note.title')));
});

test('Review and the page of an empty practice', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.tapControl(t('practice.newTitle'));
  await app.tapControl(t('review.start'));
  await captureScreen('review-empty', app.findText(t('review.heading')));
  await app.tapControl(t('review.finish'));
  await app.openTab('Log');
  await app.tapControl(/90/);
  await page.clock.fastForward(3000);
  await captureScreen('practice-page-empty');
});
