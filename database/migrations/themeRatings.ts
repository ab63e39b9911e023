// `themeRatings` has one row for each rating in a live, reviewed practice, so that one index orders a theme's
// history by date. Triggers derive it from `themes` and `practices`; it is never exported or synced.
// SQLite cannot compute `themeKey`, so the triggers leave it null, and fillThemeKeys sets it before a read.
const INSERT_RATINGS = `
  insert into themeRatings (themeId, text, rating, "order", date, reviewedAt)
  select themes.id, text, rating, "order", date, coalesce(reviewedAt, 0)
  from themes cross join practices on practices.id = themes.practiceId
  where themes.deletedAt is null and rating != 'none' and practices.deletedAt is null and status = 'reviewed'`;

/** `themeColumn` is the column of `themes` that holds the id of the written row. */
function createRefreshTriggers(tableName: string, themeColumn: string): string[] {
  return ['Insert', 'Update'].map(
    (event) => `create trigger ${tableName}RatingsAfter${event} after ${event.toLowerCase()} on ${tableName}
    begin
      delete from themeRatings where themeId in (select id from themes where ${themeColumn} = new.id);
      ${INSERT_RATINGS} and themes.${themeColumn} = new.id;
    end`,
  );
}

export const THEME_RATINGS_STATEMENTS = [
  `create table themeRatings (
    themeId text primary key not null,
    themeKey text,
    text text not null,
    rating text not null,
    "order" integer not null,
    date text not null,
    reviewedAt integer not null) without rowid`,
  INSERT_RATINGS,
  // The index has every column, so that the theme list is one sequential scan.
  'create index themeRatingsByKey on themeRatings (themeKey, date, reviewedAt, themeId, rating, "order", text)',
  ...createRefreshTriggers('themes', 'id'),
  ...createRefreshTriggers('practices', 'practiceId'),
];
