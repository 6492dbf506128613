import { movePlan } from '../../../src/actions/gridActions';
import { subscribeToChanges } from '../../../src/database/database';
import { getRecords } from '../../../src/database/reads';
import { updateSyncMetadata } from '../../../src/database/syncMetadata';
import { encodePayload } from '../../../src/domain/syncPayload';
import { restartApp } from '../../support/createTestApp';
import { getPlanTimes, insertActivity, insertPlan, toMinutes } from '../../support/records';
import {
  createSyncedPair,
  getCloudRecord,
  getSyncStatus,
  insertDailyPlans,
  interceptNextSave,
  putCloudRecord,
  syncApps,
} from '../../support/syncDevices';

const NEWER_PAYLOAD = '{"version":2,"record":{}}';

describe('paging', () => {
  async function createPairWithUploadedPlans() {
    const pair = await createSyncedPair({ pageSize: 4 });
    await insertDailyPlans(pair.phone, 10);
    await syncApps(pair.phone);
    return pair;
  }

  it('commits each page separately', async () => {
    const { tablet } = await createPairWithUploadedPlans();
    const batchSizes = [];
    subscribeToChanges(tablet.database, ({ changes }) => batchSizes.push(changes.length));

    await syncApps(tablet);

    expect(batchSizes).toEqual([4, 4, 2]);
  });

  it('lets a timer run between two pages', async () => {
    const { tablet } = await createPairWithUploadedPlans();
    const events = [];
    subscribeToChanges(tablet.database, () => {
      events.push('page');
      setTimeout(() => events.push('timer'), 0);
    });

    await syncApps(tablet);

    expect(events.slice(0, 5)).toEqual(['page', 'timer', 'page', 'timer', 'page']);
  });

  it('resumes after the last committed page following a restart', async () => {
    const { tablet } = await createPairWithUploadedPlans();
    subscribeToChanges(tablet.database, () =>
      tablet.services.syncStore.failNext('fetchChanges', { error: 'offline' }),
    );
    await syncApps(tablet);
    const restarted = await restartApp(tablet);
    const fetchSpy = jest.spyOn(restarted.services.syncStore, 'fetchChanges');

    await syncApps(restarted);

    expect(fetchSpy).toHaveBeenCalledTimes(2);
    expect(await getRecords(restarted.database, 'plan')).toHaveLength(10);
  });

  it('fetches a page again if its commit failed', async () => {
    const { tablet } = await createPairWithUploadedPlans();
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const restoreWrites = tablet.services.databaseFile.failWrites();
    await syncApps(tablet);
    restoreWrites();
    warnSpy.mockRestore();

    await syncApps(tablet);

    expect(await getRecords(tablet.database, 'plan')).toHaveLength(10);
  });
});

describe('a server record that fails to decode', () => {
  async function createSharedPlan() {
    const pair = await createSyncedPair();
    const plan = await insertPlan(pair.phone);
    await syncApps(pair.phone);
    return { ...pair, plan };
  }

  it.each([
    ['is not JSON', () => '{"version":1,'],
    ['is empty', () => ''],
    ['ends before it starts', (plan) => encodePayload({ ...plan, endMin: 0 })],
    ['has an impossible date', (plan) => encodePayload({ ...plan, date: '2027-02-30' })],
    ['has another id', (plan) => encodePayload({ ...plan, id: 'other' })],
  ])('is counted as invalid if its payload %s', async (_, getPayload) => {
    const { cloud, tablet, plan } = await createSharedPlan();
    putCloudRecord(cloud, plan, getPayload(plan));

    await syncApps(tablet);

    expect(getSyncStatus(tablet)).toMatchObject({ failure: null, invalidCount: 1, newerFormatCount: 0 });
  });

  it('is counted as invalid if its id is stored with another type', async () => {
    const { cloud, phone, tablet, plan } = await createSharedPlan();
    putCloudRecord(cloud, { ...(await insertActivity(tablet)), id: plan.id });

    await syncApps(phone);

    expect(getSyncStatus(phone).invalidCount).toBe(1);
  });

  it('is counted once as a newer format, also after a restart', async () => {
    const { cloud, tablet, plan } = await createSharedPlan();
    putCloudRecord(cloud, plan, NEWER_PAYLOAD);
    await syncApps(tablet);
    putCloudRecord(cloud, plan, NEWER_PAYLOAD);
    const restarted = await restartApp(tablet);

    await syncApps(restarted);

    expect(getSyncStatus(restarted)).toMatchObject({ invalidCount: 0, newerFormatCount: 1 });
  });

  it('does not block the other records of its page', async () => {
    const { cloud, phone, tablet, plan } = await createSharedPlan();
    putCloudRecord(cloud, plan, NEWER_PAYLOAD);
    await insertPlan(phone, { start: '13:00', end: '14:00' });

    await syncApps(phone, tablet);

    expect(await getPlanTimes(tablet)).toEqual(['13:00-14:00']);
  });

  it('is not overwritten by a local edit', async () => {
    const { cloud, phone, plan } = await createSharedPlan();
    putCloudRecord(cloud, plan, NEWER_PAYLOAD);
    await movePlan(phone, plan.id, toMinutes('13:00'));
    const saveSpy = jest.spyOn(phone.services.syncStore, 'saveRecords');

    await syncApps(phone);

    expect(saveSpy).not.toHaveBeenCalled();
    expect(getSyncStatus(phone)).toMatchObject({ failure: null, pendingCount: 1 });
  });

  it('is not overwritten if it arrives as a save conflict', async () => {
    const { cloud, phone, plan } = await createSharedPlan();
    await movePlan(phone, plan.id, toMinutes('13:00'));
    interceptNextSave(phone, (records, save) => {
      putCloudRecord(cloud, plan, NEWER_PAYLOAD);
      return save(records);
    });

    await syncApps(phone);

    expect(cloud.recordById.get(plan.id).payload).toBe(NEWER_PAYLOAD);
  });

  it('is not overwritten after an expired token', async () => {
    const { cloud, phone, plan } = await createSharedPlan();
    putCloudRecord(cloud, plan, NEWER_PAYLOAD);
    await syncApps(phone);
    cloud.expireTokens();

    await syncApps(phone);

    expect(cloud.recordById.get(plan.id).payload).toBe(NEWER_PAYLOAD);
  });

  it('stops blocking the local edit once a valid version replaces it', async () => {
    const { cloud, phone, plan } = await createSharedPlan();
    putCloudRecord(cloud, plan, '');
    await movePlan(phone, plan.id, toMinutes('13:00'));
    await syncApps(phone);
    putCloudRecord(cloud, plan);

    await syncApps(phone);

    expect(getCloudRecord(cloud, plan.id).startMin).toBe(toMinutes('13:00'));
  });

  it('is fetched again, once, after an app update', async () => {
    const { cloud, tablet, plan } = await createSharedPlan();
    putCloudRecord(cloud, plan, NEWER_PAYLOAD);
    await syncApps(tablet);
    await updateSyncMetadata(tablet.database, { failedDecoderVersion: '0.9.0/1' });
    const fetchSpy = jest.spyOn(tablet.services.syncStore, 'fetchChanges');

    await syncApps(tablet, tablet);

    expect(fetchSpy.mock.calls).toEqual([[null], [expect.any(String)]]);
  });
});
