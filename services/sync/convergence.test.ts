// PROPERTY_RUN_COUNT and PROPERTY_SEED set the number of generated histories and their seed.
import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { openDatabase } from '@/database/openDatabase';
import { groupBy } from '@/lib/collections';
import { EMPTY_METRICS } from '@/lib/fillMetrics';
import { createDocument } from '@/services/backup/createDocument';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createFakeSettingsStorage } from '@/test/fakes/fakeSettingsStorage';
import { openNodeSqlDriver } from '@/test/nodeSqlDriver';
import {
  commandArbitrary,
  COMMANDS,
  createRecordingCloud,
  LINKED_PRACTICE_ID,
  METRICS,
} from '@/test/syncHistory';
import { fromSyncContent, startInstallation, syncInOrder } from '@/test/transfer';

import { omitMetrics } from './CloudArea';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 25);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 5000;

/**
 * The reference model of the merge rule: the greatest key wins. The edited fields are in alphabetical order.
 * workoutId is left out, because a merge may clear it.
 */
function toSortKey(version) {
  const { updatedAt, createdAt, deletedAt, currentDan, durationMin, memo, order } = version;
  const personId = version.personId ?? version.deletedPersonId;
  return [
    updatedAt,
    deletedAt ? 1 : 0,
    createdAt,
    currentDan,
    deletedAt,
    durationMin,
    memo,
    order,
    personId,
  ].join();
}

function expectLastWriterVersions({ records, rank }, writes) {
  for (const [key, keyWrites] of groupBy(writes, (write) => write.key)) {
    const [tableName, id] = key.split('/');
    const finalVersion = key === 'rank' ? rank : records[tableName].find((record) => record.id === id);
    const sortKeys = keyWrites.map(({ version }) => toSortKey(version)).sort();
    expect(toSortKey(finalVersion)).toBe(sortKeys.at(-1));
  }
}

function expectConsistentReferences({ records: { persons, jigeiko, practices } }) {
  for (const { id, deletedAt } of persons) {
    const unexpectedFields = deletedAt === null ? { deletedPersonId: id } : { personId: id };
    expect(jigeiko).not.toContainEqual(expect.objectContaining(unexpectedFields));
  }
  const linkedPractices = practices.filter(
    ({ deletedAt, workoutId }) => deletedAt === null && workoutId === 'shared',
  );
  expect(linkedPractices.length).toBeLessThanOrEqual(1);
}

function expectImportedMetrics(logDocuments, commands) {
  for (const { type, phoneIndex, edit } of commands) {
    if (type !== 'editRecord' || edit.id !== LINKED_PRACTICE_ID || !edit.fields.avgHr) continue;
    const { practices } = logDocuments[phoneIndex].records;
    expect(practices.find(({ id }) => id === LINKED_PRACTICE_ID)).toMatchObject(METRICS);
  }
}

function expectNoUploadedMetrics({ uploads }) {
  const metricValues = uploads
    .map(({ content }) => fromSyncContent(content))
    .filter(({ formatVersion }) => formatVersion > 1)
    .flatMap(({ records }) => records.practices)
    .flatMap((practice) => Object.keys(EMPTY_METRICS).flatMap((name) => practice[name] ?? []));
  expect(metricValues).toEqual([]);
}

/** Empties `database` and starts an installation on it, with sync on. Its new file name discards the checkpoint. */
async function startPhone(cloud, database, clockSkewMs) {
  for (const tableName of ['persons', 'jigeiko', 'practices', 'changedRecords']) {
    await database.deleteFrom(`main.${tableName}`).execute();
  }
  const clock = createFakeClock();
  clock.advanceTime(clockSkewMs);
  return startInstallation(cloud, {
    database,
    clock,
    getCurrentTime: clock.getCurrentTime,
    generateId: randomUUID,
    settingsStorage: createFakeSettingsStorage({ syncEnabled: 'true' }),
  });
}

async function checkHistory(databases, provider, clockSkewsMs, commands) {
  // A follow-up run of the previous history would merge its cloud into the same databases.
  jest.clearAllTimers();
  const cloud = createRecordingCloud(provider);
  const phones = await Promise.all(
    databases.map((database, index) => startPhone(cloud, database, clockSkewsMs[index])),
  );

  const writes = [];
  for (const command of commands) {
    for (const { clock } of phones) clock.advanceTime(command.elapsedMs);
    const write = await COMMANDS[command.type](phones[command.phoneIndex], command, cloud);
    if (write?.version) writes.push(write);
  }

  // Two fault-free rounds carry every write to every phone, so a third must upload nothing.
  await syncInOrder(...phones, ...phones);
  const convergedFiles = await cloud.listFiles();
  await syncInOrder(...phones);
  expect(await cloud.listFiles()).toEqual(convergedFiles);
  expect(phones.map((phone) => phone.getStatus().state)).toEqual(['synced', 'synced', 'synced']);

  const logDocuments = await Promise.all(phones.map((phone) => createDocument(phone)));
  const [logDocument, ...otherDocuments] =
    provider === 'iCloud' ? logDocuments.map(omitMetrics) : logDocuments;
  expect(otherDocuments).toEqual([logDocument, logDocument]);
  expectLastWriterVersions(logDocument, writes);
  expectConsistentReferences(logDocument);
  expectImportedMetrics(logDocuments, commands);
  if (provider === 'iCloud') expectNoUploadedMetrics(cloud);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it(
  'converges three installations on the last-writer-wins version of each record',
  async () => {
    // Migrating new databases and preparing their statements would take most of each history's time.
    const databases = await Promise.all(Array.from({ length: 3 }, () => openDatabase(openNodeSqlDriver())));
    const clockSkewArbitrary = fc.constantFrom(0, 0, -3_600_000, 86_400_000);
    const property = fc.asyncProperty(
      fc.constantFrom('iCloud', 'googleDrive'),
      fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary),
      fc.array(commandArbitrary, { maxLength: 60, size: 'max' }),
      (...history) => checkHistory(databases, ...history),
    );
    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
  },
  TIMEOUT_MS,
);
