import type { TableName } from './entities';

type ParentRelation = { childTable: TableName; parentTable: TableName; parentColumn: string };

/** A child belongs to its parent. Deleting the parent leaves the child unchanged, but hides it. */
export const PARENT_RELATIONS: ParentRelation[] = [
  { childTable: 'themes', parentTable: 'practices', parentColumn: 'practiceId' },
  { childTable: 'practiceNotes', parentTable: 'practices', parentColumn: 'practiceId' },
  { childTable: 'suburiEntries', parentTable: 'practices', parentColumn: 'practiceId' },
  { childTable: 'jigeiko', parentTable: 'practices', parentColumn: 'practiceId' },
  { childTable: 'bouts', parentTable: 'matches', parentColumn: 'matchId' },
];

/** A reference outlives its target. Deleting the target moves its id from `liveColumn` to `deletedColumn`. */
export const REFERENCES = [
  { targetTable: 'persons', liveColumn: 'personId', deletedColumn: 'deletedPersonId' },
  { targetTable: 'dojos', liveColumn: 'dojoId', deletedColumn: 'deletedDojoId' },
] as const;
