import { VERSION_1_TABLE_NAMES } from './version1';

/**
 * Every table in TABLE_NAMES needs these triggers, or sync does not detect its changes. A table that is derived
 * from the records must not have them. They upsert, because `replace into` overrides a trigger's `or` clause.
 */
function createChangeTriggers(tableName: string): string[] {
  return ['Insert', 'Update'].flatMap((event) => [
    `drop trigger if exists ${tableName}After${event}`,
    `create trigger ${tableName}After${event} after ${event.toLowerCase()} on ${tableName} begin
      update syncState set changeCount = changeCount + 1;
      insert into changedRecords (tableName, id, changeNumber)
      values ('${tableName}', new.id, (select changeCount from syncState))
      on conflict do update set changeNumber = excluded.changeNumber;
    end`,
  ]);
}

export const CHANGED_RECORDS_STATEMENTS = [
  `create table changedRecords (
    tableName text not null,
    id text not null,
    changeNumber integer not null,
    isInDelta integer not null default 0,
    primary key (tableName, id)) without rowid`,
  ...[...VERSION_1_TABLE_NAMES, 'practiceNotes'].flatMap(createChangeTriggers),
];
