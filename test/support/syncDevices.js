import { FakeCloud } from '../../dev/FakeCloud';
import { FakeSyncStore } from '../../dev/FakeSyncStore';
import { addDays } from '../../src/domain/dates';
import { createStandalonePlan } from '../../src/domain/plans';
import { decodePayload, encodePayload } from '../../src/domain/syncPayload';
import { createTestApp, TODAY } from './createTestApp';
import { insertRecords, toRange } from './records';

/** Creates an app that has completed its first sync. Its engine is not started, so it syncs only on request. */
export async function createSyncedApp(storeOptions = {}, appOptions = {}) {
  const app = await createTestApp({
    ...appOptions,
    services: { syncStore: new FakeSyncStore(storeOptions) },
  });
  await app.tasks.syncEngine.setEnabled(true);
  return app;
}

export async function createSyncedPair(storeOptions = {}) {
  const cloud = new FakeCloud();
  const phone = await createSyncedApp({ cloud, ...storeOptions });
  const tablet = await createSyncedApp({ cloud, ...storeOptions });
  return { cloud, phone, tablet };
}

/** Runs one cycle on each of `apps`, in order. */
export async function syncApps(...apps) {
  for (const app of apps) {
    await app.tasks.syncEngine.syncNow();
  }
}

export function getSyncStatus(app) {
  return app.tasks.syncEngine.status.getState();
}

export function getCloudRecord(cloud, recordId) {
  return decodePayload(cloud.recordById.get(recordId).payload).value;
}

export function putCloudRecord(cloud, record, payload = encodePayload(record)) {
  cloud.putRecord({ id: record.id, recordType: record.type, payload });
}

/** Stores one plan on each of `planCount` dates from `TODAY`. */
export function insertDailyPlans(app, planCount) {
  const fields = { activityId: 'activity', note: '', notify: false, ...toRange('9:00', '10:00') };
  const createPlan = (_, index) =>
    createStandalonePlan(app.services.createId(), addDays(TODAY, index), fields);
  return insertRecords(app, Array.from({ length: planCount }, createPlan));
}

/** Replaces the next `saveRecords` call of `app` with `handleSave(records, save)`; `save` is the real method. */
export function interceptNextSave(app, handleSave) {
  const { syncStore } = app.services;
  const save = FakeSyncStore.prototype.saveRecords.bind(syncStore);
  jest.spyOn(syncStore, 'saveRecords').mockImplementationOnce((records) => handleSave(records, save));
}
