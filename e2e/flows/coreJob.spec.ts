import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

test.beforeEach(({ app }) => app.launchApp());

test('the unmet theme reaches the next plan and survives a restart', async ({ app, page }) => {
  await app.tapControl('New practice');
  await app.tapLocator(app.findField('Add a theme'));
  // One tap on the field: it must keep the focus after each Return.
  await page.keyboard.type('Left foot\nSeme\nKiai', { delay: 20 });
  await app.saveForm();

  await expect(app.findControl('Next practice')).toBeVisible();
  await app.tapControl('Review');
  await app.rateTheme('Left foot', 'achieved');
  await app.rateTheme('Seme', 'not');
  await app.rateTheme('Kiai', 'soso');
  await app.tapControl('Finish review');

  await app.tapControl('Plan next practice');
  await app.saveForm();
  await expect(app.findControl('Next practice')).toBeVisible();
  await app.launchApp();

  await expect(app.findControl('Next practice')).toHaveAccessibleName(
    'Next practice, Tomorrow, 90 min, Seme, carried',
  );
});

test('the day strip shows the selected day', async ({ app }) => {
  await app.tapControl('New practice');
  await expect(app.findControl('Sat 9 Jan', 'radio')).toBeInViewport({ ratio: 1 });

  await app.pickDateTime('Choose another date', '2027-01-22');
  await expect(app.findControl('Fri 22 Jan', 'radio')).toBeInViewport({ ratio: 1 });
});

test('a theme over the limit stays in the add field', async ({ app }) => {
  await app.tapControl('New practice');
  await app.findField('Add a theme').fill('𠮷'.repeat(201));
  await app.saveForm();

  await expect(app.findText('Check the highlighted field.')).toBeVisible();
  await expect(app.findField('Add a theme')).toHaveValue('𠮷'.repeat(201));
});

test('the time picker clears a start time', async ({ app }) => {
  await app.tapControl('New practice');
  await app.pickDateTime('Start time', '06:30');
  await app.tapControl('Start time, 06:30');
  await app.closeOverlay('Clear');

  await expect(app.findControl('Start time, Not set')).toBeVisible();
});

test('sync pauses when the network goes off', async ({ app, context }) => {
  await app.openTab('Settings');
  await app.tapControl('Cloud sync', 'switch');
  await app.closeOverlay('Turn on');
  await expect(app.findText('Last synced')).toBeVisible();

  await context.setOffline(true);
  await app.openTab('Home');
  await app.tapControl('New practice');
  await app.saveForm();

  await expect(app.findText('Sync paused · You are offline')).toBeVisible();
});
