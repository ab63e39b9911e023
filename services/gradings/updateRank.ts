import type { RankInput } from '@/lib/schemas/forms';
import { assertDateNotAfterTomorrow, type ServiceContext } from '@/services/ServiceContext';
import { readSettings, updateSettings } from '@/services/settings/settings';

export async function updateRank(context: ServiceContext, changes: Partial<RankInput>): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  if (changes.danDate) assertDateNotAfterTomorrow(context, changes.danDate);
  const { rank } = await readSettings(context);
  const { currentDan, danDate } = { ...rank, ...changes };
  const updatedAt = Math.max(context.getCurrentTime(), rank.updatedAt + 1);
  await updateSettings(context, {
    rank: { currentDan, danDate: currentDan === 0 ? null : danDate, updatedAt },
  });
}
