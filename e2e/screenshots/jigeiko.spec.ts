import { test } from '@/e2e/support/fixtures';

test('the jigeiko of the sample log', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp({ dataset: 'sample' });
  await app.tapControl(t('practice.status.pendingReview'));
  await app.tapControl(t('jigeiko.partnersQuestion'));
  await captureScreen('jigeiko-list');
  await app.tapControl(t('jigeiko.addPartners'));
  for (const rowIndex of [1, 2]) await app.tapLocator(page.getByRole('checkbox').nth(rowIndex));
  await captureScreen('jigeiko-partner-sheet');
  await app.closeOverlay();
  await app.tapControl(/^(Ogawa-sensei|小川先生)/);
  await captureScreen('jigeiko-editor');
});

test('the first partner', async ({ app, captureScreen }) => {
  const { t } = app;
  const name = 'Sato';
  await app.launchApp();
  await app.tapControl(t('practice.newTitle'));
  await app.tapControl(t('jigeiko.title'));
  await app.findControl(t('jigeiko.addPartners')).waitFor();
  await captureScreen('jigeiko-empty');
  await app.tapControl(t('jigeiko.addPartners'));
  await captureScreen('jigeiko-first-sheet');
  await app.findField(t('registry.searchOrCreate')).fill(name);
  await captureScreen('jigeiko-first-create');
  await app.tapControl(t('registry.create', { name }));
  await app.findControl(t('jigeiko.removeSelected', { name })).waitFor();
  await app.findField(t('registry.searchOrCreate')).fill(name);
  await captureScreen('jigeiko-namesake');
  await app.tapControl(t('registry.createAnother', { name }));
  await captureScreen('jigeiko-namesake-dialog');
  await app.closeOverlay(t('common.cancel'));
  await app.closeOverlay(t('common.next'));
  await app.findControl(new RegExp(`^${t('jigeiko.partner')}.+${name}`)).waitFor();
  await captureScreen('jigeiko-first-entry');
});
