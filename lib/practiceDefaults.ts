import { getWeekdayIndex, type IsoDate } from '@/lib/dates';
import type { Practice } from '@/lib/schemas/entities';

type PracticeDefaults = Pick<Practice, 'startTime' | 'durationMin' | 'dojoId'>;
export type PracticeTemplate = PracticeDefaults & Pick<Practice, 'date'>;

const INITIAL_DEFAULTS: PracticeDefaults = { startTime: null, durationMin: 90, dojoId: null };

/** Returns the prefilled values of a new plan on `date`. `templates` is ordered newest first. */
export function getPracticeDefaults(templates: PracticeTemplate[], date: IsoDate): PracticeDefaults {
  const weekdayTemplate = templates.find(
    (template) => getWeekdayIndex(template.date) === getWeekdayIndex(date),
  );
  const { startTime, durationMin, dojoId } = weekdayTemplate ?? templates[0] ?? INITIAL_DEFAULTS;
  return { startTime, durationMin, dojoId };
}
