import { selectMenuItem, tapButton, waitForAnimations } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

const FREE = { fixture: 'sample' };
const PRO = { fixture: 'sample', pro: '1' };

/** A tap on a sheet that is still sliding in would scroll the page to reach it. */
async function openSheet(page, buttonName) {
  await tapButton(page, buttonName);
  await waitForAnimations(page);
}

const openOccurrence = (page) => openSheet(page, /^Deep work, 9:00/);
const openPlan = (page) => openSheet(page, /^Meetings, 11:00/);

function waitForButton(page, name) {
  return page.getByRole('button', { name }).waitFor();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function saveTimes(page, start, end) {
  await fillField(page, 'Start', start);
  await fillField(page, 'End', end);
  await tapButton(page, 'Save');
}

async function openOvernightPlan(page) {
  await openPlan(page);
  await saveTimes(page, '23:00', '06:00');
  await tapButton(page, 'Ends next day');
  await openSheet(page, /^Meetings, (23:00|11:00 PM)/);
  await page.getByText(/^Continues until/).waitFor();
}

async function chooseFrequency(page, name) {
  await openSheet(page, /^Repeat/);
  await page.getByRole('radio', { name }).tap();
}

/** Opens the plan at 11:00, then stores `changes` to it in the cloud as another device would. */
async function changeRemotely(page, changes) {
  await openPlan(page);
  await page.waitForFunction(() => window.previewServices.syncStore.cloud.recordById.has('plan20270309n1'));
  await page.evaluate((recordChanges) => {
    const { cloud } = window.previewServices.syncStore;
    const stored = cloud.recordById.get('plan20270309n1');
    const { version, record } = JSON.parse(stored.payload);
    const nextRecord = { ...record, ...recordChanges, updatedAt: record.updatedAt + 1 };
    cloud.putRecord({ ...stored, payload: JSON.stringify({ version, record: nextRecord }) });
    cloud.changeNotices.emit();
  }, changes);
  await page.getByText(/on another device/).waitFor();
}

defineScene('editor', PRO, openOccurrence);

defineScene('editor-new', FREE, async (page) => {
  await selectMenuItem(page, 'Add plan');
  await waitForButton(page, 'Start later');
});

defineScene('editor-long-text', { fixture: 'stress' }, (page) => tapButton(page, /^16 Weekly.*, 10:00/));

defineScene('editor-dark-activity', { fixture: 'stress' }, (page) => tapButton(page, /^11 Weekly.*, 8:30/));

defineScene('editor-light-activity', { fixture: 'stress' }, async (page) => {
  await openSheet(page, /^11 Weekly.*, 8:30/);
  await page.getByRole('radio', { name: /^10 Weekly/ }).tap();
});

defineScene('editor-invalid-time', FREE, async (page) => {
  await openPlan(page);
  await saveTimes(page, 'soon', '12:00');
});

defineScene('editor-end-before-start', FREE, async (page) => {
  await openPlan(page);
  await saveTimes(page, '23:00', '07:00');
});

defineScene('editor-overlap', FREE, async (page) => {
  await openPlan(page);
  await saveTimes(page, '10:30', '12:30');
  await page.getByText('Overlaps another plan').waitFor();
});

defineScene('editor-overnight-overlap', FREE, async (page) => {
  await openPlan(page);
  await saveTimes(page, '23:00', '11:00');
  await tapButton(page, 'Ends next day');
  await page.getByText(/^Overlaps another plan on/).waitFor();
});

defineScene('editor-overnight-shortened', FREE, async (page) => {
  await openOvernightPlan(page);
  await saveTimes(page, '23:00', '23:30');
  await waitForButton(page, 'Keep it');
});

defineScene('day-clear-overnight', FREE, async (page) => {
  await openOvernightPlan(page);
  await tapButton(page, 'Cancel');
  await selectMenuItem(page, 'Clear day');
  await waitForButton(page, 'Clear it too');
});

defineScene('editor-note-too-long', FREE, async (page) => {
  await openPlan(page);
  await fillField(page, 'Note', 'Bring the signed forms. '.repeat(22));
  await tapButton(page, 'Save');
});

defineScene('editor-split', FREE, async (page) => {
  await openOccurrence(page);
  await tapButton(page, 'Split');
});

defineScene('editor-remote-change', { ...FREE, settings: { syncOn: true } }, (page) =>
  changeRemotely(page, { endMin: 720 }),
);

defineScene('editor-remote-deletion', { ...FREE, settings: { syncOn: true } }, (page) =>
  changeRemotely(page, { deleted: true }),
);

defineScene('editor-scope-locked', FREE, async (page) => {
  await openOccurrence(page);
  await saveTimes(page, '09:00', '10:00');
});

defineScene('editor-delete-scope', FREE, async (page) => {
  await openOccurrence(page);
  await tapButton(page, 'Delete');
  await waitForButton(page, 'This one');
});

defineScene('editor-overnight', FREE, openOvernightPlan);

defineScene('editor-delete-overnight', FREE, async (page) => {
  await openOvernightPlan(page);
  await tapButton(page, 'Delete');
  await waitForButton(page, 'Delete both parts');
});

defineScene('editor-skipped-dates', PRO, async (page) => {
  await openOccurrence(page);
  await chooseFrequency(page, 'Daily');
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');
  await tapButton(page, 'This and following');
  await waitForButton(page, 'Save and skip them');
});

defineScene('editor-unmatched-exceptions', PRO, async (page) => {
  await openOccurrence(page);
  await saveTimes(page, '09:00', '10:00');
  await tapButton(page, 'This one');
  await page.getByRole('heading', { name: 'Edit plan' }).first().waitFor({ state: 'hidden' });
  await openOccurrence(page);
  await chooseFrequency(page, 'Weekly');
  await page.getByRole('checkbox', { name: 'Friday' }).tap();
  await page.getByRole('checkbox', { name: 'Tuesday' }).tap();
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');
  await tapButton(page, 'All in series');
  await waitForButton(page, 'Keep it');
});

defineScene('repeat-never', PRO, async (page) => {
  await openPlan(page);
  await openSheet(page, /^Repeat/);
});

defineScene('repeat-weekly', PRO, async (page) => {
  await openOccurrence(page);
  await chooseFrequency(page, 'Weekly');
  await page.getByRole('checkbox', { name: 'Thursday' }).tap();
});

defineScene('repeat-monthly', PRO, async (page) => {
  await openPlan(page);
  await openSheet(page, /^Date/);
  await page.getByRole('checkbox', { name: 'Wed, March 31' }).last().tap();
  await waitForAnimations(page);
  await chooseFrequency(page, 'Monthly');
});

defineScene('repeat-invalid', PRO, async (page) => {
  await openOccurrence(page);
  await openSheet(page, /^Repeat/);
  await fillField(page, 'Interval', '100');
});

defineScene('repeat-off', PRO, async (page) => {
  await openOccurrence(page);
  await chooseFrequency(page, 'Never');
});
