export const datePatterns = {
  day: 'EEE, MMM d',
  dayWithYear: 'EEE, MMM d, yyyy',
  monthAndDay: 'MMM d',
  // A full date appears in sentences, so a no-break space joins the day to the month.
  fullDate: 'MMM\u00a0d, yyyy',
  monthAndYear: 'MMMM yyyy',
  month: 'MMM',
  monthWithYear: 'MMM yyyy',
  weekday: 'EEE',
  weekdayName: 'EEEE',
  weekdayInitial: 'EEEEE',
  dayOfMonth: 'd',
  time24Hour: 'HH:mm',
  time12Hour: 'h:mm a',
};

/** Replaces `datePatterns` in the regions that write the day before the month. */
export const dayFirstDatePatterns: typeof datePatterns = {
  ...datePatterns,
  day: 'EEE d MMM',
  dayWithYear: 'EEE d MMM yyyy',
  monthAndDay: 'd MMM',
  fullDate: 'd\u00a0MMM yyyy',
};
