export const datePatterns = {
  day: 'M月d日(EEE)',
  dayWithYear: 'yyyy年M月d日(EEE)',
  monthAndDay: 'M月d日',
  fullDate: 'yyyy年M月d日',
  monthAndYear: 'yyyy年M月',
  month: 'M月',
  monthWithYear: 'yyyy/M',
  weekday: 'EEE',
  weekdayInitial: 'EEEEE',
  dayOfMonth: 'd',
  time24Hour: 'HH:mm',
  time12Hour: 'aK:mm',
};
