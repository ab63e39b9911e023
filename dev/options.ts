import { z } from 'zod';

const optionsSchema = z.object({
  dataset: z.enum(['empty', 'sample', 'large']).default('empty'),
  workoutScenario: z.enum(['fixed', 'denied', 'empty', 'unavailable', 'error', 'timeout']).default('fixed'),
  cloudScenario: z.enum(['online', 'offline', 'signedOut', 'refused', 'timeout']).default('online'),
  storageScenario: z.enum(['ios', 'android']).default('ios'),
});

export type DevOptions = z.infer<typeof optionsSchema>;

/** Reads the options from the EXPO_PUBLIC_* variables. The parameters of `urlQuery` override them. */
export function readOptions(urlQuery: string): DevOptions {
  return optionsSchema.parse({
    dataset: process.env.EXPO_PUBLIC_DATASET,
    workoutScenario: process.env.EXPO_PUBLIC_WORKOUT_SCENARIO,
    cloudScenario: process.env.EXPO_PUBLIC_CLOUD_SCENARIO,
    storageScenario: process.env.EXPO_PUBLIC_STORAGE_SCENARIO,
    ...Object.fromEntries(new URLSearchParams(urlQuery)),
  });
}
