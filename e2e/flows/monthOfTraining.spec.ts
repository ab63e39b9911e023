import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

async function planPractice(app, date, themeText) {
  await app.tapControl(app.t('practice.newTitle'));
  await app.pickDateTime(app.t('practice.pickDate'), date);
  await app.findField(app.t('practice.addTheme')).fill(themeText);
  await app.saveForm();
}

async function createInPicker(app, name) {
  await app.findField(app.t('registry.searchOrCreate')).fill(name);
  await app.tapControl(app.t('registry.create', { name }));
}

async function addLogRecord(app, recordType) {
  await app.openTab('Log');
  await app.tapControl(app.t('common.add'));
  await app.closeOverlay(app.t(`${recordType}.newTitle`));
}

async function addGrading(app, date, result) {
  await addLogRecord(app, 'grading');
  await app.pickDateTime(app.t('common.date'), date);
  await app.tapControl(app.t(`grading.results.${result}`), 'radio');
  await app.saveForm();
}

for (const locale of ['en-GB', 'ja-JP']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a month of training moves to a new phone', async ({ app, page }) => {
      const { t } = app;

      await test.step('plan three practices ahead', async () => {
        await app.launchApp();
        await planPractice(app, '2027-01-12', '左足 Left foot');
        await planPractice(app, '2027-01-14', 'Skipped');
        await planPractice(app, '2027-02-09', 'Kiai');
        await expect(app.findControl(t('home.editPlan'))).toBeVisible();
      });

      await test.step('review the first one weeks later', async () => {
        await page.clock.setSystemTime(new Date('2027-02-07T12:00:00+09:00'));
        await app.launchApp();
        await app.tapControl(t('practice.status.pendingReview'));
        await app.closeOverlay(/12/);
        await app.rateTheme('左足 Left foot', 'not');
        await app.tapControl(t('review.finish'));
        await expect(app.findControl(t('home.nextPractice'))).toContainText(t('practice.carried'));
      });

      await test.step('delete the skipped one', async () => {
        await app.tapControl(t('practice.status.pendingReview'));
        await app.tapControl(t('practice.skipped.title'));
        await app.closeOverlay(t('practice.skipped.delete'));
        await app.closeOverlay(t('common.delete'));
      });

      await test.step('import a visit and add a partner', async () => {
        await app.tapControl(t('home.importWorkout'));
        await app.tapLocator(app.findText('642'));
        await app.tapControl(t('review.editPractice'));
        await app.tapControl(t('dojo.title'));
        await createInPicker(app, '明倫館');
        await app.tapControl(t('practice.visitingToggle'), 'switch');
        await app.tapControl(t('jigeiko.title'));
        await app.tapControl(t('jigeiko.addPartners'));
        await createInPicker(app, '髙橋先生');
        await app.closeOverlay(t('common.next'));
        await app.findField(t('jigeiko.advice')).fill('中心を取る 🥋');
        await app.tapControl(t('longTerm.createFrom.jigeiko'));
        await expect(app.findText(t('longTerm.created'))).toBeVisible();
        await app.goBack();
        await app.goBack();
        await app.saveForm();
        await expect(app.findControl(t('review.finish'))).toBeVisible();
        await app.goBack();
      });

      await test.step('record a tournament', async () => {
        await addLogRecord(app, 'match');
        await app.tapControl(t('bout.add'));
        await app.tapControl(
          t('bout.addPoint', { side: t('bout.scored'), technique: t('bout.techniques.men') }),
        );
        await app.saveForm();
        await expect(app.findControl(t('bout.add'))).toBeVisible();
        await app.saveForm();
      });

      await test.step('fail a grading, then pass it', async () => {
        await addGrading(app, '2027-01-17', 'failed');
        await addGrading(app, '2027-02-07', 'passed');
        await app.closeOverlay(t('rank.offerConfirm'));
      });

      await test.step('export, start afresh and restore', async () => {
        await app.openTab('Settings');
        const download = page.waitForEvent('download');
        await app.tapControl(t('backup.export'));
        const json = readFileSync(await (await download).path());
        await app.tapControl(t('backup.deleteAll'));
        await app.closeOverlay(t('common.delete'));
        await expect(app.findText(t('backup.deletedToast'))).toBeVisible();
        await app.openTab('Settings');
        await app.chooseRestoreFile(json);
        await app.closeOverlay(t('backup.restoreConfirm'));
        await expect(app.findText(t('backup.restoredToast'))).toBeVisible();
      });

      await app.openTab('Home');
      await expect(app.findControl(t('home.nextPractice'))).toContainText('左足 Left foot');
      await expect(app.findControl('中心を取る 🥋')).toBeVisible();
      await app.openTab('Stats');
      await expect(app.findControl(/髙橋先生/)).toBeVisible();
      await expect(app.findControl(t('rank.countdown', { dan: t('dan.second') }))).toContainText(
        t('units.years', { count: 1 }),
      );
    });
  });
}
