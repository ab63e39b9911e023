// Utilities for the tests of export, restore and sync.
import { gunzipSync, gzipSync } from 'node:zlib';

import { exportBackup } from '@/services/backup/exportBackup';
import { readBackupFile, restoreBackup } from '@/services/backup/restoreBackup';
import { createSyncEngine } from '@/services/sync/createSyncEngine';

import { createTestContext } from './createTestContext';
import { createFakeConnectivity } from './fakes/fakeConnectivity';
import { createFakeSyncFileNameStorage } from './fakes/fakeSyncFileNameStorage';

export async function exportJson(context) {
  return (await exportBackup(context)).json;
}

export async function exportDocument(context) {
  return JSON.parse(await exportJson(context));
}

export function toPickedFile(text) {
  return { byteCount: Buffer.byteLength(text), readText: async () => text };
}

export async function restoreJson(context, json) {
  await restoreBackup(context, await readBackupFile(toPickedFile(json)));
}

/** Returns `context` with a new sync engine and the engine's options, as after an app launch. */
export function startInstallation(
  cloudFileStore,
  context,
  syncFileNameStorage = createFakeSyncFileNameStorage(),
) {
  const options = {
    connectivity: createFakeConnectivity(),
    syncFileNameStorage,
    onStatusChange: jest.fn(),
    onMerge: jest.fn(),
  };
  return {
    ...context,
    ...options,
    syncEngine: createSyncEngine({ ...options, context, cloudFileStore }),
    getStatus: () => options.onStatusChange.mock.lastCall?.[0],
  };
}

/** Sync is off. `contextOptions` are those of createTestContext. */
export async function createInstallation(cloudFileStore, contextOptions = {}) {
  return startInstallation(cloudFileStore, await createTestContext(contextOptions));
}

/** Sync is on, has run once, and has no run scheduled. */
export async function createSyncedInstallation(cloudFileStore, contextOptions = {}) {
  const installation = await createInstallation(cloudFileStore, contextOptions);
  await installation.settingsStorage.setItem('syncEnabled', 'true');
  await installation.syncEngine.runSync();
  return installation;
}

export async function syncInOrder(...installations) {
  for (const { syncEngine } of installations) await syncEngine.runSync();
}

/** `kind` is 'snapshot' or 'delta'. Returns undefined when the cloud has no such file. */
export async function findOwnFile(cloudFileStore, { syncFileNameStorage }, kind) {
  const fileName = `${kind === 'delta' ? 'delta-' : ''}${await syncFileNameStorage.readFileName()}`;
  return (await cloudFileStore.listFiles()).find(({ name }) => name === fileName);
}

export async function readOwnDocument(cloudFileStore, installation, kind) {
  const file = await findOwnFile(cloudFileStore, installation, kind);
  return fromSyncContent(await cloudFileStore.readFile(file));
}

export function fromSyncContent(content) {
  return JSON.parse(gunzipSync(content).toString());
}

export function toSyncContent(logDocument) {
  return new Uint8Array(gzipSync(JSON.stringify(logDocument)));
}

/** Suspends the next call of a method. `started` resolves when the call arrives; `resumeCall` lets it run. */
export function suspendNextCall(object, methodName) {
  const originalMethod = object[methodName];
  let resumeCall;
  const resumed = new Promise((resolve) => (resumeCall = resolve));
  const started = new Promise((resolve) => {
    object[methodName] = async (...parameters) => {
      object[methodName] = originalMethod;
      resolve();
      await resumed;
      return originalMethod(...parameters);
    };
  });
  return { started, resumeCall };
}
