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

/** Returns `typeId` narrowed to the built-in ids, or undefined for a custom type. */
export function findBuiltinSuburiTypeId(typeId: string) {
  return BUILTIN_SUBURI_TYPE_IDS.find((builtinId) => builtinId === typeId);
}
