import { test } from '@/e2e/support/fixtures';

const LONG_DOJO_NAME = 'Kendoabteilung'.repeat(7);
const MEMO_SENTENCES = {
  en: 'Waits for my hands to rise, then takes kote. ',
  ja: '手元が上がるのを待って小手を打ってくる。',
};

test('the Registry of the sample log', async ({ app, locale, captureScreen }) => {
  const { t } = app;
  const personName = locale.startsWith('ja') ? '森先生' : 'Mori-sensei';
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Registry');
  await captureScreen('registry-persons');
  await app.findField(t('registry.search')).fill(personName);
  await app.tapControl(personName);
  await captureScreen('registry-person');
  await app.tapControl(t('person.historyFilters.advice'), 'radio');
  await captureScreen('registry-person-advice', app.findText(t('person.history')));
  await app.tapControl(t('common.edit'));
  await captureScreen('registry-person-editor');
  await app.goBack();
  await app.goBack();
  await app.tapControl(t('common.clearSearch'));
  await app.tapControl(t('registry.dojos'), 'radio');
  await captureScreen('registry-dojos');
  await app.tapControl(/^(Seishinkan|誠心館)/);
  await captureScreen('registry-dojo');
  await app.tapControl(t('common.edit'));
  await captureScreen('registry-dojo-editor');
});

test('the first person', async ({ app, page, locale, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.openTab('Registry');
  await app.findField(t('registry.search')).fill('Sato');
  await app.tapControl(t('common.add'));
  await app.findField(t('common.memo')).fill(MEMO_SENTENCES[locale.slice(0, 2)].repeat(8));
  await app.tapControl(t('person.homeDojo'));
  await app.findField(t('registry.searchOrCreate')).fill(LONG_DOJO_NAME);
  await app.closeOverlay(t('registry.create', { name: LONG_DOJO_NAME }));
  await captureScreen('registry-first-editor');
  await app.saveForm();
  await app.findControl('Sato').waitFor();
  await captureScreen('registry-first-row');
  await page.clock.fastForward(3000);
  await app.tapControl('Sato');
  await captureScreen('registry-first-person');
  await app.tapControl(t('registry.showMore'));
  await captureScreen('registry-first-memo');
  await app.goBack();
  await app.findField(t('registry.search')).fill('Mori');
  await captureScreen('registry-no-results');
});
