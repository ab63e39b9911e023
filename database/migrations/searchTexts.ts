// `searchTexts` has one row for each non-empty text of a live record that the Log searches. Triggers derive it from
// the records; it is never exported or synced. SQLite cannot compute `searchKey`, so the triggers leave it null,
// and fillSearchKeys sets it before a search. A migration that changes the folding sets every key to null again.

/** `ownerColumn` holds the id of the practice, match, grading, person or dojo that the text finds. */
type SearchSource = { tableName: string; ownerColumn: string; columnsByField: Record<string, string> };

const SOURCES: SearchSource[] = [
  { tableName: 'themes', ownerColumn: 'practiceId', columnsByField: { theme: 'text' } },
  { tableName: 'practiceNotes', ownerColumn: 'practiceId', columnsByField: { practiceNote: 'text' } },
  {
    tableName: 'jigeiko',
    ownerColumn: 'practiceId',
    columnsByField: { advice: 'advice', jigeikoNotes: 'notes' },
  },
  { tableName: 'matches', ownerColumn: 'id', columnsByField: { eventName: 'eventName', award: 'award' } },
  { tableName: 'gradings', ownerColumn: 'id', columnsByField: { venue: 'venue', reflection: 'reflection' } },
  {
    tableName: 'persons',
    ownerColumn: 'id',
    columnsByField: { personName: 'name', phoneticName: 'phoneticName' },
  },
  { tableName: 'dojos', ownerColumn: 'id', columnsByField: { dojoName: 'name' } },
];

function createInserts({ tableName, ownerColumn, columnsByField }: SearchSource): string[] {
  return Object.entries(columnsByField).map(
    ([field, column]) => `insert into searchTexts (field, recordId, ownerId, text)
      select '${field}', id, ${ownerColumn}, ${column} from ${tableName} where deletedAt is null and ${column} != ''`,
  );
}

function createTriggers(source: SearchSource): string[] {
  const { tableName, ownerColumn, columnsByField } = source;
  const fieldList = Object.keys(columnsByField)
    .map((field) => `'${field}'`)
    .join(', ');
  const isChanged = ['deletedAt', ownerColumn, ...Object.values(columnsByField)]
    .map((column) => `old.${column} is not new.${column}`)
    .join(' or ');
  // The insert trigger deletes too, because a merge's `replace into` fires no other trigger.
  const body = `begin
    delete from searchTexts where field in (${fieldList}) and recordId = new.id;
    ${createInserts(source)
      .map((insert) => `${insert} and id = new.id;`)
      .join('\n')}
  end`;
  return [
    `create trigger ${tableName}SearchAfterInsert after insert on ${tableName} ${body}`,
    `create trigger ${tableName}SearchAfterUpdate after update on ${tableName} when ${isChanged} ${body}`,
  ];
}

export const SEARCH_TEXTS_STATEMENTS = [
  `create table searchTexts (
    field text not null,
    recordId text not null,
    ownerId text not null,
    searchKey text,
    text text not null,
    primary key (field, recordId))`,
  ...SOURCES.flatMap(createInserts),
  'create index searchTextsByOwner on searchTexts (ownerId)',
  'create index searchTextsWithoutKey on searchTexts (searchKey) where searchKey is null',
  ...SOURCES.flatMap(createTriggers),
];
