/** The fixed ids of the suburi types that the first migration inserts, in display order. */
export const BUILTIN_SUBURI_TYPE_IDS = [
  'men',
  'sayuMen',
  'jogeBuri',
  'nanameBuri',
  'hayaSuburi',
  'kote',
  'do',
] as const;
