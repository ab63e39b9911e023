import { readSettings, updateSettings } from '@/services/settings/settings';
import { createTestContext } from '@/test/createTestContext';

import { updateRank } from './updateRank';

async function applyRankChanges(changes) {
  const context = await createTestContext({ now: '1970-01-01T00:00:05Z' });
  await updateSettings(context, { rank: { currentDan: 3, danDate: '1969-06-01', updatedAt: 9000 } });
  await updateRank(context, changes);
  return (await readSettings(context)).rank;
}

it('increments an updatedAt that is ahead of the clock', async () => {
  expect(await applyRankChanges({ currentDan: 4 })).toEqual({
    currentDan: 4,
    danDate: '1969-06-01',
    updatedAt: 9001,
  });
});

it('keeps updatedAt when nothing changed', async () => {
  expect((await applyRankChanges({})).updatedAt).toBe(9000);
});

it('clears danDate for currentDan 0', async () => {
  expect((await applyRankChanges({ currentDan: 0 })).danDate).toBeNull();
});
