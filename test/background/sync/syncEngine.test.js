import { FakeCloud } from '../../../dev/FakeCloud';
import { FakeSyncStore } from '../../../dev/FakeSyncStore';
import { createTestApp } from '../../support/createTestApp';
import { getPlanTimes, insertPlan } from '../../support/records';
import {
  createSyncedApp,
  getSyncStatus,
  insertDailyPlans,
  interceptNextSave,
  syncApps,
} from '../../support/syncDevices';

const ONE_HOUR_MS = 3_600_000;

async function createStartedApp(storeOptions) {
  const app = await createSyncedApp(storeOptions);
  jest.useFakeTimers();
  app.tasks.syncEngine.start();
  await advanceTime(app, 10);
  app.services.syncStore.calls.length = 0;
  return { app, store: app.services.syncStore, device: app.services.device, engine: app.tasks.syncEngine };
}

function advanceTime(app, durationMs) {
  app.services.clock.nowMs += durationMs;
  return jest.advanceTimersByTimeAsync(durationMs);
}

function countCalls(store, requestName) {
  return store.calls.filter((name) => name === requestName).length;
}

afterEach(() => {
  jest.useRealTimers();
});

describe('triggers', () => {
  it('syncs on start', async () => {
    const cloud = new FakeCloud();
    const app = await createTestApp({
      services: { syncStore: new FakeSyncStore({ cloud }) },
      settings: { syncOn: true },
    });
    const plan = await insertPlan(app);
    jest.useFakeTimers();

    app.tasks.syncEngine.start();
    await advanceTime(app, 10);

    expect(cloud.recordById.has(plan.id)).toBe(true);
  });

  it('sends consecutive edits in one request', async () => {
    const { app, store } = await createStartedApp();

    await insertPlan(app, { start: '9:00', end: '10:00' });
    await advanceTime(app, 500);
    await insertPlan(app, { start: '10:00', end: '11:00' });
    await advanceTime(app, 1_100);

    expect(countCalls(store, 'saveRecords')).toBe(1);
    expect(store.cloud.recordById.size).toBe(2);
  });

  it('sends a delayed edit when the app enters the background', async () => {
    const { app, store, device } = await createStartedApp();
    await insertPlan(app);

    device.emitBackground();
    await advanceTime(app, 10);

    expect(store.cloud.recordById.size).toBe(1);
  });

  it.each([
    ['foreground', ({ device }) => device.emitForeground()],
    ['reconnect', ({ device }) => device.emitReconnect()],
    ['a change notice', ({ store }) => store.cloud.changeNotices.emit()],
  ])('fetches on %s', async (_, emitTrigger) => {
    const fixture = await createStartedApp();

    emitTrigger(fixture);
    await advanceTime(fixture.app, 10);

    expect(countCalls(fixture.store, 'fetchChanges')).toBe(1);
  });

  it('makes no request while idle', async () => {
    const { app, store } = await createStartedApp();

    await advanceTime(app, ONE_HOUR_MS);

    expect(store.calls).toEqual([]);
  });

  it('does not report an idle poll as syncing', async () => {
    const { app, store, engine } = await createStartedApp();
    const syncingValues = new Set();
    engine.status.subscribe(({ isSyncing }) => syncingValues.add(isSyncing));

    store.cloud.changeNotices.emit();
    await advanceTime(app, 10);

    expect(syncingValues).toEqual(new Set([false]));
  });
});

describe('turning sync off', () => {
  it('ignores every trigger and cancels the retry', async () => {
    const { app, store, device, engine } = await createStartedApp();
    store.failNext('fetchChanges', { error: 'offline' });
    await engine.syncNow();
    await engine.setEnabled(false);
    store.calls.length = 0;

    await insertPlan(app);
    device.emitForeground();
    store.cloud.changeNotices.emit();
    await advanceTime(app, ONE_HOUR_MS);

    expect(store.calls).toEqual([]);
  });

  it('stops an upload after the batch in progress', async () => {
    const app = await createSyncedApp({ maxBatchSize: 2 });
    await insertDailyPlans(app, 6);
    interceptNextSave(app, (records, save) => {
      app.tasks.syncEngine.setEnabled(false);
      return save(records);
    });

    await syncApps(app);

    expect(app.services.syncStore.cloud.recordById.size).toBe(2);
  });
});

describe('failures', () => {
  it.each([
    ['offline', 'offline'],
    ['signedOut', 'signedOut'],
    ['full', 'storageFull'],
  ])('keeps an edit pending while the store is %s', async (storeStatus, expectedError) => {
    const { app, store } = await createStartedApp();
    store.status = storeStatus;

    await insertPlan(app);
    await advanceTime(app, 1_100);

    expect(getSyncStatus(app)).toMatchObject({ failure: { error: expectedError }, pendingCount: 1 });
  });

  it.each(['offline', 'full'])(
    'uploads without a trigger once the store is no longer %s',
    async (storeStatus) => {
      const { app, store } = await createStartedApp();
      store.status = storeStatus;
      await insertPlan(app);
      await advanceTime(app, 1_100);

      store.status = 'available';
      await advanceTime(app, 2_100);

      expect(getSyncStatus(app)).toMatchObject({ failure: null, pendingCount: 0 });
    },
  );

  it('still fetches while the storage is full', async () => {
    const cloud = new FakeCloud();
    const phone = await createSyncedApp({ cloud });
    const tablet = await createSyncedApp({ cloud, status: 'full' });
    await insertPlan(phone, { start: '9:00', end: '10:00' });
    await insertPlan(tablet, { start: '13:00', end: '14:00' });

    await syncApps(phone, tablet);

    expect(await getPlanTimes(tablet)).toEqual(['9:00-10:00', '13:00-14:00']);
  });

  it('doubles the retry delay up to five minutes', async () => {
    const { app, store, engine } = await createStartedApp();
    const requestTimesMs = [];
    store.getAccountId = async () => {
      requestTimesMs.push(Date.now());
      return { ok: false, error: 'offline' };
    };

    await engine.syncNow();
    await advanceTime(app, 1_200_000);

    const delaysSec = requestTimesMs.slice(1).map((timeMs, index) => (timeMs - requestTimesMs[index]) / 1000);
    expect(delaysSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('does not retry while signed out', async () => {
    const { app, store, engine } = await createStartedApp();
    store.status = 'signedOut';

    await engine.syncNow();
    await advanceTime(app, ONE_HOUR_MS);

    expect(store.calls).toEqual(['getAccountId']);
  });

  it('makes no request before retryAfterMs has elapsed, whatever the trigger', async () => {
    const { app, store, device, engine } = await createStartedApp();
    store.failNext('getAccountId', { error: 'retryLater', retryAfterMs: 30_000 });
    await engine.syncNow();

    await insertPlan(app);
    device.emitForeground();
    await engine.syncNow();
    await advanceTime(app, 29_000);

    expect(store.calls).toEqual(['getAccountId']);
  });

  it('retries after retryAfterMs even if the clock has gone back', async () => {
    const { app, store, engine } = await createStartedApp();
    store.failNext('getAccountId', { error: 'retryLater', retryAfterMs: 30_000 });
    await engine.syncNow();

    app.services.clock.nowMs -= ONE_HOUR_MS;
    await advanceTime(app, 30_100);

    expect(getSyncStatus(app).failure).toBeNull();
  });

  it('updates lastSyncAt only after a successful cycle', async () => {
    const app = await createSyncedApp();
    const firstSyncMs = app.services.clock.nowMs;
    app.services.clock.nowMs += ONE_HOUR_MS;
    app.services.syncStore.failNext('fetchChanges', { error: 'unknown' });

    await syncApps(app);

    expect(app.stores.settings.getState().lastSyncAt).toBe(firstSyncMs);
  });
});
