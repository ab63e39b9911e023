import { test } from '@/e2e/support/fixtures';

const findCountField = ({ t, findField }, typeId) =>
  findField(t('suburi.countField', { name: t(`suburi.types.${typeId}`) }));

test('Quick suburi', async ({ app, captureScreen }) => {
  await app.launchApp({ dataset: 'sample' });
  await app.tapControl(app.t('suburi.quickTitle'));
  await captureScreen('suburi');
  await findCountField(app, 'sayuMen').fill('99999');
  await findCountField(app, 'men').fill('1.5');
  await captureScreen('suburi-invalid');
});

test("a practice's suburi", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.tapControl(t('practice.newTitle'));
  await app.tapControl(t('suburi.title'));
  await findCountField(app, 'men').fill('211');
  await captureScreen('suburi-practice');
  await app.tapControl(t('common.done'));
  await app.saveForm();
  await app.tapControl(t('suburi.quickTitle'));
  await findCountField(app, 'men').fill('148');
  await page.clock.fastForward(3000);
  await captureScreen('suburi-with-practice');
});

test('suburi types', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.openTab('Settings');
  await app.tapControl(t('suburi.typesTitle'));
  await captureScreen('suburi-types');
  await app.tapControl(t('suburi.addType'));
  await captureScreen('suburi-type-editor');
  await app.findField(t('common.name')).fill('Sayu-men');
  await app.saveForm();
  await captureScreen('suburi-type-duplicate');
});
