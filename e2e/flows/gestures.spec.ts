import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

test('a long press on + counts in tens and adds nothing on release', async ({ app }) => {
  await app.launchApp();
  await app.tapControl('Quick suburi');

  await app.startTouch(app.findControl('Increase Men'));
  await expect(app.findField('Men count')).toHaveValue(/^[3-9]0$/);
  await app.endTouch();
  await app.tapControl('Done');

  await expect(app.findControl('Today’s suburi')).toHaveAccessibleName(/, \d+0$/);
});

test('a swipe on a Log row deletes it after a confirmation', async ({ app }) => {
  await app.launchApp();
  await app.tapControl('New practice');
  await app.saveForm();
  await app.openTab('Log');

  await app.swipeLeft(app.findControl('Sat 9 Jan'));
  await app.tapControl('Delete');
  await expect(app.findText('Delete this practice?')).toBeVisible();
  await app.closeOverlay('Delete');

  await expect(app.findText('Your log is empty')).toBeVisible();
});

test('scrolling the Log loads older pages', async ({ app, page }) => {
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Log');

  await expect(async () => {
    await app.findControl(/ min/).scrollIntoViewIfNeeded();
    expect(await page.getByRole('button', { name: /Aug \d+, 2026/ }).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [200] });
});
