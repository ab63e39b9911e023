import type { Practice } from '@/lib/schemas/entities';

/** A reviewed practice opens as its page, and a plan as its form. */
export function getPracticeRouteName({ status }: Pick<Practice, 'status'>) {
  return status === 'reviewed' ? 'PracticePage' : 'PracticeEditor';
}
