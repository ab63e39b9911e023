import { expect, test as baseTest } from '@playwright/test';

import { createAppDriver } from './AppDriver';

const ANIMATION_DURATION_MS = 450;

export const test = baseTest.extend({
  /** Fails the test on a console error, an uncaught exception or a request to another origin. */
  app: async ({ page, context, locale, baseURL }, provideFixture) => {
    const violations = [];
    page.on(
      'console',
      (message) => message.type() === 'error' && violations.push(`console.error: ${message.text()}`),
    );
    page.on('pageerror', (error) => violations.push(`Uncaught exception: ${error.stack}`));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        violations.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await provideFixture(await createAppDriver(page, locale.slice(0, 2)));
    expect(violations).toEqual([]);
  },

  /** Writes screenshots/<variant>/<name>.png. With `scrollTarget`, it first scrolls that locator to the top. */
  captureScreen: async ({ page }, provideFixture, testInfo) => {
    const outputDirectory = testInfo.project.name.replace('-', '/');
    await provideFixture(async (name, scrollTarget) => {
      await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'start' }));
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${outputDirectory}/${name}.png` });
    });
  },
});
