// PROPERTY_RUN_COUNT and PROPERTY_SEED set the number of generated histories and their seed.
import * as fc from 'fast-check';

import { CloudError } from '@/adapters/sync/CloudFileStore';
import { findRecord } from '@/database/reads';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import { groupBy } from '@/lib/collections';
import { reconcileReferences } from '@/services/registry/reconcileReferences';
import { readSettings, updateSettings } from '@/services/settings/settings';
import { buildJigeiko, buildPerson, buildPractice } from '@/test/builders';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { createInstallation, exportDocument, syncInOrder } from '@/test/transfer';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 25);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 2000;

const BUILDERS = { persons: buildPerson, jigeiko: buildJigeiko, practices: buildPractice };

// Few ids, values and clock steps make conflicts and ties frequent.
const idArbitrary = fc.constantFrom('a', 'b');
const digitArbitrary = fc.integer({ min: 1, max: 8 });

function createCommandArbitrary(type, shape = {}) {
  return fc.record({
    type: fc.constant(type),
    phoneIndex: fc.nat(2),
    elapsedMs: fc.constantFrom(0, 0, 0, 1, 60_000),
    ...shape,
  });
}

function createEditArbitrary(tableName, shape) {
  return createCommandArbitrary('editRecord', {
    tableName: fc.constant(tableName),
    id: idArbitrary,
    fields: fc.record(shape),
  });
}

const commandArbitrary = fc.oneof(
  createEditArbitrary('persons', { memo: fc.constantFrom('men', '小手', '🥋') }),
  createEditArbitrary('jigeiko', {
    order: digitArbitrary,
    personId: idArbitrary,
    deletedPersonId: fc.constant(null),
  }),
  createEditArbitrary('practices', {
    durationMin: digitArbitrary,
    workoutId: fc.constantFrom('workout', null),
  }),
  createCommandArbitrary('removeRecord', {
    tableName: fc.constantFrom(...Object.keys(BUILDERS)),
    id: idArbitrary,
  }),
  createCommandArbitrary('editRank', { currentDan: digitArbitrary }),
  createCommandArbitrary('runSync', {
    fault: fc.constantFrom('offline', 'signedOut', 'refused', 'timeout'),
  }),
  createCommandArbitrary('runSync', {
    requestFault: fc.constantFrom(
      'emptyListing',
      'pendingFile',
      'failedDownload',
      'failedUpload',
      'unconfirmedUpload',
    ),
  }),
  { weight: 3, arbitrary: createCommandArbitrary('runSync') },
);

/** Returns, for each fault of a single request, the methods of `cloud` that it replaces. */
function createRequestFaults({ writeFile }) {
  const rejectRequest = () => Promise.reject(new CloudError('timeout', 'Injected fault'));
  return {
    emptyListing: { listFiles: async () => [] },
    pendingFile: { readFile: async () => null },
    failedDownload: { readFile: rejectRequest },
    failedUpload: { writeFile: rejectRequest },
    unconfirmedUpload: { writeFile: (...parameters) => writeFile(...parameters).then(rejectRequest) },
  };
}

// A command that writes returns the key and the version that it wrote.
const COMMANDS = {
  async editRecord(phone, { tableName, id, fields }) {
    if (await findRecord(phone, tableName, id)) await updateRecord(phone, tableName, id, fields);
    else await insertRecord(phone, tableName, BUILDERS[tableName](fields), id);
    await reconcileReferences(phone.database);
    return { key: `${tableName}/${id}`, version: await findRecord(phone, tableName, id) };
  },
  async removeRecord(phone, { tableName, id }) {
    await deleteRecord(phone, tableName, id);
    await reconcileReferences(phone.database);
    return { key: `${tableName}/${id}`, version: await findRecord(phone, tableName, id) };
  },
  async editRank(phone, { currentDan }) {
    const updatedAt = Math.max(phone.getCurrentTime(), (await readSettings(phone)).rank.updatedAt + 1);
    const rank = { currentDan, danDate: null, updatedAt };
    await updateSettings(phone, { rank });
    return { key: 'rank', version: rank };
  },
  async runSync(phone, { fault = null, requestFault }, cloud) {
    const originalMethods = { ...cloud };
    Object.assign(cloud, createRequestFaults(cloud)[requestFault]);
    cloud.setFault(fault);
    await Promise.all([phone.syncEngine.runSync(), jest.runAllTimersAsync()]);
    cloud.setFault(null);
    Object.assign(cloud, originalMethods);
  },
};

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
    ({ deletedAt, workoutId }) => deletedAt === null && workoutId !== null,
  );
  expect(linkedPractices.length).toBeLessThanOrEqual(1);
}

async function checkHistory(clockSkewsMs, commands) {
  const cloud = createFakeCloudFileStore();
  const phones = await Promise.all(clockSkewsMs.map(() => createInstallation(cloud)));
  for (const [index, phone] of phones.entries()) {
    phone.clock.advanceTime(clockSkewsMs[index]);
    await updateSettings(phone, { syncEnabled: true });
  }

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

  const [logDocument, ...otherDocuments] = await Promise.all(phones.map(exportDocument));
  expect(otherDocuments).toEqual([logDocument, logDocument]);
  expectLastWriterVersions(logDocument, writes);
  expectConsistentReferences(logDocument);
  await Promise.all(phones.map(({ database }) => database.destroy()));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it(
  'converges three installations on the last-writer-wins version of each record',
  async () => {
    const clockSkewArbitrary = fc.constantFrom(0, 0, -3_600_000, 86_400_000);
    const property = fc.asyncProperty(
      fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary),
      fc.array(commandArbitrary, { maxLength: 60, size: 'max' }),
      checkHistory,
    );
    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
  },
  TIMEOUT_MS,
);
