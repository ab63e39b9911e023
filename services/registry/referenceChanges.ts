/** Adds the reset of `deletedDojoId` to `changes` that set `dojoId`. */
export function resetDeletedDojo<Changes extends { dojoId?: string | null }>(changes: Changes) {
  return changes.dojoId === undefined ? changes : { ...changes, deletedDojoId: null };
}

/** Adds the reset of `deletedPersonId` to `changes` that set `personId`. */
export function resetDeletedPerson<Changes extends { personId?: string | null }>(changes: Changes) {
  return changes.personId === undefined ? changes : { ...changes, deletedPersonId: null };
}
