import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

// Each screen: its tab, the buttons that lead to it, and a text that shows that it has loaded.
const SCREENS = [
  ['Home', 'Home', [], 'Next practice'],
  ['the practice editor', 'Home', ['New practice'], 'Themes'],
  ['Review', 'Home', ['Review'], 'How did it go?'],
  ['the practice page', 'Log', [/5 Jan.*Not achieved/], 'max bpm'],
  ['Quick suburi', 'Home', ['Quick suburi'], 'Sayu-men'],
  ['the workout import', 'Home', ['Import workout'], 'avg bpm'],
  ['the workout sheet', 'Home', ['Import workout', /Which practice/], 'Which practice was this?'],
  ['the workout link', 'Home', ['New practice', 'Link a workout'], 'Other days'],
  ['the partner picker', 'Home', ['To review', 'Who did you practice with?', 'Add partners'], 'Anna Weber'],
  ['the jigeiko list', 'Home', ['To review', 'Who did you practice with?'], 'Ogawa-sensei'],
  ['a jigeiko', 'Home', ['To review', 'Who did you practice with?', 'Ogawa-sensei'], 'Opponent’s stance'],
  ['the long-term themes', 'Home', ['See all'], 'Archived'],
  ['a long-term theme', 'Home', ['Commit to the first cut'], 'No ratings yet'],
  ['Log', 'Log', [], 'January 2027'],
  ['the match editor', 'Log', [/3 Jan.*Tournament/], 'Conceded'],
  ['the bout editor', 'Log', ['Add', 'New match', 'Add bout'], 'Team position'],
  ['the grading editor', 'Log', ['Add', 'New grading'], 'Jitsugi'],
  ['Stats', 'Stats', [], 'Hansoku'],
  ['the day sheet', 'Stats', ['Sat 9 Jan'], /\d\sswings/],
  ['the theme list', 'Stats', ['See all themes'], 'Longer kiai'],
  ['a theme’s history', 'Stats', ['Seme before every men'], 'achieved lately'],
  ['the rename form', 'Stats', ['Seme before every men', 'Rename'], 'To merge two themes'],
  ['Registry', 'Registry', [], 'Anna Weber'],
  ['a person', 'Registry', ['Anna Weber'], 'History'],
  ['Settings', 'Settings', [], 'Cloud sync'],
  ['Privacy', 'Settings', ['Privacy'], 'Reading workouts'],
  ['the rank editor', 'Settings', ['Current rank'], 'Date gained'],
  ['the suburi types', 'Settings', ['Suburi types'], 'Wrist cuts'],
  ['the export sheet', 'Settings', ['Export as JSON'], 'Save to this phone'],
  ['a dialog', 'Settings', ['Delete all data'], 'Delete all data?'],
];

test.use({ reducedMotion: 'reduce' });

async function expectNoViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();

  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join('\n')}`),
  ).toEqual([]);
}

for (const [screenName, tabName, buttonNames, loadedText] of SCREENS) {
  test(`${screenName} has no WCAG A or AA violation`, async ({ app, page }) => {
    await app.launchApp({ dataset: 'sample', storageScenario: 'android' });
    await app.openTab(tabName);
    for (const buttonName of buttonNames) await app.tapControl(buttonName);
    await expect(app.findText(loadedText)).toBeVisible();

    await expectNoViolations(page);
  });
}

test('the first launch and the skipped plan sheet have no WCAG A or AA violation', async ({ app, page }) => {
  await app.launchApp();
  await expectNoViolations(page);

  await app.tapControl('Plan your first practice');
  await app.tapControl('Fri 8 Jan', 'radio');
  await app.saveForm();
  await app.tapControl('To review');
  await app.tapControl('Could not make it?');
  await expect(app.findText('Delete this plan')).toBeVisible();
  await expectNoViolations(page);
});

test('Log search results have no WCAG A or AA violation', async ({ app, page }) => {
  await app.launchApp({ dataset: 'sample' });
  await app.openTab('Log');
  await app.findField('Search people, dojos and notes').fill('mori left foot');
  await expect(app.findText('Practice note')).toBeVisible();

  await expectNoViolations(page);
});
