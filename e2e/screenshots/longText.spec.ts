import { test } from '@/e2e/support/fixtures';
import { TABLE_NAMES } from '@/lib/schemas/entities';
import {
  buildBout,
  buildDojo,
  buildJigeiko,
  buildLongTermTheme,
  buildMatch,
  buildPerson,
  buildPractice,
  buildSuburiType,
  buildTheme,
} from '@/test/builders';

const SENTENCES = {
  en: 'Keep the left hand centered and push from the hips. ',
  ja: '左手を中心から外さず腰から攻めて一拍子で打ち切る。',
};

/** Returns an export whose texts have their maximum length and whose one plan has 50 distinct themes. */
function buildLongTextExport(language) {
  const createText = (length) => SENTENCES[language].repeat(20).slice(0, length).trim();
  const name = createText(100);
  const records = {
    ...Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, []])),
    dojos: [buildDojo({ id: 'dojo', name, area: name })],
    persons: [buildPerson({ id: 'person', name, rank: createText(60), dojoId: 'dojo' })],
    practices: [buildPractice({ id: 'practice', dojoId: 'dojo', startTime: '19:00', durationMin: 1440 })],
    themes: Array.from({ length: 50 }, (_, order) =>
      buildTheme({ order, text: `${order + 10} ${createText(197)}`, carriedFromId: 'source' }),
    ),
    jigeiko: [buildJigeiko({ advice: createText(400) })],
    suburiTypes: [buildSuburiType({ name })],
    longTermThemes: [buildLongTermTheme({ text: createText(400) })],
    matches: [buildMatch({ id: 'match', eventName: name, award: name })],
    bouts: [buildBout({ personId: 'person', scored: Array(7).fill('men') })],
  };
  const rank = { currentDan: 7, danDate: '2026-11-20', updatedAt: 1 };
  return JSON.stringify({ format: 'keikocho', formatVersion: 1, rank, records });
}

test('long text', async ({ app, page, locale, captureScreen }) => {
  const { t } = app;
  await app.launchApp();
  await app.openTab('Settings');
  await app.chooseRestoreFile(buildLongTextExport(locale.slice(0, 2)));
  await captureScreen('settings-restore-dialog');
  await app.closeOverlay(t('backup.restoreConfirm'));
  await app.findText(t('backup.restoredToast')).waitFor();
  await page.clock.fastForward(3000);
  await app.openTab('Home');
  await captureScreen('text-home');
  await captureScreen('text-home-end', app.findControl(t('review.start')));
  await app.tapControl(t('review.start'));
  await captureScreen('text-review');
  await app.tapControl(t('review.editPractice'));
  await app.findField(t('practice.addTheme')).waitFor();
  await captureScreen('text-practice');
  await app.tapControl(t('suburi.title'));
  await captureScreen('text-suburi', app.findText(t('suburi.hint')));
  await app.goBack();
  await app.tapControl(t('jigeiko.title'));
  await app.findText(t('jigeiko.stances.chudan')).waitFor();
  await captureScreen('text-jigeiko');
  await app.goBack();
  await app.goBack();
  await app.goBack();
  await app.openTab('Log');
  await captureScreen('text-log');
  await app.tapLocator(app.findText(t('match.kinds.tournament')));
  await captureScreen('text-match');
  await app.goBack();
  await app.openTab('Registry');
  await app.tapLocator(app.findText(t('person.lastMetOn', { date: '' })));
  await captureScreen('text-person');
});
