import { shiftDate } from '@/lib/dates';
import { EXAM_PART_NAMES } from '@/lib/schemas/entities';
import type { Rank } from '@/lib/schemas/settings';

import type { LogGenerator } from './LogGenerator';
import type { Vocabulary } from './vocabulary';

/** Adds a failed and a passed attempt at 3rd dan, and returns the resulting rank. */
export function generateGradings({ addRecord, records, today }: LogGenerator, vocabulary: Vocabulary): Rank {
  const addGrading = (dayOffset: number, isPassed: boolean) =>
    addRecord('gradings', {
      dan: 3,
      date: shiftDate(today, dayOffset),
      venue: records.dojos[2]?.name ?? null,
      parts: EXAM_PART_NAMES.map((name) => ({ name, passed: isPassed || name !== 'kata' })),
      result: isPassed ? 'passed' : 'failed',
      reflection: isPassed ? vocabulary.passedReflection : vocabulary.failedReflection,
    });

  addGrading(-973, false);
  const { id, dan, date, reflection, updatedAt } = addGrading(-791, true);
  addRecord('longTermThemes', { text: reflection, source: 'grading', sourceId: id, status: 'active' });
  return { currentDan: dan, danDate: date, updatedAt };
}
