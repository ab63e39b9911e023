// A form schema's input is what an editor holds, and its output is what the editor's service receives.
import { z } from 'zod';

import type { IsoDate } from '@/lib/dates';

import { ENTITY_SCHEMAS, type Practice } from './entities';
import {
  createRecordDateField,
  dateField,
  durationField,
  longTextField,
  nameField,
  optionalNameField,
  requiredNameField,
  themeField,
} from './formFields';
import { rankSchema } from './settings';

/** The new text of the theme `id`, which may be a new theme. A null or empty text removes the theme. */
const themeEditSchema = z.object({
  id: z.string(),
  text: themeField.nullable(),
  /** Set on a theme that was added in the form and not reworded since. */
  isAddition: z.boolean().optional(),
});

export function createPracticeFormSchema(status: Practice['status'], today: IsoDate) {
  return ENTITY_SCHEMAS.practices.pick({ startTime: true, dojoId: true, isVisiting: true }).extend({
    date: status === 'planned' ? dateField : createRecordDateField(today),
    durationMin: durationField,
    themeEdits: z.array(themeEditSchema),
    newThemeText: themeField,
  });
}

export const jigeikoFormSchema = ENTITY_SCHEMAS.jigeiko
  .pick({ personId: true, stance: true })
  .extend({ notes: longTextField, advice: longTextField });

export const themeRenameFormSchema = z.object({ text: themeField.min(1, 'themeRequired') });

export const longTermThemeFormSchema = z.object({ text: longTextField.min(1, 'themeRequired') });

export const suburiTypeFormSchema = z.object({ name: requiredNameField });

export const personFormSchema = ENTITY_SCHEMAS.persons.pick({ dojoId: true }).extend({
  name: requiredNameField,
  phoneticName: optionalNameField,
  rank: optionalNameField,
  memo: longTextField,
});

export const dojoFormSchema = z.object({
  name: requiredNameField,
  area: optionalNameField,
  memo: longTextField,
});

export function createMatchFormSchema(today: IsoDate) {
  return ENTITY_SCHEMAS.matches
    .pick({ kind: true })
    .extend({ eventName: nameField, date: createRecordDateField(today), award: optionalNameField });
}

export const boutFormSchema = ENTITY_SCHEMAS.bouts.pick({
  personId: true,
  result: true,
  scored: true,
  conceded: true,
  teamPosition: true,
});

export function createGradingFormSchema(today: IsoDate) {
  return ENTITY_SCHEMAS.gradings
    .pick({ dan: true, parts: true, result: true })
    .extend({ date: createRecordDateField(today), venue: optionalNameField, reflection: longTextField });
}

export function createRankFormSchema(today: IsoDate) {
  return z.object({
    currentDan: rankSchema.shape.currentDan.pipe(z.number('danRequired')),
    danDate: createRecordDateField(today).nullable(),
  });
}

export type PracticeFormValues = z.input<ReturnType<typeof createPracticeFormSchema>>;
type PracticeFormOutput = z.output<ReturnType<typeof createPracticeFormSchema>>;
export type PracticeInput = Omit<PracticeFormOutput, 'themeEdits' | 'newThemeText'> &
  Partial<PracticeFormOutput>;
export type ThemeEdit = z.output<typeof themeEditSchema>;
export type JigeikoInput = z.output<typeof jigeikoFormSchema>;
export type LongTermThemeInput = z.output<typeof longTermThemeFormSchema>;
export type SuburiTypeInput = z.output<typeof suburiTypeFormSchema>;
export type PersonInput = z.output<typeof personFormSchema>;
export type DojoInput = z.output<typeof dojoFormSchema>;
export type MatchInput = z.output<ReturnType<typeof createMatchFormSchema>>;
export type BoutInput = z.output<typeof boutFormSchema>;
export type GradingInput = z.output<ReturnType<typeof createGradingFormSchema>>;
export type RankInput = z.output<ReturnType<typeof createRankFormSchema>>;
