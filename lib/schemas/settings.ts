import { z } from 'zod';

import { MAX_DAN } from '@/lib/limits';

import { dateSchema, timestampSchema } from './values';

export const LANGUAGE_SETTINGS = ['system', 'ja', 'en'] as const;
export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;
export const WORKOUT_TYPES = [
  'fencing',
  'martialArts',
  'other',
  'hiit',
  'strength',
  'running',
  'walking',
  'stretching',
] as const;

/** Syncs as one record. `currentDan` is null until the user sets it, and 0 for "no dan". */
export const rankSchema = z.object({
  currentDan: z.int().min(0).max(MAX_DAN).nullable(),
  danDate: dateSchema.nullable(),
  updatedAt: timestampSchema,
});

export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).default('system'),
  appearance: z.enum(APPEARANCE_SETTINGS).default('system'),
  workoutTypes: z.array(z.enum(WORKOUT_TYPES)).default(['fencing']),
  /** True once this device has shown the health permission dialog. It is neither exported nor synced. */
  hasRequestedHealthAccess: z.boolean().default(false),
  rank: rankSchema.default({ currentDan: null, danDate: null, updatedAt: 0 }),
  syncEnabled: z.boolean().default(false),
  lastSyncAt: timestampSchema.nullable().default(null),
  /** The app version in which the store review was last requested. */
  storeReviewVersion: z.string().nullable().default(null),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export type Settings = z.infer<typeof settingsSchema>;
export type Rank = z.infer<typeof rankSchema>;
export type WorkoutType = (typeof WORKOUT_TYPES)[number];
export type Language = Exclude<Settings['language'], 'system'>;
