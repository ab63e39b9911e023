import { findBuiltinSuburiTypeId } from '@/lib/builtinSuburiTypes';
import type { SuburiType } from '@/lib/schemas/entities';
import { toSearchKey } from '@/lib/searchKey';
import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

/** Romanized names are written with a hyphen, a space or neither. */
const toNameKey = (name: string) => toSearchKey(name).replaceAll('-', '');

/** A built-in type has a name in each language, and the user can switch languages. */
function listDisplayNames({ id, name }: SuburiType): string[] {
  const builtinId = findBuiltinSuburiTypeId(id);
  return builtinId ? [en.suburi.types[builtinId], ja.suburi.types[builtinId]] : [name];
}

export function isSuburiTypeNameTaken(name: string, types: SuburiType[]): boolean {
  return types.flatMap(listDisplayNames).map(toNameKey).includes(toNameKey(name));
}
