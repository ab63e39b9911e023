// Generates and runs the commands of the convergence test.
import * as fc from 'fast-check';

import { CloudError } from '@/adapters/sync/CloudFileStore';
import { VERSION_1_TABLE_NAMES } from '@/database/migrations/version1';
import { findRecord } from '@/database/reads';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import { EMPTY_METRICS } from '@/lib/fillMetrics';
import { DEFAULT_SETTINGS } from '@/lib/schemas/settings';
import { reconcileReferences } from '@/services/registry/reconcileReferences';
import { readSettings, updateSettings } from '@/services/settings/settings';

import { buildJigeiko, buildPerson, buildPractice } from './builders';
import { createFakeCloudFileStore } from './fakes/fakeCloudFileStore';
import { toSyncContent } from './transfer';

const DAY_MS = 86_400_000;
const BUILDERS = { persons: buildPerson, jigeiko: buildJigeiko, practices: buildPractice };

export const METRICS = { avgHr: 132, maxHr: 178, kcal: 640 };
/** Every version of this practice has the same workoutId, so no merge may drop its metrics. */
export const LINKED_PRACTICE_ID = 'linked';

// Few ids, values and clock steps make conflicts and ties frequent.
const idArbitrary = fc.constantFrom('a', 'b');
const digitArbitrary = fc.integer({ min: 1, max: 8 });

function createEditArbitrary(tableName, id, shape) {
  return fc.record({ tableName: fc.constant(tableName), id, fields: fc.record(shape) });
}

function createPracticeEditArbitrary(id, workoutFieldOptions) {
  const fields = fc
    .tuple(digitArbitrary, fc.constantFrom(...workoutFieldOptions))
    .map(([durationMin, workoutFields]) => ({ durationMin, ...workoutFields }));
  return fc.record({ tableName: fc.constant('practices'), id, fields });
}

const editArbitrary = fc.oneof(
  createEditArbitrary('persons', idArbitrary, { memo: fc.constantFrom('men', '小手', '🥋') }),
  createEditArbitrary('jigeiko', idArbitrary, { order: digitArbitrary, personId: idArbitrary }),
  createPracticeEditArbitrary(idArbitrary, [
    {},
    { workoutId: 'shared', ...METRICS },
    { workoutId: null, ...EMPTY_METRICS },
  ]),
  createPracticeEditArbitrary(fc.constant(LINKED_PRACTICE_ID), [
    { workoutId: 'workout' },
    { workoutId: 'workout', ...METRICS },
  ]),
);

function createCommandArbitrary(type, shape = {}) {
  return fc.record({
    type: fc.constant(type),
    phoneIndex: fc.nat(2),
    // Two of the long steps make a snapshot due.
    elapsedMs: fc.constantFrom(0, 0, 0, 0, 1, 60_000, 15 * DAY_MS),
    ...shape,
  });
}

export const commandArbitrary = fc.oneof(
  { weight: 8, arbitrary: createCommandArbitrary('editRecord', { edit: editArbitrary }) },
  { weight: 2, arbitrary: createCommandArbitrary('removeRecord', { edit: editArbitrary }) },
  createCommandArbitrary('editRank', { currentDan: digitArbitrary }),
  createCommandArbitrary('uploadVersion1File', { edit: editArbitrary }),
  createCommandArbitrary('runSync', { fault: fc.constantFrom('offline', 'signedOut', 'refused', 'timeout') }),
  {
    weight: 4,
    arbitrary: createCommandArbitrary('runSync', {
      requestFault: fc.constantFrom(
        'emptyListing',
        'delayedSnapshots',
        'delayedDeltas',
        'pendingFile',
        'failedDownload',
        'failedUpload',
        'unconfirmedUpload',
      ),
    }),
  },
  { weight: 5, arbitrary: createCommandArbitrary('runSync') },
);

/** Returns a fake store that keeps each upload in `uploads`, and can read any earlier revision. */
export function createRecordingCloud(provider) {
  const cloud = createFakeCloudFileStore(provider);
  const uploads = [];
  return {
    ...cloud,
    uploads,
    readFile: async ({ revision }) => uploads.find(({ file }) => file.revision === revision).content,
    async writeFile(name, content, existingFileId) {
      const file = await cloud.writeFile(name, content, existingFileId);
      uploads.push({ file, content });
      return file;
    },
  };
}

/** Returns, for each fault of a single request, the methods of `cloud` that it replaces. */
function createRequestFaults({ listFiles, writeFile, uploads }, ownFileName) {
  const rejectRequest = () => Promise.reject(new CloudError('timeout', 'Injected fault'));

  /** Lists the previous revision, if any, of the other installations' files with `namePrefix`. */
  const listDelayedFiles = async (namePrefix) =>
    (await listFiles()).flatMap((file) => {
      if (!file.name.startsWith(namePrefix) || file.name.endsWith(ownFileName)) return file;
      return uploads.filter((upload) => upload.file.id === file.id).at(-2)?.file ?? [];
    });

  return {
    emptyListing: { listFiles: async () => [] },
    delayedSnapshots: { listFiles: () => listDelayedFiles('keikocho-') },
    delayedDeltas: { listFiles: () => listDelayedFiles('delta-') },
    pendingFile: { readFile: async () => null },
    failedDownload: { readFile: rejectRequest },
    failedUpload: { writeFile: rejectRequest },
    unconfirmedUpload: { writeFile: (...parameters) => writeFile(...parameters).then(rejectRequest) },
  };
}

/** A command that writes returns the key and the version that it wrote. */
export const COMMANDS = {
  async editRecord(phone, { edit: { tableName, id, fields } }) {
    if (await findRecord(phone, tableName, id)) await updateRecord(phone, tableName, id, fields);
    else await insertRecord(phone, tableName, BUILDERS[tableName](fields), id);
    await reconcileReferences(phone.database);
    return { key: `${tableName}/${id}`, version: await findRecord(phone, tableName, id) };
  },
  async removeRecord(phone, { edit: { tableName, id } }) {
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
  /** Writes the file of a further installation that still runs format version 1. */
  async uploadVersion1File(phone, { edit: { tableName, id, fields } }, cloud) {
    const time = phone.getCurrentTime();
    const version = BUILDERS[tableName]({ ...fields, id, createdAt: time, updatedAt: time });
    const emptyTables = Object.fromEntries(VERSION_1_TABLE_NAMES.map((name) => [name, []]));
    const records = { ...emptyTables, [tableName]: [version] };
    const logDocument = { format: 'keikocho', formatVersion: 1, rank: DEFAULT_SETTINGS.rank, records };
    await cloud.writeFile('version1.json.gz', toSyncContent(logDocument), null);
    return { key: `${tableName}/${id}`, version };
  },
  async runSync(phone, { fault = null, requestFault }, cloud) {
    const originalMethods = { ...cloud };
    const ownFileName = await phone.syncFileNameStorage.readFileName();
    Object.assign(cloud, createRequestFaults(cloud, ownFileName)[requestFault]);
    cloud.setFault(fault);
    await Promise.all([phone.syncEngine.runSync(), fault === 'timeout' && jest.runAllTimersAsync()]);
    cloud.setFault(null);
    Object.assign(cloud, originalMethods);
    if (!fault && !requestFault) expect(phone.getStatus().state).toBe('synced');
  },
};
