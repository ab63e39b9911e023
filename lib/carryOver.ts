import { deduplicateBy, groupBy } from '@/lib/collections';
import type { Theme } from '@/lib/schemas/entities';

type SourceTheme = Pick<Theme, 'id' | 'text' | 'rating'>;
type PlanTheme = SourceTheme & Pick<Theme, 'carriedFromId'>;

type CarryOverChange =
  | { type: 'insert'; text: string; carriedFromId: string }
  | { type: 'relink'; themeId: string; carriedFromId: string }
  | { type: 'delete'; themeId: string };

/** Texts that differ only in character width, case or spacing are the same theme. */
function toThemeKey({ text }: { text: string }): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns the themes that carry over: those rated `not`, once per text. */
export function filterUnmetThemes<Item extends SourceTheme>(themes: Item[]): Item[] {
  return deduplicateBy(
    themes.filter((theme) => theme.rating === 'not'),
    toThemeKey,
  );
}

/** Both parameters hold the themes of one text. */
function calculateChangesForText(sourceThemes: SourceTheme[], planThemes: PlanTheme[]): CarryOverChange[] {
  const [unmetTheme] = filterUnmetThemes(sourceThemes);
  const carriedThemes = planThemes.filter((theme) => theme.carriedFromId !== null);
  if (!unmetTheme) {
    return carriedThemes
      .filter((theme) => theme.rating === 'none')
      .map(({ id }) => ({ type: 'delete', themeId: id }));
  }
  if (planThemes.length === 0)
    return [{ type: 'insert', text: unmetTheme.text, carriedFromId: unmetTheme.id }];
  return carriedThemes
    .filter((theme) => theme.carriedFromId !== unmetTheme.id)
    .map(({ id }) => ({ type: 'relink', themeId: id, carriedFromId: unmetTheme.id }));
}

/** Returns the changes that make an existing plan follow `sourceThemes` of the latest reviewed practice. */
export function calculateCarryOverChanges(
  sourceThemes: SourceTheme[],
  planThemes: PlanTheme[],
): CarryOverChange[] {
  const planThemesByKey = groupBy(planThemes, toThemeKey);
  return [...groupBy(sourceThemes, toThemeKey)].flatMap(([themeKey, themes]) =>
    calculateChangesForText(themes, planThemesByKey.get(themeKey) ?? []),
  );
}

export function hasSameText(left: { text: string }, right: { text: string }): boolean {
  return toThemeKey(left) === toThemeKey(right);
}

/** Returns the themes whose latest rating is `soso` or `not`. `themes` is ordered newest first. */
export function filterUnresolvedThemes<Item extends Pick<Theme, 'text' | 'rating'>>(themes: Item[]): Item[] {
  const ratedThemes = themes.filter((theme) => theme.rating !== 'none');
  return deduplicateBy(ratedThemes, toThemeKey).filter((theme) => theme.rating !== 'achieved');
}

/** Returns the distinct `suggestions` whose text is not in `planThemes`. */
export function filterMissingSuggestions<Item extends { text: string }>(
  suggestions: Item[],
  planThemes: { text: string }[],
): Item[] {
  const planThemeKeys = new Set(planThemes.map(toThemeKey));
  return deduplicateBy(suggestions, toThemeKey).filter(
    (suggestion) => !planThemeKeys.has(toThemeKey(suggestion)),
  );
}
