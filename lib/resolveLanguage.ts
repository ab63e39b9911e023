import type { Language, Settings } from '@/lib/schemas/settings';

/** `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: (string | null)[],
): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCodes.find((code) => code === 'ja' || code === 'en') ?? 'en';
}
