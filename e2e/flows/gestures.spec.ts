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
