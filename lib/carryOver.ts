// A plan's carried themes are computed from the log on every read, so they cannot go stale.
import { compareStrings, deduplicateBy } from '@/lib/collections';
import { shiftDate, type IsoDate } from '@/lib/dates';
import type { Theme } from '@/lib/schemas/entities';

/** A plan's sources reach back this many days from the latest of them. */
export const CARRY_OVER_DAY_COUNT = 30;

/** A theme with the facts about its `carriedFromId` chain. A theme with a `carriedFromId` is a copy. */
export type PracticeTheme = Pick<
  Theme,
  'id' | 'text' | 'rating' | 'isDeferred' | 'carriedFromId' | 'order'
> & {
  themeKey: string;
  /** The id of the first theme in the chain. */
  rootId: string;
  /** The number of `not` ratings earlier in the chain. */
  unmetCount: number;
  /** The theme that `carriedFromId` names, with its practice's date. Null when the log has no such row. */
  parent: { text: string; order: number; date: IsoDate } | null;
};

export type ThemedPractice = {
  id: string;
  date: IsoDate;
  /** The live stored themes. */
  themes: PracticeTheme[];
  /** The copies that the user removed. An export replaces their text, so they count by `rootId` alone. */
  removedCopies: PracticeTheme[];
};

/** The newest row of a theme in the sources. The theme carries over while its outcome is open. */
type Outcome = { theme: PracticeTheme; date: IsoDate; isOpen: boolean };

type OutcomeIndex = { outcomes: Outcome[]; byRootId: Map<string, Outcome>; byThemeKey: Map<string, Outcome> };

/** Why a theme that is rated `not` will be missing from the next plan. */
export type CarryOverExclusion = 'outOfRange' | 'closedLater' | 'removedFromPlan';

const isRated = (theme: PracticeTheme) => theme.rating !== 'none';

export const isUnratedCopy = (theme: PracticeTheme) => theme.carriedFromId !== null && !isRated(theme);

export const isOpen = (theme: PracticeTheme) =>
  theme.rating === 'not' || (!isRated(theme) && theme.isDeferred);

/** Returns the N of "Achieved on try N", or null unless `theme` is a carried theme that is rated achieved. */
export function findAchievedTryNumber({ rating, unmetCount }: PracticeTheme): number | null {
  return rating === 'achieved' && unmetCount > 0 ? unmetCount + 1 : null;
}

function findLatestSource(reviewedPractices: ThemedPractice[], planDate: IsoDate) {
  return reviewedPractices.find(({ date }) => date <= planDate);
}

function filterSources(reviewedPractices: ThemedPractice[], planDate: IsoDate): ThemedPractice[] {
  const latestSource = findLatestSource(reviewedPractices, planDate);
  if (!latestSource) return [];
  const startDate = shiftDate(latestSource.date, -CARRY_OVER_DAY_COUNT);
  return reviewedPractices.filter(({ date }) => startDate <= date && date <= planDate);
}

/** Two rows are the same theme when they share `rootId` or `themeKey`. */
function indexOutcomes(sources: ThemedPractice[]): OutcomeIndex {
  const index: OutcomeIndex = { outcomes: [], byRootId: new Map(), byThemeKey: new Map() };
  for (const { date, themes, removedCopies } of sources) {
    const closedThemes = themes.filter((theme) => !isOpen(theme) && (isRated(theme) || isUnratedCopy(theme)));
    for (const theme of [...themes.filter(isOpen), ...closedThemes]) {
      const newerOutcome = index.byRootId.get(theme.rootId) ?? index.byThemeKey.get(theme.themeKey);
      const outcome = newerOutcome ?? { theme, date, isOpen: isOpen(theme) };
      if (!newerOutcome) index.outcomes.push(outcome);
      index.byRootId.set(theme.rootId, outcome);
      if (!index.byThemeKey.has(theme.themeKey)) index.byThemeKey.set(theme.themeKey, outcome);
    }
    for (const theme of removedCopies) {
      if (!index.byRootId.has(theme.rootId)) index.byRootId.set(theme.rootId, { theme, date, isOpen: false });
    }
  }
  return index;
}

/** A stored copy that is neither rated nor reworded takes its outcome's text, or is hidden when that is closed. */
function refreshStoredCopy(theme: PracticeTheme, index: OutcomeIndex): PracticeTheme[] {
  const { parent } = theme;
  const outcome = index.byRootId.get(theme.rootId) ?? index.byThemeKey.get(theme.themeKey);
  if (!outcome || !isUnratedCopy(theme)) return [theme];
  // The parent is newer than the outcome when the parent's practice was deleted, which keeps the copies.
  if (parent && (parent.text !== theme.text || parent.date > outcome.date)) return [theme];
  return outcome.isOpen ? [{ ...theme, text: outcome.theme.text, themeKey: outcome.theme.themeKey }] : [];
}

/** Returns the plan's copy of `outcome`: its own row of that theme, else a new copy, unless it was removed. */
function resolveCopy(plan: ThemedPractice, outcome: Outcome, index: OutcomeIndex): PracticeTheme[] {
  const { id, text, themeKey, rootId, rating, order, unmetCount } = outcome.theme;
  const hasSameRoot = (theme: PracticeTheme) => index.byRootId.get(theme.rootId) === outcome;
  // Two phones derive the same id, so they store one row.
  const copyId = `${plan.id}:${rootId}`;
  const ownRows = plan.themes.filter(
    (theme) => theme.id === copyId || hasSameRoot(theme) || theme.themeKey === themeKey,
  );
  if (ownRows.length === 0 && plan.removedCopies.some(hasSameRoot)) return [];

  const newCopy: PracticeTheme = { ...outcome.theme, id: copyId, rating: 'none', isDeferred: false };
  return [
    {
      ...(ownRows.find(isRated) ?? ownRows[0] ?? newCopy),
      carriedFromId: id,
      rootId,
      unmetCount: rating === 'not' ? unmetCount + 1 : unmetCount,
      parent: { text, order, date: outcome.date },
    },
  ];
}

/** Copies come first, in the order of their parents, so that storing a copy does not move it. */
function compareThemes(left: PracticeTheme, right: PracticeTheme): number {
  return (
    compareStrings(right.parent?.date ?? '', left.parent?.date ?? '') ||
    (left.parent ?? left).order - (right.parent ?? right).order ||
    compareStrings(left.rootId, right.rootId)
  );
}

function resolvePlanThemes(plan: ThemedPractice, index: OutcomeIndex): PracticeTheme[] {
  const storedThemes = plan.themes.flatMap((theme) => refreshStoredCopy(theme, index));
  const copies = index.outcomes
    .filter((outcome) => outcome.isOpen)
    .flatMap((outcome) => resolveCopy({ ...plan, themes: storedThemes }, outcome, index));
  const themes = deduplicateBy([...copies, ...storedThemes], (theme) => theme.id);

  // Two phones can each add the same text. A rated row is never hidden.
  const isDuplicate = (theme: PracticeTheme, themeIndex: number) =>
    themes.some(
      (other, otherIndex) => other.themeKey === theme.themeKey && (isRated(other) || otherIndex < themeIndex),
    );
  return themes
    .filter((theme, themeIndex) => isRated(theme) || !isDuplicate(theme, themeIndex))
    .sort(compareThemes);
}

/** Maps the id of each plan to the themes that it shows. `reviewedPractices` is ordered newest first. */
export function calculatePlanThemes(
  plans: ThemedPractice[],
  reviewedPractices: ThemedPractice[],
): Map<string, PracticeTheme[]> {
  // Plans with the same latest source have the same sources, so they share one index.
  const indexesByLatestSource = new Map<ThemedPractice | undefined, OutcomeIndex>();
  const themesByPlanId = new Map<string, PracticeTheme[]>();
  for (const plan of plans) {
    const latestSource = findLatestSource(reviewedPractices, plan.date);
    const index =
      indexesByLatestSource.get(latestSource) ?? indexOutcomes(filterSources(reviewedPractices, plan.date));
    indexesByLatestSource.set(latestSource, index);
    themesByPlanId.set(plan.id, resolvePlanThemes(plan, index));
  }
  return themesByPlanId;
}

/** Returns why `plan` lacks `theme`, an open theme of `source`, or null when the plan has it. */
export function findCarryOverExclusion(
  theme: PracticeTheme,
  source: ThemedPractice,
  plan: ThemedPractice,
  reviewedPractices: ThemedPractice[],
): CarryOverExclusion | null {
  const sources = filterSources(reviewedPractices, plan.date);
  if (!sources.includes(source)) return 'outOfRange';
  const index = indexOutcomes(sources);
  const outcome = index.byRootId.get(theme.rootId);
  if (!outcome?.isOpen) return 'closedLater';
  return resolveCopy(plan, outcome, index).length > 0 ? null : 'removedFromPlan';
}
