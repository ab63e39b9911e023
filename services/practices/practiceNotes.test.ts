import { getMonthSummary } from '@/services/stats/practiceStats';
import { buildPractice } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { createSyncedInstallation, exportJson, restoreJson, syncInOrder } from '@/test/transfer';

import { getPracticeNoteText, savePracticeNote } from './practiceNotes';
import { updatePractice } from './practices';

const records = { practices: [buildPractice({ id: 'practice' })] };

it('stores no record for an empty note', async () => {
  const context = await createTestContext({ records });
  await savePracticeNote(context, 'practice', '');
  expect(await listLiveRecords(context, 'practiceNotes')).toEqual([]);
});

it('makes an unreviewed practice count', async () => {
  const context = await createTestContext({ records });
  await savePracticeNote(context, 'practice', 'A');
  expect((await getMonthSummary(context, '2027-01-09')).practiceCount).toBe(1);
});

it('is exported and restored', async () => {
  const context = await createTestContext({ records });
  const newContext = await createTestContext();
  await savePracticeNote(context, 'practice', '攻め 🥋\nLeft foot');
  await restoreJson(newContext, await exportJson(context));
  expect(await getPracticeNoteText(newContext, 'practice')).toBe('攻め 🥋\nLeft foot');
});

describe('on two phones', () => {
  let phone, otherPhone;

  beforeEach(async () => {
    const cloud = createFakeCloudFileStore();
    phone = await createSyncedInstallation(cloud, { records });
    otherPhone = await createSyncedInstallation(cloud);
    await savePracticeNote(phone, 'practice', 'Earlier');
    otherPhone.clock.advanceTime(60_000);
  });

  it('survives a later edit of the practice', async () => {
    await updatePractice(otherPhone, 'practice', { durationMin: 60 });
    await syncInOrder(phone, otherPhone, phone);
    expect(await getPracticeNoteText(otherPhone, 'practice')).toBe('Earlier');
  });

  it('is one record with the later text when both write it', async () => {
    await savePracticeNote(otherPhone, 'practice', 'Later');
    await syncInOrder(phone, otherPhone, phone);
    expect(await listLiveRecords(phone, 'practiceNotes')).toMatchObject([{ text: 'Later' }]);
  });
});
