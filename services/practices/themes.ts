import { findRecord } from '@/database/reads';
import { deleteRecord, insertRecord, toDerivedWriteContext, updateRecord } from '@/database/writes';
import type { PracticeTheme } from '@/lib/carryOver';
import { getNextOrder } from '@/lib/collections';
import type { Practice, Theme } from '@/lib/schemas/entities';
import type { ThemeEdit } from '@/lib/schemas/forms';
import { toThemeKey } from '@/lib/themeKey';
import type { ServiceContext } from '@/services/ServiceContext';

import { getThemesByPlanId, listThemes } from './carryOver';

function listStoredThemes({ database }: ServiceContext, practiceId: string) {
  return database
    .selectFrom('themes')
    .select(['id', 'text', 'order'])
    .where('practiceId', '=', practiceId)
    .execute();
}

/** A copy's order is negative, which keeps it before the practice's own themes once the practice is reviewed. */
function toCopyFields(practiceId: string, copy: PracticeTheme, themes: PracticeTheme[]) {
  const copies = themes.filter((theme) => theme.carriedFromId !== null);
  return { ...copy, practiceId, order: copies.indexOf(copy) - copies.length };
}

/** Makes the stored row equal to `theme`, one of the `themes` that `practice` shows. Call it before any edit. */
export async function storeTheme(
  context: ServiceContext,
  practice: Practice,
  theme: PracticeTheme,
  themes: PracticeTheme[],
): Promise<void> {
  if (practice.status === 'reviewed' || theme.carriedFromId === null) return;
  const fields = toCopyFields(practice.id, theme, themes);
  const row = await findRecord(context, 'themes', theme.id);
  if (!row) return insertRecord(toDerivedWriteContext(context), 'themes', fields, theme.id);
  const { text, carriedFromId, order } = fields;
  if (row.text === text && row.carriedFromId === carriedFromId && row.order === order) return;
  await updateRecord(toDerivedWriteContext(context), 'themes', theme.id, { text, carriedFromId, order });
}

/** Clears carriedFromId too, or the tombstone would count as a copy that the user removed. */
async function deleteHiddenTheme(context: ServiceContext, id: string): Promise<void> {
  await updateRecord(toDerivedWriteContext(context), 'themes', id, { carriedFromId: null });
  await deleteRecord(toDerivedWriteContext(context), 'themes', id);
}

/** Makes the stored rows of `plan` equal to the themes that it shows, and returns those. */
export async function storePlanThemes(context: ServiceContext, plan: Practice): Promise<PracticeTheme[]> {
  const themes = await listThemes(context, plan);
  for (const { id } of await listStoredThemes(context, plan.id)) {
    if (themes.every((theme) => theme.id !== id)) await deleteHiddenTheme(context, id);
  }
  for (const theme of themes) await storeTheme(context, plan, theme, themes);
  return themes;
}

/** Stores the copies that plans carry from `source`, so that they outlive it. */
export async function storeCopiesFromSource(context: ServiceContext, source: Practice): Promise<void> {
  const sourceThemes = await listStoredThemes(context, source.id);
  const plans = await context.database
    .selectFrom('practices')
    .select(['id', 'date'])
    .where('status', '=', 'planned')
    .where('date', '>=', source.date)
    .execute();
  for (const [planId, themes] of await getThemesByPlanId(context, plans)) {
    const copies = themes.filter((theme) => sourceThemes.some(({ id }) => id === theme.carriedFromId));
    for (const copy of copies) {
      if (await findRecord(context, 'themes', copy.id)) continue;
      await insertRecord(
        toDerivedWriteContext(context),
        'themes',
        toCopyFields(planId, copy, themes),
        copy.id,
      );
    }
  }
}

async function removeTheme(
  context: ServiceContext,
  practiceId: string,
  theme: PracticeTheme,
  themes: PracticeTheme[],
) {
  await deleteRecord(context, 'themes', theme.id);
  // A hidden row with the same text would otherwise be shown instead.
  for (const { id, text } of await listStoredThemes(context, practiceId)) {
    const isHidden = themes.every((shownTheme) => shownTheme.id !== id);
    if (isHidden && toThemeKey(text) === theme.themeKey) await deleteHiddenTheme(context, id);
  }
}

async function addTheme(
  context: ServiceContext,
  id: string,
  fields: Pick<Theme, 'practiceId' | 'text' | 'order'>,
): Promise<void> {
  // The row exists when a sync has deleted or hidden the theme while the user was editing its text.
  if (await findRecord(context, 'themes', id))
    return updateRecord(context, 'themes', id, { text: fields.text });
  await insertRecord(
    context,
    'themes',
    { ...fields, rating: 'none', isDeferred: false, carriedFromId: null },
    id,
  );
}

/** Rewords or removes the themes that `edits` name, and adds the other texts unless the practice has them. */
export async function saveThemeEdits(
  context: ServiceContext,
  practice: Practice,
  edits: ThemeEdit[],
): Promise<void> {
  if (edits.length === 0) return;
  const themes = await listThemes(context, practice);
  const themeKeys = new Set<string>();
  for (const theme of themes) {
    const { text } = edits.find(({ id }) => id === theme.id) ?? theme;
    if (text) themeKeys.add(toThemeKey(text));
    if (text === theme.text) continue;
    await storeTheme(context, practice, theme, themes);
    if (text) await updateRecord(context, 'themes', theme.id, { text });
    else await removeTheme(context, practice.id, theme, themes);
  }
  const firstOrder = getNextOrder(themes);
  for (const [index, { id, text }] of edits.entries()) {
    if (!text || themeKeys.has(toThemeKey(text))) continue;
    themeKeys.add(toThemeKey(text));
    await addTheme(context, id, { practiceId: practice.id, text, order: firstOrder + index });
  }
}
