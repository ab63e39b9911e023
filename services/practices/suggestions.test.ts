import { listCompletions, listSuggestions } from '@/lib/themeSuggestions';
import { buildLongTermTheme } from '@/test/builders';
import { buildThemeHistory } from '@/test/buildThemeHistory';
import { createTestContext } from '@/test/createTestContext';

import { listSuggestionCandidates } from './suggestions';

const SEVEN_UNMET_THEMES = { A: '△', B: '△', C: '△', D: '△', E: '△', F: '△', G: '△' };

const toTexts = (suggestions) => suggestions.map(({ text }) => text);

/** The first of `texts` is the newest. */
const buildLongTermThemes = (texts) =>
  texts.map((text, index) => buildLongTermTheme({ text, createdAt: texts.length - index }));

async function loadCandidates(symbolsByText, longTermThemes = []) {
  const records = { ...buildThemeHistory(symbolsByText), longTermThemes };
  return listSuggestionCandidates(await createTestContext({ records }));
}

describe('listSuggestions', () => {
  const loadSuggestions = async (symbolsByText, longTermThemes = []) =>
    toTexts(listSuggestions(await loadCandidates(symbolsByText, longTermThemes)));

  it('returns the themes whose latest rating is so-so or not, newest first', async () => {
    expect(await loadSuggestions({ A: '×', B: '○△', C: '×○' })).toEqual(['B', 'A']);
  });

  it('omits an archived long-term theme', async () => {
    expect(await loadSuggestions({ A: '△' }, [buildLongTermTheme({ status: 'archived' })])).toEqual(['A']);
  });

  it('shortens a long-term theme to the limit of a theme', async () => {
    const longTermThemes = buildLongTermThemes(['𠮷'.repeat(300)]);
    expect(await loadSuggestions({ A: '○' }, longTermThemes)).toEqual([`${'𠮷'.repeat(199)}…`]);
  });

  it('returns a theme of both kinds once', async () => {
    expect(await loadSuggestions({ A: '△' }, buildLongTermThemes(['a']))).toEqual(['A']);
  });

  it.each([
    ['ABCUVW', SEVEN_UNMET_THEMES, 'UVWXYZ'],
    ['ABCDEU', SEVEN_UNMET_THEMES, 'U'],
    ['AUVWXY', { A: '△' }, 'UVWXYZ'],
  ])(
    'divides the limit of six between both kinds as %s',
    async (expectedTexts, symbolsByText, longTermTexts) => {
      expect(await loadSuggestions(symbolsByText, buildLongTermThemes([...longTermTexts]))).toEqual([
        ...expectedTexts,
      ]);
    },
  );
});

describe('listCompletions', () => {
  const HISTORY = { 'Hold seme longer': '○', 'Seme before men': '○', ザンシンを示す: '×' };

  it.each([
    ['ＳＥＭ', ['Seme before men', 'Hold seme longer']],
    ['men seme', ['Seme before men']],
    ['ざんしん', ['ザンシンを示す']],
    ['kote', []],
  ])('completes %s to %j', async (typedText, expectedTexts) => {
    expect(toTexts(listCompletions(await loadCandidates(HISTORY), typedText))).toEqual(expectedTexts);
  });
});
