import { getDatePlans } from '../../../src/database/planQueries';
import { createTestApp, TODAY } from '../../support/createTestApp';
import { createErrorResponse, startDriveServer } from '../../support/DriveServer';
import { createDriveStore, FakeTokenProvider } from '../../support/driveStore';
import { getPlanTimes, insertPlan, insertRecords } from '../../support/records';
import { listSimulationSeeds, runSyncSimulation } from '../../support/simulation/runSyncSimulation';
import { getSyncStatus, insertDailyPlans, syncApps } from '../../support/syncDevices';

let server;

beforeEach(async () => {
  server = await startDriveServer();
});

async function createDriveApp(storeOptions) {
  const app = await createTestApp({ services: { syncStore: createDriveStore(server, storeOptions) } });
  await app.tasks.syncEngine.setEnabled(true);
  return app;
}

it('removes a plan from the phone when the tablet deletes it', async () => {
  const [phone, tablet] = [await createDriveApp(), await createDriveApp()];
  await insertPlan(phone);
  await syncApps(phone, tablet);
  const [plan] = await getDatePlans(tablet.database, TODAY);

  await insertRecords(tablet, [{ ...plan, deleted: true }]);
  await syncApps(tablet, phone);

  expect(await getPlanTimes(phone)).toEqual([]);
});

it('sends two requests for a poll with no changes', async () => {
  const phone = await createDriveApp();
  await insertDailyPlans(phone, 2500);
  await syncApps(phone, phone);
  server.requestNames = [];

  await syncApps(phone);

  expect(server.requestNames).toEqual(['getAbout', 'list']);
});

it('uploads nothing from a new device that downloads an edited history', async () => {
  const phone = await createDriveApp();
  const [plan] = await insertDailyPlans(phone, 2500);
  await syncApps(phone);
  await insertRecords(phone, [{ ...plan, note: 'edited' }]);
  await syncApps(phone);
  server.requestNames = [];

  await createDriveApp();

  expect(server.requestNames).not.toContain('create');
});

it('asks for consent when the user turns sync on', async () => {
  const tokenProvider = new FakeTokenProvider(server);
  tokenProvider.revokeConsent();

  const phone = await createDriveApp({ tokenProvider });

  expect(tokenProvider.consentScreenCount).toBe(1);
  expect(getSyncStatus(phone).failure).toBeNull();
});

it('pauses without a consent screen when the user revokes access', async () => {
  const tokenProvider = new FakeTokenProvider(server);
  const phone = await createDriveApp({ tokenProvider });
  tokenProvider.revokeConsent();

  await syncApps(phone);

  expect(tokenProvider.consentScreenCount).toBe(0);
  expect(getSyncStatus(phone).failure).toMatchObject({ error: 'signedOut' });
});

it('sends no request during the backoff after a rate limit', async () => {
  const phone = await createDriveApp();
  server.interceptNext('list', () => createErrorResponse(429, 'rateLimitExceeded', { 'Retry-After': '60' }));
  await syncApps(phone);
  server.requestNames = [];

  await syncApps(phone);

  expect(server.requestNames).toEqual([]);
});

it('uploads its records again after the user erases the Drive data', async () => {
  const phone = await createDriveApp();
  await insertPlan(phone, { start: '9:00', end: '10:00' });
  await syncApps(phone);

  server.eraseAppData();
  await syncApps(phone);

  expect(await getPlanTimes(await createDriveApp())).toEqual(['9:00-10:00']);
});

it('reports a malformed file in the sync status', async () => {
  server.addFile('batch.json', 'malformed');

  const phone = await createDriveApp();

  expect(getSyncStatus(phone)).toMatchObject({ invalidCount: 1, failure: null });
});

// The low maxSmallFileCount makes most saves compact, also while the devices sync concurrently.
it.each(listSimulationSeeds(8))('three devices converge without loss for seed %i', async (seed) => {
  server.maxPageSize = 4;
  const backend = {
    createStore: () => createDriveStore(server, { maxSmallFileCount: 2 }),
    removeData: () => server.eraseAppData(),
  };

  await expect(runSyncSimulation(seed, backend)).resolves.toBeUndefined();
});
