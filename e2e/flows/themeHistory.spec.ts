import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

test('scrolling a theme’s history loads every page, down to the first rating', async ({ app }) => {
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Stats');
  await app.tapControl('Seme before every men');
  const [, monthName, year] = (await app.findText(/^Rated \d+ times/).innerText()).match(
    /since (\w{3})\w* (\d+)/,
  );

  const lastRow = app.findControl(/^\w{3} \d+ \w{3}/);
  await expect(async () => {
    await lastRow.evaluate((element) => element.scrollIntoView());
    await expect(lastRow).toHaveAccessibleName(new RegExp(`${monthName} ${year}`), { timeout: 500 });
  }).toPass({ intervals: [100] });
});
