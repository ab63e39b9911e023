import { test } from '@/e2e/support/fixtures';
import { renderPrivacyPolicy } from '@/plugins/renderPrivacyPolicy';

test('the Privacy screen', async ({ app, captureScreen }) => {
  await app.launchApp();
  await app.openTab('Settings');
  await app.tapControl(app.t('privacy.title'));
  await captureScreen('privacy');
  await captureScreen('privacy-end', app.findText(app.t('privacy.updated')));
});

test('the published privacy policy', async ({ app, page, captureScreen }) => {
  await page.setContent(renderPrivacyPolicy());
  await captureScreen('privacy-policy', app.findControl(app.t('privacy.policyTitle'), 'heading'));
});
