import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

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

test.describe('the sample log', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ dataset: 'sample' });
    await app.openTab('Log');
  });

  test('a swipe on a second row closes the first', async ({ app, page }) => {
    const [firstRow, secondRow] = ['Sat 9 Jan', 'Thu 7 Jan'].map((name) => app.findControl(name));
    const { x: closedX } = await firstRow.boundingBox();

    await app.swipeLeft(firstRow);
    await expect(app.findControl('Delete')).toBeVisible();
    await app.swipeLeft(secondRow);

    await expect.poll(async () => (await firstRow.boundingBox()).x).toBe(closedX);
    await expect(page.getByRole('button', { name: 'Delete', exact: true })).toHaveCount(1);
  });

  test('scrolling loads older pages and keeps the visible row mounted', async ({ app, page }) => {
    const rowSelector = '[aria-label*=" 2026, "]';
    const rows = page.locator(rowSelector);
    await rows.first().waitFor();
    let label = '';
    while (!/(Jan|Feb|Mar) 2026/.test(label)) {
      // One step, because the list can unmount its last row while that is still far off screen.
      const row = await page.evaluateHandle((selector) => {
        const lastRow = [...document.querySelectorAll(selector)].at(-1);
        lastRow.scrollIntoView();
        return lastRow;
      }, rowSelector);
      label = await row.getAttribute('aria-label');
      await expect(rows.last()).not.toHaveAttribute('aria-label', label);
      expect(await row.evaluate((element) => element.isConnected), label).toBe(true);
    }
  });

  test('a search finds what one sensei said about one subject', async ({ app, page }) => {
    await app.findField('Search people, dojos and notes').fill('mori left foot');
    await app.tapControl('Advice only', 'checkbox');

    await expect(page.getByRole('button', { name: /\smin/ }).first()).toHaveAccessibleName(
      /partners?, Mori-sensei, .*left foot/i,
    );
  });
});
