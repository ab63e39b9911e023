import type { Language } from '@/lib/schemas/settings';

import type { LogGenerator } from './LogGenerator';
import { DOJO_PROFILES, RANK_NAMES, type PersonProfile } from './vocabulary/registry';

/** A stored person, with the profile that it was generated from. */
export type Partner = PersonProfile & { id: string; dojoId: string | null };

export function generateDojos({ addRecord }: LogGenerator, language: Language): void {
  for (const profile of DOJO_PROFILES) addRecord('dojos', profile[language]);
}

export function addPartner(
  { addRecord, records }: LogGenerator,
  profile: PersonProfile,
  language: Language,
): Partner {
  const { id, dojoId } = addRecord('persons', {
    name: profile[language],
    phoneticName: language === 'ja' ? profile.phoneticName : null,
    rank: RANK_NAMES[language][profile.dan] ?? null,
    dojoId: records.dojos[profile.dojoIndex]?.id ?? null,
    deletedDojoId: null,
    memo: profile.memo?.[language] ?? '',
  });
  return { ...profile, id, dojoId };
}

/** Returns the name that a note uses: "Kato" or "加藤さん". */
export function getShortName(profile: PersonProfile, language: Language): string {
  const firstWord = profile[language].replace(/[ ・].*/, '');
  return language === 'ja' ? `${firstWord}さん` : firstWord;
}
