import type { Practice, Theme } from '@/lib/schemas/entities';

import type { Partner } from './generateRegistry';
import type { LogGenerator } from './LogGenerator';

type ThemeFields = Pick<Theme, 'text' | 'rating'>;

/** Stores themes as the app does. Call `addThemes` in date order. */
export function createThemeWriter({ addRecord }: LogGenerator) {
  const unmetThemesByText = new Map<string, { id: string; rootId: string }>();

  /** A theme whose text is unmet becomes a carried copy. */
  function addThemes(practice: Practice, themes: ThemeFields[]): void {
    themes.forEach(({ text, rating }, order) => {
      const parent = unmetThemesByText.get(text);
      const { id } = addRecord(
        'themes',
        {
          practiceId: practice.id,
          text,
          rating,
          isDeferred: false,
          carriedFromId: parent?.id ?? null,
          order,
        },
        parent && `${practice.id}:${parent.rootId}`,
      );
      if (rating === 'not') unmetThemesByText.set(text, { id, rootId: parent?.rootId ?? id });
      else unmetThemesByText.delete(text);
    });
  }

  return { addThemes, listUnmetTexts: () => [...unmetThemesByText.keys()] };
}

export function addNote({ addRecord }: LogGenerator, practice: Practice, text: string): void {
  addRecord('practiceNotes', { practiceId: practice.id, text }, `${practice.id}:note`);
}

export function addJigeiko(
  { addRecord }: LogGenerator,
  practice: Practice,
  entries: { partner: Partner; notes: string; advice: string }[],
): void {
  entries.forEach(({ partner, notes, advice }, order) =>
    addRecord('jigeiko', {
      practiceId: practice.id,
      personId: partner.id,
      deletedPersonId: null,
      stance: partner.stance ?? 'chudan',
      notes,
      advice,
      order,
    }),
  );
}
