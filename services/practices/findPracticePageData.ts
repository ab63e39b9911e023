import { listPracticeJigeiko } from '@/services/jigeiko/jigeikoQueries';
import type { ServiceContext } from '@/services/ServiceContext';

import { listThemes } from './carryOver';
import { findPracticeDetail } from './findPracticeDetail';

export type PracticePageData = NonNullable<Awaited<ReturnType<typeof findPracticePageData>>>;

/** Returns null when the practice is deleted. */
export async function findPracticePageData(context: ServiceContext, practiceId: string) {
  const detail = await findPracticeDetail(context, practiceId);
  if (!detail) return null;
  const jigeikoEntries = await listPracticeJigeiko(context, practiceId);
  return { ...detail, themes: await listThemes(context, detail.practice), jigeikoEntries };
}
