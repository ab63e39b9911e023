import { test } from '@/e2e/support/fixtures';

/** The label of a theme's row ends with its last rating. */
function findThemeRows(page, t) {
  const ratingNames = ['achieved', 'soso', 'not'].map((rating) => t(`rating.${rating}`));
  return page.getByRole('button', { name: new RegExp(`(${ratingNames.join('|')})$`) });
}

test('theme history', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const historyHeading = page.getByRole('heading', { name: t('themeHistory.history') });
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Stats');
  await findThemeRows(page, t).first().waitFor();
  await captureScreen('themes-card');
  await app.tapControl(t('themeHistory.seeAll'));
  await captureScreen('theme-list');
  await app.tapControl(t('themeHistory.sortOrders.hardest'), 'radio');
  await captureScreen('theme-list-hardest');
  const [hardestText] = (await findThemeRows(page, t).first().innerText()).split('\n');
  await app.findField(t('themeHistory.search')).fill('zzz');
  await captureScreen('theme-list-no-results');
  await app.tapControl(t('common.showAll'));
  await app.tapControl(hardestText);
  await historyHeading.waitFor();
  await captureScreen('theme-history-hardest');
  await captureScreen('theme-history-notes', historyHeading);
  await app.goBack();
  await app.tapControl(t('themeHistory.sortOrders.recent'), 'radio');
  await app.tapLocator(findThemeRows(page, t).filter({ hasNotText: hardestText }).first());
  await historyHeading.waitFor();
  await captureScreen('theme-history');
  await app.tapControl(t('themeHistory.rename'));
  await captureScreen('theme-rename');
  await app.findField(t('themeHistory.title')).fill(hardestText);
  await app.saveForm();
  await captureScreen('theme-merge');
  await app.closeOverlay(t('common.cancel'));
  const longText = `${hardestText} `.repeat(40).slice(0, 200).trim();
  await app.findField(t('themeHistory.title')).fill(longText);
  await app.saveForm();
  await historyHeading.waitFor();
  await captureScreen('theme-history-long-text');
  await app.goBack();
  await app.findControl(longText).waitFor();
  await captureScreen('theme-list-long-text');
});

test('long-term themes', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.tapControl(t('common.seeAll'));
  await captureScreen('long-term-themes');
  await app.tapLocator(findThemeRows(page, t).first());
  await captureScreen('long-term-theme-editor');
  await app.goBack();
  await app.goBack();
  await captureScreen('home-long-term-themes', page.getByRole('heading', { name: t('longTerm.title') }));
});

test('seven unrated long-term themes', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.tapControl(t('common.seeAll'));
  await captureScreen('long-term-themes-empty');
  for (let themeNumber = 1; themeNumber <= 7; themeNumber += 1) {
    await app.tapControl(t('longTerm.add'));
    await app.findField(t('longTerm.field')).fill(`${t('longTerm.field')} ${themeNumber}`);
    await app.saveForm();
  }
  await app.findText(t('common.savedToast')).waitFor({ state: 'hidden' });
  await app.tapControl(`${t('longTerm.field')} 7`);
  await captureScreen('long-term-theme-unrated');
  await app.tapControl(t('themeHistory.emptyTitle'));
  await app.findControl(t('themeHistory.addToNextPractice')).waitFor();
  await captureScreen('theme-history-empty');
  await app.launchApp();
  await captureScreen('home-long-term-themes-more', page.getByRole('heading', { name: t('longTerm.title') }));
});
