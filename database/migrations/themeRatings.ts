// `themeRatings` has one row for each rating in a live, reviewed practice, so that one index orders a theme's
// history by date. Triggers derive it from `themes` and `practices`; it is never exported or synced.
// SQLite cannot compute `themeKey`, so the triggers leave it null, and fillThemeKeys sets it before a read.
const INSERT_RATINGS = `
  insert into themeRatings (themeId, practiceId, text, rating, "order", date, reviewedAt)
  select themes.id, practiceId, text, rating, "order", date, coalesce(reviewedAt, 0)
  from themes join practices on practices.id = themes.practiceId
  where themes.deletedAt is null and rating != 'none' and practices.deletedAt is null and status = 'reviewed'`;

/** `idColumn` is the column of `themeRatings` that holds the id of a row of `tableName`. */
function createRefreshTriggers(tableName: string, idColumn: string): string[] {
  return ['Insert', 'Update'].map(
    (event) => `create trigger ${tableName}RatingsAfter${event} after ${event.toLowerCase()} on ${tableName}
    begin
      delete from themeRatings where ${idColumn} = new.id;
      ${INSERT_RATINGS} and ${tableName}.id = new.id;
    end`,
  );
}

export const THEME_RATINGS_STATEMENTS = [
  `create table themeRatings (
    themeId text primary key not null,
    practiceId text not null,
    themeKey text,
    text text not null,
    rating text not null,
    "order" integer not null,
    date text not null,
    reviewedAt integer not null) without rowid`,
  INSERT_RATINGS,
  'create index themeRatingsByPractice on themeRatings (practiceId)',
  // This index covers the theme list, which is then one sequential scan.
  'create index themeRatingsByKey on themeRatings (themeKey, date, reviewedAt, themeId, rating, "order", text)',
  ...createRefreshTriggers('themes', 'themeId'),
  ...createRefreshTriggers('practices', 'practiceId'),
];
