// The ranking reads each jigeiko's practice from this index. Without startTime in it, every lookup also reads the row.
export const OPPONENT_RANKING_STATEMENTS = [
  'drop index practicesById',
  'create index practicesById on practices (id, deletedAt, status, date, startTime)',
];
