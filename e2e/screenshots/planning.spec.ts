import { test } from '@/e2e/support/fixtures';

const TOAST_DURATION_MS = 5000;

test('the first plan', async ({ app, captureScreen }) => {
  const { t } = app;
  const starterText = t('practice.starterThemes.kiai');
  await app.launchApp();
  await captureScreen('empty-home');
  await app.tapControl(t('home.planFirst'));
  await app.findText(starterText).waitFor();
  await captureScreen('first-practice');
  await app.tapControl(t('practice.addSuggestion', { text: starterText }));
  await app.findField(t('practice.addTheme')).fill(starterText);
  await captureScreen('practice-duplicate-theme');
});

test('a skipped plan', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.tapControl(t('home.planFirst'));
  await app.pickDateTime(t('practice.pickDate'), '2027-01-08');
  await app.saveForm();
  await app.tapLocator(app.findText(t('home.reviewPrompt')));
  await captureScreen('review-late');
  await app.tapControl(t('practice.skipped.title'));
  await captureScreen('practice-skipped-sheet');
});

test.describe('the sample log', () => {
  test.beforeEach(({ app }) => app.launchApp({ dataset: 'sample' }));

  test('the practice editor', async ({ app, locale, captureScreen }) => {
    const { t } = app;
    await app.tapControl(t('practice.newTitle'));
    await app.findField(t('practice.addTheme')).waitFor();
    await captureScreen('practice-new');
    await app.findField(t('practice.addTheme')).fill(locale.startsWith('ja') ? '手' : 'hand');
    await captureScreen('practice-completions');
    await captureScreen('practice-end', app.findText(t('practice.details')));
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

  test('the form of a rated practice', async ({ app, page, captureScreen }) => {
    await app.tapControl(app.t('review.start'));
    await app.tapLocator(page.getByRole('radio', { name: app.t('rating.not') }).first());
    await app.tapControl(app.t('review.editPractice'));
    await app.findField(app.t('practice.addTheme')).waitFor();
    await captureScreen('practice-rated');
  });

  test('Home through the week', async ({ app, page, captureScreen }) => {
    const { t } = app;
    await captureScreen('home');
    await captureScreen('home-end', app.findControl(t('suburi.quickTitle')));
    await page.clock.fastForward('20:00:00');
    await app.findText(t('home.reviewPrompt')).waitFor();
    await captureScreen(
      'home-morning-after',
      app.findControl(new RegExp(t('home.reviewPrompt'))).locator('..'),
    );
    await page.clock.fastForward(2 * 24 * 60 * 60 * 1000);
    await app.findControl(t('home.planNext')).waitFor();
    await captureScreen('home-themes-waiting');
    await app.tapControl(t('home.planNext'));
    await app.pickDateTime(t('practice.pickDate'), '2027-01-14');
    await app.saveForm();
    await app.findText(t('home.editPlan')).waitFor();
    await page.clock.fastForward(TOAST_DURATION_MS);
    await captureScreen('home-plan-ahead');
    await app.tapControl(t('practice.status.pendingReview'));
    await captureScreen('home-pending-sheet');
  });
});
