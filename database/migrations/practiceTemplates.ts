/** Lets listPracticeTemplates find the latest practice of a weekday with one lookup. */
export const PRACTICE_TEMPLATES_STATEMENTS = [
  `create index practicesByWeekday on practices (strftime('%w', date), date, startTime)
    where deletedAt is null and not isVisiting`,
];
