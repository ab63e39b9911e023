import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { planWeek, WEEK } from '@/test/plannedWeek';
import {
  listCarryCounts,
  listPracticeThemes,
  planPractice,
  rateThemes,
  removeTheme,
  reviewPractice,
} from '@/test/practiceActions';
import { createSyncedInstallation, exportJson, restoreJson, syncInOrder } from '@/test/transfer';

import { deletePractice, updatePractice } from './practices';

let phone, otherPhone, monday, wednesday, friday;

const syncPhones = () => syncInOrder(phone, otherPhone, phone);

beforeEach(async () => {
  const cloud = createFakeCloudFileStore();
  phone = await createSyncedInstallation(cloud);
  otherPhone = await createSyncedInstallation(cloud);
  ({ monday, wednesday, friday } = await planWeek(phone));
  await syncPhones();
  phone.clock.advanceTime(60_000);
  otherPhone.clock.advanceTime(120_000);
});

it("applies one phone's review to a plan that the other made meanwhile", async () => {
  await updatePractice(phone, wednesday, { newThemeText: 'B' });
  await reviewPractice(phone, wednesday, { A: 'achieved', B: 'not' });
  const sunday = await planPractice(otherPhone, WEEK.sunday);
  await syncPhones();
  expect(await listCarryCounts(otherPhone, sunday)).toEqual([['B', 1]]);
});

it('keeps one copy for each practice when both phones review Wednesday', async () => {
  await reviewPractice(phone, wednesday, { A: 'not' });
  await reviewPractice(otherPhone, wednesday, { A: 'not' });
  await syncPhones();
  expect([await listCarryCounts(phone, wednesday), await listCarryCounts(phone, friday)]).toEqual([
    [['A', 1]],
    [['A', 2]],
  ]);
});

it.each([
  ["changes Monday's rating", () => rateThemes(otherPhone, monday, { A: 'soso' })],
  ['deletes Monday', () => deletePractice(otherPhone, monday)],
  ['finishes Wednesday without a rating', () => reviewPractice(otherPhone, wednesday)],
])("keeps Wednesday's rating when the other phone later %s", async (_title, editOnOtherPhone) => {
  await rateThemes(phone, wednesday, { A: 'not' });
  await editOnOtherPhone();
  await syncPhones();
  expect(await listPracticeThemes(phone, wednesday)).toMatchObject([{ text: 'A', rating: 'not' }]);
});

describe('a text that both phones add to one plan', () => {
  beforeEach(async () => {
    await updatePractice(phone, friday, { newThemeText: 'B' });
    await updatePractice(otherPhone, friday, { newThemeText: 'B' });
    await syncPhones();
  });

  it('is shown once', async () => {
    expect(await listCarryCounts(phone, friday)).toEqual([
      ['A', 1],
      ['B', 0],
    ]);
  });

  it('is gone after one removal', async () => {
    await removeTheme(phone, friday, 'B');
    expect(await listCarryCounts(phone, friday)).toEqual([['A', 1]]);
  });
});

describe('restoring an earlier export', () => {
  it('does not bring back a theme that was achieved since', async () => {
    const json = await exportJson(phone);
    await rateThemes(phone, monday, { A: 'achieved' });
    await restoreJson(phone, json);
    expect(await listCarryCounts(phone, friday)).toEqual([]);
  });

  it('does not double a theme whose rating was cleared and set again', async () => {
    const json = await exportJson(phone);
    await rateThemes(phone, monday, { A: 'none' });
    await rateThemes(phone, monday, { A: 'not' });
    await restoreJson(phone, json);
    expect(await listCarryCounts(phone, friday)).toEqual([['A', 1]]);
  });
});
