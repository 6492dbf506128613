import { FakeCloud } from '../../../dev/FakeCloud';
import { movePlan } from '../../../src/actions/gridActions';
import { getPlanTimes, insertPlan, toMinutes } from '../../support/records';
import {
  createSyncedApp,
  createSyncedPair,
  getCloudRecord,
  getSyncStatus,
  insertDailyPlans,
  interceptNextSave,
  syncApps,
} from '../../support/syncDevices';

function getBatchSizes(saveSpy) {
  return saveSpy.mock.calls.map(([records]) => records.length);
}

/** Gives every save that contains `recordId` the result of `getResult(otherOutcomes)`. */
function rejectRecord(app, recordId, getResult) {
  const { syncStore } = app.services;
  syncStore.saveRecords = async (records) => {
    const others = records.filter(({ id }) => id !== recordId);
    return others.length === records.length ? syncStore.cloud.saveRecords(records) : getResult(others);
  };
}

it('splits the pending records into batches of maxBatchSize', async () => {
  const app = await createSyncedApp({ maxBatchSize: 4 });
  await insertDailyPlans(app, 10);
  const saveSpy = jest.spyOn(app.services.syncStore, 'saveRecords');

  await syncApps(app);

  expect(getBatchSizes(saveSpy)).toEqual([4, 4, 2]);
});

it('sends one record after one edit', async () => {
  const app = await createSyncedApp();
  const [plan] = await insertDailyPlans(app, 10);
  await syncApps(app);
  const saveSpy = jest.spyOn(app.services.syncStore, 'saveRecords');

  await movePlan(app, plan.id, toMinutes('13:00'));
  await syncApps(app, app);

  expect(getBatchSizes(saveSpy)).toEqual([1]);
});

it('halves the batch on limitExceeded', async () => {
  const app = await createSyncedApp({ maxBatchSize: 8 });
  await insertDailyPlans(app, 8);
  app.services.syncStore.failNext('saveRecords', { error: 'limitExceeded' });
  const saveSpy = jest.spyOn(app.services.syncStore, 'saveRecords');

  await syncApps(app);

  expect(getBatchSizes(saveSpy)).toEqual([8, 4, 4]);
});

it('reports the upload progress before each batch', async () => {
  const app = await createSyncedApp({ maxBatchSize: 4 });
  await insertDailyPlans(app, 10);
  const reports = new Set();
  app.tasks.syncEngine.status.subscribe(({ progress }) => progress && reports.add(progress));

  await syncApps(app);

  expect([...reports]).toEqual(
    [0, 4, 8].map((doneCount) => ({ direction: 'upload', doneCount, totalCount: 10 })),
  );
});

it('clears the previous failure after the first saved batch', async () => {
  const app = await createSyncedApp({ maxBatchSize: 2 });
  await insertDailyPlans(app, 4);
  app.services.syncStore.failNext('saveRecords', { error: 'offline' });
  await syncApps(app);
  const statuses = [];
  app.tasks.syncEngine.status.subscribe((status) => statuses.push(status));

  await syncApps(app);

  expect(statuses.find(({ progress }) => progress?.doneCount === 2).failure).toBeNull();
});

it('keeps a record pending if it is edited while its save is in progress', async () => {
  const app = await createSyncedApp();
  const plan = await insertPlan(app);
  interceptNextSave(app, async (records, save) => {
    await movePlan(app, plan.id, toMinutes('13:00'));
    return save(records);
  });

  await syncApps(app);

  expect(getSyncStatus(app).pendingCount).toBe(1);
});

it('does not send a record again after its acknowledgement was lost', async () => {
  const app = await createSyncedApp();
  await insertPlan(app);
  interceptNextSave(app, async (records, save) => {
    await save(records);
    return { ok: false, error: 'offline' };
  });

  await syncApps(app, app);

  expect(app.services.syncStore.saveRecords).toHaveBeenCalledTimes(1);
  expect(getSyncStatus(app)).toMatchObject({ failure: null, pendingCount: 0 });
});

it('keeps only the unsaved part of a partial batch pending', async () => {
  const app = await createSyncedApp();
  await insertDailyPlans(app, 3);
  interceptNextSave(app, async ([first, ...others], save) => {
    const failed = { id: first.id, status: 'failed', failure: { ok: false, error: 'storageFull' } };
    return { ok: true, value: [failed, ...(await save(others)).value] };
  });

  await syncApps(app);

  expect(getSyncStatus(app)).toMatchObject({ failure: { error: 'storageFull' }, pendingCount: 1 });
});

it('saves a record without its tag if the server no longer has it', async () => {
  const cloud = new FakeCloud();
  const app = await createSyncedApp({ cloud });
  const plan = await insertPlan(app);
  await syncApps(app);
  cloud.recordById.delete(plan.id);

  await movePlan(app, plan.id, toMinutes('13:00'));
  await syncApps(app);

  expect(getCloudRecord(cloud, plan.id).startMin).toBe(toMinutes('13:00'));
});

it.each([
  { winner: 'local', tabletOffsetMs: -60_000, expectedStart: '11:00', expectedTimes: ['11:00-12:00'] },
  { winner: 'server', tabletOffsetMs: 60_000, expectedStart: '13:00', expectedTimes: ['13:00-14:00'] },
])('resolves a save conflict in which the $winner version is newer', async (testCase) => {
  const { cloud, phone, tablet } = await createSyncedPair();
  const plan = await insertPlan(phone);
  await syncApps(phone, tablet);
  phone.services.clock.nowMs += 120_000;
  tablet.services.clock.nowMs += 120_000 + testCase.tabletOffsetMs;
  await movePlan(phone, plan.id, toMinutes('11:00'));
  await movePlan(tablet, plan.id, toMinutes('13:00'));
  interceptNextSave(phone, async (records, save) => {
    await syncApps(tablet);
    return save(records);
  });

  await syncApps(phone);

  expect(await getPlanTimes(phone)).toEqual(testCase.expectedTimes);
  expect(getCloudRecord(cloud, plan.id).startMin).toBe(toMinutes(testCase.expectedStart));
});

describe('a record that can never be saved', () => {
  async function createAppWithPlans() {
    const cloud = new FakeCloud();
    const app = await createSyncedApp({ cloud, maxBatchSize: 2 });
    const [{ id }] = await insertDailyPlans(app, 5);
    return { cloud, app, id };
  }

  it('does not block the others if the server rejects it', async () => {
    const { cloud, app, id } = await createAppWithPlans();
    const failed = { id, status: 'failed', failure: { ok: false, error: 'unknown' } };
    rejectRecord(app, id, (others) => ({ ok: true, value: [failed, ...cloud.saveRecords(others).value] }));

    await syncApps(app);

    expect(getSyncStatus(app)).toMatchObject({ failure: { error: 'unknown' }, pendingCount: 1 });
  });

  it('does not block the others if it exceeds the size limit', async () => {
    const { app, id } = await createAppWithPlans();
    rejectRecord(app, id, () => ({ ok: false, error: 'limitExceeded' }));

    await syncApps(app);

    expect(getSyncStatus(app)).toMatchObject({ failure: { error: 'unknown' }, pendingCount: 1 });
  });

  it('does not keep the cycle running if every save reports a stale tag', async () => {
    const { cloud, app, id } = await createAppWithPlans();
    rejectRecord(app, id, (others) => ({
      ok: true,
      value: [{ id, status: 'missing' }, ...cloud.saveRecords(others).value],
    }));

    await syncApps(app);

    expect(getSyncStatus(app)).toMatchObject({ failure: { error: 'retryLater' }, pendingCount: 1 });
  });
});
