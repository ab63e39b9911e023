// At each launch, the fake health store has a workout that ended an hour ago and one from the previous evening.
import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

const ROUTINE_TIMEOUT_MS = 600_000;
const LATEST_WORKOUT_KCAL = '575';

async function launchAppAt(app, page, localDateTime) {
  await page.clock.setSystemTime(new Date(`${localDateTime}:00+09:00`));
  await app.launchApp();
}

async function createDojo(app, name) {
  await app.tapControl('Dojo');
  await app.findField('Search, or type a new name').fill(name);
  await app.closeOverlay(`Create “${name}”`);
}

async function finishReview(app, ratingsByText) {
  for (const [text, rating] of Object.entries(ratingsByText)) await app.rateTheme(text, rating);
  await expect(app.findControl('Unlink')).toBeVisible();
  await app.tapControl('Finish review');
  await expect(app.findText('Nothing planned')).toBeVisible();
}

function expectNextPractice(app, expectedDescription) {
  return expect(app.findControl('Next practice')).toHaveAccessibleName(
    `Next practice, ${expectedDescription}`,
  );
}

test('three weeks of practice on Tuesday, Thursday and Saturday, with a watch', async ({ app, page }) => {
  test.setTimeout(ROUTINE_TIMEOUT_MS);

  await test.step('week 1, Tuesday: plan the first practice', async () => {
    await launchAppAt(app, page, '2027-01-12T17:00');
    await app.tapControl('Plan your first practice');
    await app.tapControl('Add “Louder kiai”');
    await app.findField('Add a theme').fill('Seme');
    await app.pickDateTime('Start time', '19:00');
    await createDojo(app, 'Seishinkan');
    await app.saveForm();
    await expectNextPractice(app, 'Today, 19:00, Seishinkan · 90 min, Louder kiai, Seme');
  });

  await test.step('week 1, Tuesday: allow health access, review, and plan Thursday at another dojo', async () => {
    await launchAppAt(app, page, '2027-01-12T21:20');
    await app.tapControl('Review');
    await app.tapControl('Link a workout');
    await app.tapLocator(app.findText(LATEST_WORKOUT_KCAL));
    await finishReview(app, { 'Louder kiai': 'achieved', Seme: 'not' });
    await app.tapControl('Plan next practice');
    await app.tapControl('Thu 14 Jan', 'radio');
    await createDojo(app, 'Meirinkan');
    await app.saveForm();
    await expectNextPractice(app, 'Thu 14 Jan, 19:00, Meirinkan · 80 min, Seme, carried');
  });

  await test.step('week 1, Thursday: link in one tap, and plan Saturday morning', async () => {
    await launchAppAt(app, page, '2027-01-14T21:20');
    await app.tapControl('Review');
    await app.tapControl('Link');
    await finishReview(app, { Seme: 'not' });
    await app.tapControl('Plan next practice');
    await app.tapControl('Sat 16 Jan', 'radio');
    await app.pickDateTime('Start time', '10:00');
    await app.saveForm();
    await expectNextPractice(app, 'Sat 16 Jan, 10:00, Meirinkan · 80 min, Seme, carried ×2');
  });

  await test.step("week 1, Saturday: the next plan gets Tuesday's time and dojo", async () => {
    await launchAppAt(app, page, '2027-01-16T12:20');
    await app.tapControl('Review');
    await app.tapControl('Link');
    await finishReview(app, { Seme: 'not' });
    await app.tapControl('Plan next practice');
    await app.tapControl('Tue 19 Jan', 'radio');
    await app.saveForm();
    await expectNextPractice(app, 'Tue 19 Jan, 19:00, Seishinkan · 80 min, Seme, carried ×3');
  });

  await test.step('week 2, Tuesday: the next plan opens on Thursday', async () => {
    await launchAppAt(app, page, '2027-01-19T21:20');
    await app.tapControl('Review');
    await app.tapControl('Link');
    await finishReview(app, { Seme: 'achieved' });
    await expect(app.findText('You usually train on Thursday')).toBeVisible();
    await app.tapControl('Plan next practice');
    await app.findField('Add a theme').fill('Footwork');
    await app.saveForm();
    await expectNextPractice(app, 'Thu 21 Jan, 19:00, Meirinkan · 80 min, Footwork');
  });

  await test.step('week 2, Friday: review on the morning after', async () => {
    await launchAppAt(app, page, '2027-01-22T07:00');
    await expect(app.findText('Yesterday, 19:00 · Meirinkan')).toBeVisible();
    await app.tapControl('Review');
    await app.tapControl('Link');
    await finishReview(app, { Footwork: 'not' });
  });

  await test.step('week 2, Saturday: the workout replaces the forgotten plan', async () => {
    await launchAppAt(app, page, '2027-01-23T12:20');
    await app.tapControl('Import workout');
    await app.tapLocator(app.findText(LATEST_WORKOUT_KCAL));
    await finishReview(app, { Footwork: 'not' });
    await app.tapControl('Plan next practice');
    await app.saveForm();
    await expectNextPractice(app, 'Tue 26 Jan, 19:00, Seishinkan · 80 min, Footwork, carried ×2');
  });

  await test.step("week 3, Wednesday: move Tuesday's skipped plan", async () => {
    await launchAppAt(app, page, '2027-01-27T07:00');
    await app.tapControl('Review');
    await app.tapControl('Could not make it?');
    await app.closeOverlay('Move to Thu 28 Jan');
    await expectNextPractice(app, 'Tomorrow, 19:00, Meirinkan · 90 min, Footwork, carried ×2');
  });

  await test.step('week 3, Thursday: plan from a suggestion and a completion', async () => {
    await launchAppAt(app, page, '2027-01-28T21:20');
    await app.tapControl('Review');
    await app.tapControl('Link');
    await finishReview(app, { Footwork: 'soso' });
    await app.tapControl('Plan next practice');
    await app.tapControl('Add “Footwork”');
    await app.findField('Add a theme').fill('kia');
    await app.tapControl('Add “Louder kiai”');
    await app.saveForm();
    await expectNextPractice(app, 'Sat 30 Jan, 10:00, Meirinkan · 80 min, Footwork, Louder kiai');
  });

  await test.step('week 3, Saturday: eight practices are reviewed', async () => {
    await launchAppAt(app, page, '2027-01-30T12:20');
    await app.tapControl('Review');
    await app.tapControl('Link');
    await finishReview(app, { Footwork: 'achieved', 'Louder kiai': 'achieved' });
    await expect(app.findControl('To review')).toBeHidden();
    await app.openTab('Stats');
    await expect(app.findText(/^8\s*practices$/)).toBeVisible();
  });
});
