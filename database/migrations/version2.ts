import { THEME_RATINGS_STATEMENTS } from './themeRatings';
import { createChangeTriggers, METADATA_COLUMNS } from './version1';

export const VERSION_2 = [
  'alter table themes add column isDeferred integer not null default 0',

  `create table practiceNotes (${METADATA_COLUMNS},
    practiceId text not null,
    text text not null)`,
  'create index practiceNotesByPractice on practiceNotes (practiceId)',
  ...createChangeTriggers('practiceNotes'),

  ...THEME_RATINGS_STATEMENTS,
];
