// A benchmark, not a test: it prints the time from a tap to the frame that shows the result.
import { calculateMedian } from '@/bench/calculateMedian';
import { test } from '@/e2e/support/fixtures';

const RUN_COUNT = 5;
const IDLE_DELAY_MS = 700;
// A step on a search field types this text instead of tapping.
const SEARCH_TEXT = 'hips';

/** Runs in the page. Resolves once the page's text has more matches of `pattern` than before the tap. */
async function measureAction(element, { pattern, searchText }) {
  const countMatches = () => document.body.textContent.match(new RegExp(pattern, 'g'))?.length ?? 0;
  const initialMatchCount = countMatches();
  const startTime = performance.now();
  if (element.tagName === 'INPUT') {
    element.focus();
    document.execCommand('insertText', false, searchText);
  } else element.click();
  while (countMatches() <= initialMatchCount) await new Promise(requestAnimationFrame);
  return performance.now() - startTime;
}

// Each step: its name, the control's role and label, the text that marks the result, and the buttons that undo it.
const STEPS = [
  ['New practice', 'button', 'New practice', 'Visiting practice', ['Back']],
  ['Quick suburi', 'button', 'Quick suburi', 'Sayu-men', ['Back']],
  ['Import workout', 'button', 'Import workout', 'avg bpm', ['Back']],
  ['Log', 'tab', 'Log', 'Your log is empty|Planned', []],
  ['Stats', 'tab', 'Stats', 'Not enough data|in the dojo', []],
  ['Registry', 'tab', 'Registry', 'No one here yet|Last met', []],
  ['Settings', 'tab', 'Settings', 'Cloud sync', []],
];
const LARGE_DATASET_STEPS = {
  Registry: [['Person', 'button', 'Anna Weber', 'History', ['Back']]],
  Log: [
    ['Practice page', 'button', /^\w+ 5 Jan/, 'Practice note', ['Back']],
    ['Search', 'textbox', /^Search/, 'hips', []],
  ],
  Stats: [['Theme history', 'button', /of \d+ achieved/, 'Rated \\d+', []]],
  Home: [
    ['Review', 'button', 'Review', 'How did it go', []],
    ['Rating tap', 'radio', 'So-so', '1 of 3 rated', []],
    ['Rating cleared', 'radio', 'So-so', '0 of 3 rated', []],
    ['Partner picker', 'button', 'Who did you practice with?', 'dan · ', []],
  ],
};

for (const dataset of ['empty', 'large']) {
  test(`the ${dataset} dataset`, async ({ app, page }) => {
    const durationsByName = {};

    async function measureSteps(steps) {
      for (const [name, role, label, pattern, undoButtonNames] of steps) {
        await page.waitForTimeout(IDLE_DELAY_MS);
        (durationsByName[name] ??= []).push(
          await app.findControl(label, role).evaluate(measureAction, { pattern, searchText: SEARCH_TEXT }),
        );
        for (const buttonName of undoButtonNames) await app.tapControl(buttonName);
      }
    }

    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
      await app.launchApp({ dataset });
      await measureSteps(STEPS);
      for (const [tabName, steps] of dataset === 'large' ? Object.entries(LARGE_DATASET_STEPS) : []) {
        await app.launchApp({ dataset });
        await app.openTab(tabName);
        await measureSteps(steps);
      }
    }
    console.table(
      Object.entries(durationsByName).map(([name, durations]) => ({
        name,
        'median ms': Math.round(calculateMedian(durations)),
      })),
    );
  });
}
