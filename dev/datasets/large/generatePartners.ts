import { addPartner, type Partner } from '@/dev/datasets/generateRegistry';
import type { LogGenerator } from '@/dev/datasets/LogGenerator';
import { LANGUAGES } from '@/dev/datasets/vocabulary';
import { REGULAR_PARTNERS, type PersonProfile } from '@/dev/datasets/vocabulary/registry';

const FULL_NAME_PROFILES = REGULAR_PARTNERS.filter((profile) => profile.ja.includes(' '));

function combineNames(familyNameSource: string | null, givenNameSource: string | null): string {
  return `${familyNameSource?.split(' ')[0]} ${givenNameSource?.split(' ')[1]}`;
}

/** Combines the family name of one regular partner with the given name of another. */
function generateProfile({ random, records }: LogGenerator): PersonProfile {
  const first = random.pickItem(FULL_NAME_PROFILES);
  const second = random.pickItem(FULL_NAME_PROFILES.filter((profile) => profile !== first));
  return {
    ...first,
    en: combineNames(first.en, second.en),
    ja: combineNames(first.ja, second.ja),
    phoneticName: combineNames(first.phoneticName, second.phoneticName),
    dojoIndex: random.getInteger(0, records.dojos.length - 1),
  };
}

/** Adds the regular partners in both languages, then generated persons up to `personCount`. */
export function generatePartners(generator: LogGenerator, personCount: number): Partner[] {
  return Array.from({ length: personCount / LANGUAGES.length }).flatMap((_, index) =>
    LANGUAGES.map((language) =>
      addPartner(generator, REGULAR_PARTNERS[index] ?? generateProfile(generator), language),
    ),
  );
}
