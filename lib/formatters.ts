import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import type { TFunction } from 'i18next';

import { findBuiltinSuburiTypeId } from '@/lib/builtinSuburiTypes';
import {
  countDaysBetween,
  parseIsoDate,
  parseIsoTime,
  type CalendarDuration,
  type IsoDate,
  type IsoTime,
} from '@/lib/dates';
import { getDatePatterns, type DatePatternKey } from '@/lib/getDatePatterns';
import type { Match, Person, SuburiType } from '@/lib/schemas/entities';
import type { Language } from '@/lib/schemas/settings';

const DATE_LOCALES = { en: enUS, ja };
const DAN_KEYS = [
  'none',
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
] as const;
const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;
// English and Japanese group digits alike.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

type OptionalText = string | false | null | undefined;
type FormatterOptions = {
  t: TFunction;
  language: Language;
  regionCode: string | null;
  is24Hour: boolean;
  today: IsoDate;
};

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters({ t, language, regionCode, is24Hour, today }: FormatterOptions) {
  const datePatterns = getDatePatterns(language, regionCode);
  const formatInstant = (instant: Date, patternKey: DatePatternKey) =>
    format(instant, datePatterns[patternKey], { locale: DATE_LOCALES[language] });
  const formatDate = (date: IsoDate, patternKey: DatePatternKey = 'fullDate') =>
    formatInstant(parseIsoDate(date), patternKey);
  const isInCurrentYear = (date: IsoDate) => date.slice(0, 4) === today.slice(0, 4);

  function formatYearsAndMonths({ years, months }: CalendarDuration): string {
    const yearsText = t('units.years', { count: years });
    const monthsText = t('units.months', { count: months });
    if (years === 0) return monthsText;
    return months === 0 ? yearsText : t('units.yearsAndMonths', { years: yearsText, months: monthsText });
  }

  /** The name of a referenced person or dojo, "(deleted)" when `deletedId` is set, or null without a reference. */
  function formatReference(name: string | null, deletedId: string | null): string | null {
    return deletedId === null ? name : t('common.deleted');
  }

  /** Joins the parts that are present with a middle dot. */
  function joinDetails(parts: OptionalText[]): string {
    return parts.filter(Boolean).join(t('common.detailSeparator'));
  }

  return {
    formatDate,
    formatYearsAndMonths,
    /** "Sat, Jan 9", with the year outside the current year. */
    formatDay: (date: IsoDate) => formatDate(date, isInCurrentYear(date) ? 'day' : 'dayWithYear'),
    /** "Jan 9", with the year outside the current year. */
    formatShortDate: (date: IsoDate) => formatDate(date, isInCurrentYear(date) ? 'monthAndDay' : 'fullDate'),
    /** "Jan", with the year outside the current year. */
    formatShortMonth: (date: IsoDate) => formatDate(date, isInCurrentYear(date) ? 'month' : 'monthWithYear'),
    /** "Yesterday", "Today" or "Tomorrow"; null for any other date. */
    formatRelativeDay(date: IsoDate): string | null {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
      return key === undefined ? null : t(`common.${key}`);
    },
    formatTime: (time: IsoTime) => formatInstant(parseIsoTime(time), is24Hour ? 'time24Hour' : 'time12Hour'),
    /** Years and months, or the days of a duration that has neither. */
    formatDuration: (duration: CalendarDuration): string =>
      duration.years + duration.months === 0
        ? t('units.days', { count: duration.days })
        : formatYearsAndMonths(duration),
    formatNumber: (value: number) => NUMBER_FORMAT.format(value),
    formatDan: (dan: number, danLanguage = language): string =>
      t(`dan.${DAN_KEYS[dan] ?? 'none'}`, { lng: danLanguage }),
    formatMatchName: ({ eventName, kind }: Pick<Match, 'eventName' | 'kind'>): string =>
      eventName || t(`match.kinds.${kind}`),
    formatSuburiType({ id, name }: SuburiType): string {
      const builtinId = findBuiltinSuburiTypeId(id);
      return builtinId ? t(`suburi.types.${builtinId}`) : name;
    },
    /** The subtitle of a type, or an empty string when it has none. */
    formatSuburiExplanation({ id }: SuburiType): string {
      const builtinId = findBuiltinSuburiTypeId(id);
      return builtinId ? t(`suburi.typeExplanations.${builtinId}`) : '';
    },
    formatQuantity: (
      value: number,
      unit: 'minutes' | 'hours' | 'heartRate' | 'calories' | 'swings',
    ): string => t(`units.${unit}`, { value: NUMBER_FORMAT.format(value) }),
    formatReference,
    /** A person's rank and home dojo. */
    formatAffiliation: (person: Pick<Person, 'rank' | 'deletedDojoId'> & { dojoName: string | null }) =>
      joinDetails([person.rank, formatReference(person.dojoName, person.deletedDojoId)]),
    joinDetails,
    joinList: (items: OptionalText[]) => items.filter(Boolean).join(t('common.listSeparator')),
  };
}
