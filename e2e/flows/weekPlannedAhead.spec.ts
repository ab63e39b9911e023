import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

const THEMES_BY_DATE = {
  '2027-01-11': 'Seme',
  '2027-01-13': 'Kiai',
  '2027-01-15': 'Zanshin',
  '2027-01-17': 'Posture',
};

test('every screen agrees on the carried themes when a week is reviewed late and out of order', async ({
  app,
  page,
}) => {
  async function openPastPlan(dayPattern) {
    await app.tapControl('To review');
    await app.tapControl(dayPattern);
  }

  async function finishReview(expectedCarryText) {
    await expect(app.findText('Carries forward').locator('..')).toContainText(expectedCarryText);
    await app.tapControl('Finish review');
  }

  async function assertSundayThemes(expectedTexts) {
    await expect(app.findControl('Next practice')).toHaveAccessibleName(
      new RegExp(`min, ${expectedTexts.join(', carried[^,]*, ')}$`),
    );
    await app.openTab('Log');
    await expect(app.findControl(/^Sun/)).toContainText(`${expectedTexts.length} theme`);
    await app.tapControl(/^Sun/);
    for (const [index, text] of expectedTexts.entries())
      await expect(app.findField(`Theme ${index + 1}`)).toHaveValue(text);
    await expect(app.findField(`Theme ${expectedTexts.length + 1}`)).toHaveCount(0);
    await app.goBack();
    await app.openTab('Home');
  }

  await test.step('plan Monday, Wednesday, Friday and Sunday, and return on Saturday', async () => {
    await app.launchApp();
    for (const [date, text] of Object.entries(THEMES_BY_DATE)) {
      await app.tapControl('New practice');
      await app.pickDateTime('Choose another date', date);
      await app.findField('Add a theme').fill(text);
      await app.saveForm();
    }
    await app.findControl('Quick suburi').waitFor();
    await page.clock.setSystemTime(new Date('2027-01-16T09:00:00+09:00'));
    await app.launchApp();
  });

  await test.step('review Friday first', async () => {
    await openPastPlan(/^Fri/);
    await app.rateTheme('Zanshin', 'achieved');
    await finishReview('0 themes');
    await assertSundayThemes(['Posture']);
  });

  await test.step('review Monday', async () => {
    await openPastPlan(/^Mon/);
    await app.rateTheme('Seme', 'not');
    await finishReview('1 theme');
    await assertSundayThemes(['Seme', 'Posture']);
  });

  await test.step("reword Wednesday's carried theme, and keep it unrated", async () => {
    await app.tapControl('To review');
    await app.tapControl('Edit practice');
    await app.findField('Theme 1').fill('Seme before men');
    await app.saveForm();
    await app.rateTheme('Kiai', 'not');
    await finishReview('1 theme');
    await app.tapControl('Keep for next time');
    await expect(app.findText('2 themes carry forward')).toBeVisible();
    await assertSundayThemes(['Seme before men', 'Kiai', 'Posture']);
  });
});
