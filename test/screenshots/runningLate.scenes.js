import { buildWeeklySeries } from '../../dev/fixtures/builders';
import { encodePayload } from '../../src/domain/syncPayload';
import { selectMenuItem, tapButton, waitForAnimations } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

const SAMPLE = { fixture: 'sample' };

async function openSheet(page) {
  await selectMenuItem(page, 'Running late');
  await page.getByLabel('Delay in minutes').waitFor();
  await waitForAnimations(page);
}

async function enterDelay(page, delayText) {
  await openSheet(page);
  await page.getByLabel('Delay in minutes').fill(delayText);
}

function markPlanFixed(page, name) {
  return page.getByRole('switch', { name: `Keep fixed: ${name}` }).tap();
}

defineScene('running-late', SAMPLE, async (page) => {
  await openSheet(page);
  await page.getByRole('radio', { name: '40 minutes' }).tap();
});

defineScene('running-late-shortened', SAMPLE, async (page) => {
  await enterDelay(page, '50');
  await markPlanFixed(page, 'Meals');
});

defineScene('running-late-no-time-left', SAMPLE, async (page) => {
  await enterDelay(page, '90');
  await markPlanFixed(page, 'Meals');
});

defineScene('running-late-invalid-delay', SAMPLE, (page) => enterDelay(page, '1.5'));

defineScene('running-late-first-plan', SAMPLE, async (page) => {
  await openSheet(page);
  await tapButton(page, /^From/);
});

defineScene('running-late-long-names', { fixture: 'stress', now: '2027-03-09T07:10' }, async (page) => {
  await enterDelay(page, '20');
  await markPlanFixed(page, '16');
});

defineScene('running-late-applied', SAMPLE, async (page) => {
  await enterDelay(page, '40');
  await tapButton(page, 'Apply');
  await page.getByTestId('toast').waitFor();
});

/** Runs in the page. Deletes the uploaded plans of `date` as another device would; false if there are none yet. */
function deleteCloudPlans(date) {
  const { cloud } = window.previewServices.syncStore;
  const records = [...cloud.recordById.values()].filter(
    ({ payload }) => JSON.parse(payload).record.date === date,
  );
  for (const record of records) {
    const payload = JSON.parse(record.payload);
    Object.assign(payload.record, { deleted: true, updatedAt: payload.record.updatedAt + 1 });
    cloud.putRecord({ ...record, payload: JSON.stringify(payload) });
  }
  if (records.length > 0) {
    cloud.changeNotices.emit();
  }
  return records.length > 0;
}

defineScene(
  'running-late-empty',
  { fixture: 'stress', link: 'colorblocks://day/2027-03-12', settings: { syncOn: true } },
  async (page) => {
    await openSheet(page);
    await page.waitForFunction(deleteCloudPlans, '2027-03-12', { polling: 250 });
    await page.getByRole('heading', { name: 'Nothing to move' }).waitFor();
  },
);

/** Runs in the page. Stores `record` in the cloud as another device would. */
function putCloudRecord(record) {
  const { cloud } = window.previewServices.syncStore;
  cloud.putRecord(record);
  cloud.changeNotices.emit();
}

defineScene(
  'running-late-revealed-repeat',
  { fixture: 'sample', now: '2027-03-09T11:05', settings: { syncOn: true } },
  async (page) => {
    const series = buildWeeklySeries('reading', '2027-03-09', [4, 11, 11.25]);
    await page.evaluate(putCloudRecord, {
      id: series.id,
      recordType: 'series',
      payload: encodePayload(series),
    });
    await openSheet(page);
    await page.getByText('Reading comes back').waitFor();
  },
);
