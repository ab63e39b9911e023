export const datePatterns = {
  day: 'EEE, MMM d',
  dayWithYear: 'EEE, MMM d, yyyy',
  monthAndDay: 'MMM d',
  fullDate: 'MMM d, yyyy',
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
  fullDate: 'd MMM yyyy',
};
