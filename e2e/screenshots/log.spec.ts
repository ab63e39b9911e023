import { test } from '@/e2e/support/fixtures';

const SEARCH_TEXTS = {
  en: { word: 'seme', dojo: 'meirin', question: 'mori left foot' },
  ja: { word: '攻め', dojo: '明倫', question: '森 左足' },
};

test.beforeEach(async ({ app }) => {
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Log');
});

test('the Log', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const findFirstRow = (name) => page.getByRole('button', { name }).first();
  await captureScreen('log');
  await app.swipeLeft(findFirstRow(t('practice.status.pendingReview')));
  await captureScreen('log-swiped');
  await app.tapControl(t('common.delete'));
  await captureScreen('log-delete-dialog');
  await app.closeOverlay(t('common.cancel'));
  await app.tapControl(t('common.add'));
  await captureScreen('log-add-sheet');
  await app.closeOverlay();
  await captureScreen('log-reviewed', findFirstRow(t('rating.not')));
  await app.tapControl(t('log.filters.match'), 'radio');
  await captureScreen('log-matches');
  await app.tapControl(t('log.filters.grading'), 'radio');
  await captureScreen('log-gradings');
});

test('Log search', async ({ app, locale, captureScreen }) => {
  const { t } = app;
  for (const [name, searchText] of Object.entries(SEARCH_TEXTS[locale.slice(0, 2)])) {
    await app.findField(t('log.search')).fill(searchText);
    await app.findText(new RegExp(`^${searchText.split(' ')[0]}$`, 'i')).waitFor();
    await captureScreen(`log-search-${name}`);
  }
  await app.tapControl(t('log.adviceOnly'), 'checkbox');
  await captureScreen('log-search-advice');
  await app.findField(t('log.search')).fill('zzz');
  await captureScreen('log-no-results-advice');
  await app.tapControl(t('log.searchAll'));
  await captureScreen('log-no-results');
});
