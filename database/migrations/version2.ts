import { CHANGED_RECORDS_STATEMENTS } from './changedRecords';
import { OPPONENT_RANKING_STATEMENTS } from './opponentRanking';
import { PRACTICE_TEMPLATES_STATEMENTS } from './practiceTemplates';
import { REPAIR_VERSION_1_STATEMENTS } from './repairVersion1';
import { SEARCH_TEXTS_STATEMENTS } from './searchTexts';
import { THEME_RATINGS_STATEMENTS } from './themeRatings';
import { METADATA_COLUMNS } from './version1';

export const VERSION_2 = [
  ...REPAIR_VERSION_1_STATEMENTS,

  'alter table themes add column isDeferred integer not null default 0',
  'create index themesByText on themes (text)',

  `create table practiceNotes (${METADATA_COLUMNS},
    practiceId text not null,
    text text not null)`,
  'create index practiceNotesByPractice on practiceNotes (practiceId)',

  ...CHANGED_RECORDS_STATEMENTS,
  'alter table syncState add column isResetPending integer not null default 0',

  ...THEME_RATINGS_STATEMENTS,
  ...OPPONENT_RANKING_STATEMENTS,
  ...SEARCH_TEXTS_STATEMENTS,
  ...PRACTICE_TEMPLATES_STATEMENTS,
];
