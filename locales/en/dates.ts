export const datePatterns = {
  day: 'EEE, MMM d',
  dayWithYear: 'EEE, MMM d, yyyy',
  monthAndDay: 'MMM d',
  fullDate: 'MMM d, yyyy',
  monthAndYear: 'MMMM yyyy',
  month: 'MMM',
  monthWithYear: 'MMM yyyy',
  weekday: 'EEE',
  weekdayInitial: 'EEEEE',
  dayOfMonth: 'd',
  time24Hour: 'HH:mm',
  time12Hour: 'h:mm a',
};
