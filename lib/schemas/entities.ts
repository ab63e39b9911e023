import { z } from 'zod';

import {
  MAX_DAN,
  MAX_DURATION_MINUTES,
  MAX_NAME_LENGTH,
  MAX_SUBURI_COUNT,
  MAX_TEXT_LENGTH,
  MAX_THEME_LENGTH,
  MIN_DURATION_MINUTES,
} from '@/lib/limits';
import { isWithinLength } from '@/lib/text';

import { dateSchema, freeTextSchema, idSchema, orderSchema, timestampSchema } from './values';

export const STANCES = ['chudan', 'jodan', 'nito', 'hasso', 'waki', 'other'] as const;
export const TECHNIQUES = ['men', 'kote', 'do', 'tsuki', 'hansoku', 'other'] as const;
export const TEAM_POSITIONS = ['senpo', 'jiho', 'chuken', 'fukusho', 'taisho'] as const;
export const MATCH_KINDS = ['tournament', 'matchPractice'] as const;
export const BOUT_RESULTS = ['win', 'loss', 'draw'] as const;
export const EXAM_PART_NAMES = ['jitsugi', 'kata', 'written'] as const;
export const GRADING_RESULTS = ['pending', 'passed', 'failed'] as const;

function createTextSchema(maxLength: number) {
  return freeTextSchema.refine(
    (text) => isWithinLength(text, maxLength),
    `Expected at most ${maxLength} code points`,
  );
}

const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
const textSchema = createTextSchema(MAX_TEXT_LENGTH);
const metricSchema = z.int().positive().nullable();

// A record with deletedAt set is a tombstone.
const metadataSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

// Deleting a dojo or person moves its id from the first field to the second.
const dojoReferenceShape = { dojoId: idSchema.nullable(), deletedDojoId: idSchema.nullable() };
const personReferenceShape = { personId: idSchema.nullable(), deletedPersonId: idSchema.nullable() };

const practiceSchema = metadataSchema.extend({
  date: dateSchema,
  startTime: z.iso.time({ precision: -1 }).nullable(),
  durationMin: z.int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES),
  ...dojoReferenceShape,
  isVisiting: z.boolean(),
  status: z.enum(['planned', 'reviewed']),
  reviewedAt: timestampSchema.nullable(),
  workoutId: idSchema.nullable(),
  avgHr: metricSchema,
  maxHr: metricSchema,
  kcal: metricSchema,
});

const themeSchema = metadataSchema.extend({
  practiceId: idSchema,
  text: createTextSchema(MAX_THEME_LENGTH).min(1),
  rating: z.enum(['none', 'achieved', 'soso', 'not']),
  // Set by "Keep for next time": the theme carries over although it is unrated.
  isDeferred: z.boolean(),
  carriedFromId: idSchema.nullable(),
  order: orderSchema,
});

// A record of its own, so that an edit of the practice on another phone cannot overwrite it.
const practiceNoteSchema = metadataSchema.extend({ practiceId: idSchema, text: textSchema });

const suburiTypeSchema = metadataSchema.extend({
  name: nameSchema,
  builtin: z.boolean(),
  sort: orderSchema,
});

const suburiEntrySchema = metadataSchema.extend({
  practiceId: idSchema.nullable(),
  date: dateSchema,
  typeId: idSchema,
  count: z.int().min(0).max(MAX_SUBURI_COUNT),
});

const jigeikoSchema = metadataSchema.extend({
  practiceId: idSchema,
  ...personReferenceShape,
  stance: z.enum(STANCES),
  notes: textSchema,
  advice: textSchema,
  order: orderSchema,
});

const longTermThemeSchema = metadataSchema.extend({
  text: textSchema.min(1),
  source: z.enum(['jigeiko', 'grading', 'manual']),
  sourceId: idSchema.nullable(),
  status: z.enum(['active', 'archived']),
});

const matchSchema = metadataSchema.extend({
  kind: z.enum(MATCH_KINDS),
  eventName: createTextSchema(MAX_NAME_LENGTH),
  date: dateSchema,
  award: nameSchema.nullable(),
});

const boutSchema = metadataSchema.extend({
  matchId: idSchema,
  ...personReferenceShape,
  result: z.enum(BOUT_RESULTS),
  scored: z.array(z.enum(TECHNIQUES)),
  conceded: z.array(z.enum(TECHNIQUES)),
  teamPosition: z.enum(TEAM_POSITIONS).nullable(),
  order: orderSchema,
});

const gradingSchema = metadataSchema.extend({
  dan: z.int().min(1).max(MAX_DAN),
  date: dateSchema,
  venue: nameSchema.nullable(),
  // passed is null for a part that was not taken.
  parts: z.array(z.object({ name: z.enum(EXAM_PART_NAMES), passed: z.boolean().nullable() })),
  result: z.enum(GRADING_RESULTS),
  reflection: textSchema,
});

const personSchema = metadataSchema.extend({
  name: nameSchema,
  phoneticName: nameSchema.nullable(),
  rank: nameSchema.nullable(),
  ...dojoReferenceShape,
  memo: textSchema,
});

const dojoSchema = metadataSchema.extend({
  name: nameSchema,
  area: nameSchema.nullable(),
  memo: textSchema,
});

/** The structure of each entity, keyed by table name. Input rules such as "no future date" are not included. */
export const ENTITY_SCHEMAS = {
  practices: practiceSchema,
  themes: themeSchema,
  practiceNotes: practiceNoteSchema,
  suburiTypes: suburiTypeSchema,
  suburiEntries: suburiEntrySchema,
  jigeiko: jigeikoSchema,
  longTermThemes: longTermThemeSchema,
  matches: matchSchema,
  bouts: boutSchema,
  gradings: gradingSchema,
  persons: personSchema,
  dojos: dojoSchema,
};

export type TableName = keyof typeof ENTITY_SCHEMAS;
export const TABLE_NAMES = Object.keys(ENTITY_SCHEMAS) as TableName[];

export type Tables = { [Name in TableName]: z.infer<(typeof ENTITY_SCHEMAS)[Name]> };
export type RecordsByTable = { [Name in TableName]: Tables[Name][] };
export type RecordMetadata = z.infer<typeof metadataSchema>;

export type Practice = Tables['practices'];
export type Theme = Tables['themes'];
export type SuburiType = Tables['suburiTypes'];
export type LongTermTheme = Tables['longTermThemes'];
export type Match = Tables['matches'];
export type Bout = Tables['bouts'];
export type Grading = Tables['gradings'];
export type Person = Tables['persons'];
export type Dojo = Tables['dojos'];

export type Rating = Theme['rating'];
export type Stance = (typeof STANCES)[number];
export type Technique = (typeof TECHNIQUES)[number];
