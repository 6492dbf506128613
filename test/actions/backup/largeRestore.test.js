import { restoreBackup } from '../../../src/actions/restoreActions';
import { undo } from '../../../src/actions/undo';
import { subscribeToChanges } from '../../../src/database/database';
import { PAGE_SIZE } from '../../../src/domain/backup/progress';
import { getStoredRecords } from '../../support/backups';
import { createTestApp } from '../../support/createTestApp';
import { insertDailyPlans } from '../../support/syncDevices';

const PAGE_COUNT = 4;
const PLAN_COUNT = PAGE_COUNT * PAGE_SIZE;

let app;
let backup;

beforeEach(async () => {
  backup = { records: await insertDailyPlans(await createTestApp(), PLAN_COUNT) };
  app = await createTestApp();
});

it('lets timers run between the pages that it prepares', async () => {
  let latestFraction = 0;
  const fractionsAtTimeout = new Set();

  await restoreBackup(app, backup, (fraction) => {
    latestFraction = fraction;
    setTimeout(() => fractionsAtTimeout.add(latestFraction), 0);
  });

  expect(fractionsAtTimeout.size).toBe(PAGE_COUNT);
});

it('stores every page in one batch', async () => {
  const batchSizes = [];
  subscribeToChanges(app.database, ({ changes }) => batchSizes.push(changes.length));

  await restoreBackup(app, backup);

  expect(batchSizes).toEqual([PLAN_COUNT]);
});

it('is reverted by one undo', async () => {
  await restoreBackup(app, backup);

  await undo(app);

  expect((await getStoredRecords(app)).filter(({ deleted }) => !deleted)).toEqual([]);
});
