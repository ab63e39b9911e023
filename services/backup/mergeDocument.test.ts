import { getRecord } from '@/database/reads';
import { updateRecord } from '@/database/writes';
import { buildJigeiko, buildPerson, buildPractice, buildTheme } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';

import { createDocument } from './createDocument';
import { mergeDocument } from './mergeDocument';

async function mergeRecords(context, records, options = {}) {
  return mergeDocument(context, await createDocument(await createTestContext({ records })), options);
}

it('merges a child whose parent is missing', async () => {
  const context = await createTestContext();
  await mergeRecords(context, { themes: [buildTheme({ practiceId: 'missing' })] });
  expect(await listLiveRecords(context, 'themes')).toMatchObject([{ practiceId: 'missing' }]);
});

it('keeps an edit made between the comparison and the transaction', async () => {
  const practice = buildPractice({ id: 'practice' });
  const context = await createTestContext({ records: { practices: [practice] } });
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() => updateRecord(context, 'practices', 'practice', { durationMin: 45 }));
  await mergeRecords(
    context,
    { practices: [{ ...practice, durationMin: 60, updatedAt: 2 }] },
    { onProgress },
  );
  expect(await getRecord(context, 'practices', 'practice')).toMatchObject({ durationMin: 45 });
});

describe('with a reference to a deleted person', () => {
  const records = {
    persons: [buildPerson({ id: 'person', deletedAt: 1 })],
    jigeiko: [buildJigeiko({ id: 'jigeiko', personId: 'person', updatedAt: 1 })],
  };

  it('moves the id to deletedPersonId and keeps updatedAt', async () => {
    const context = await createTestContext();
    await mergeRecords(context, records);
    expect(await getRecord(context, 'jigeiko', 'jigeiko')).toMatchObject({
      personId: null,
      deletedPersonId: 'person',
      updatedAt: 1,
    });
  });

  it('reports no change for a second merge', async () => {
    const context = await createTestContext();
    await mergeRecords(context, records);
    expect(await mergeRecords(context, records)).toBe(false);
  });
});

describe('with two practices that hold one workoutId', () => {
  const earlier = buildPractice({ id: 'earlier', createdAt: 1, workoutId: 'workout' });
  const later = buildPractice({ id: 'later', createdAt: 2, updatedAt: 2, workoutId: 'workout', avgHr: 130 });

  it('unlinks the later-created one and keeps its updatedAt', async () => {
    const context = await createTestContext({ records: { practices: [later] } });
    await mergeRecords(context, { practices: [earlier] });
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { id: 'later', workoutId: null, avgHr: null, updatedAt: 2 },
      { id: 'earlier', workoutId: 'workout' },
    ]);
  });

  it('moves the metrics to an earlier one that has none', async () => {
    const context = await createTestContext({ records: { practices: [later] } });
    await mergeRecords(context, { practices: [earlier] });
    expect(await getRecord(context, 'practices', 'earlier')).toMatchObject({ avgHr: 130 });
  });

  it('keeps the link when the earlier one is deleted', async () => {
    const context = await createTestContext({ records: { practices: [later] } });
    await mergeRecords(context, { practices: [{ ...earlier, deletedAt: 1 }] });
    expect(await getRecord(context, 'practices', 'later')).toMatchObject({ workoutId: 'workout' });
  });

  it('adopts an unlinked version from an installation that saw both', async () => {
    const context = await createTestContext({ records: { practices: [later] } });
    await mergeRecords(context, { practices: [{ ...later, workoutId: null, avgHr: null }] });
    expect(await getRecord(context, 'practices', 'later')).toMatchObject({ workoutId: null });
  });
});
