import {
  expect,
  openPreview,
  selectMenuItem,
  tapButton,
  test,
  waitForAnimations,
} from '../support/browser/preview';
import { dragFinger, getGridPoint, scrollGridTo } from '../support/browser/touch';

const MONDAY_MORNING = '2027-03-08T07:20';
const TOUCH_OFFSET_Y = 11;
const JOURNEY_TIMEOUT_MS = 360_000;

test.describe.configure({ timeout: JOURNEY_TIMEOUT_MS });

const getBlocks = (page) => page.getByTestId('time-grid').getByRole('button');
const getBlock = (page, name) => page.getByRole('button', { name, exact: true });
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

async function expectBlocks(page, expectedLabels) {
  await expect
    .poll(() => getBlocks(page).evaluateAll((blocks) => blocks.map((block) => block.ariaLabel)))
    .toEqual(expectedLabels);
}

async function expectToast(page, message) {
  await expect(page.getByTestId('toast')).toContainText(message);
}

async function waitUntilSheetsClose(page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function closeSheet(page, buttonName) {
  await tapButton(page, buttonName);
  await waitUntilSheetsClose(page);
}

/** Sets the device's clock to `localTime` and returns the app to the foreground. */
function resumeAt(page, localTime) {
  return page.evaluate((time) => {
    const { clock, device } = window.previewServices;
    clock.getNowMs = () => new Date(time).getTime();
    device.emitForeground();
  }, localTime);
}

async function createActivity(page, name) {
  await tapButton(page, '+ Activity');
  await getField(page, 'Name').fill(name);
  await closeSheet(page, 'Save');
}

async function paintPlan(page, start, end) {
  const blockCount = await getBlocks(page).count();
  await waitForAnimations(page);
  await scrollGridTo(page, start);
  const startPoint = await getGridPoint(page, start);
  // Chromium redirects a touch near a button to that button, so it starts away from the block above.
  await dragFinger(page, { ...startPoint, y: startPoint.y + TOUCH_OFFSET_Y }, await getGridPoint(page, end));
  await expect(getBlocks(page)).toHaveCount(blockCount + 1);
}

async function pickDates(page, ...marchDays) {
  for (const day of marchDays) {
    await page.getByRole('checkbox', { name: new RegExp(`March ${day}$`) }).tap();
  }
}

async function openDate(page, marchDay) {
  await tapButton(page, /choose date/);
  await pickDates(page, marchDay);
  await waitUntilSheetsClose(page);
}

async function selectView(page, name) {
  await page.getByRole('radio', { name, exact: true }).tap();
  await page.getByRole('button', { name: `Next ${name.toLowerCase()}` }).waitFor();
}

test('a student plans a two-week timetable with a holiday week', async ({ page }) => {
  async function copyWeekToAlternateWeeks() {
    await page.getByRole('radio', { name: 'Until a date' }).tap();
    await tapButton(page, 'Increase interval');
    await page.getByRole('radio', { name: '12 weeks' }).tap();
    await expect(page.getByLabel(/^\d+ blocks to add/)).toBeVisible();
    await closeSheet(page, 'Copy');
  }

  await openPreview(page, { now: MONDAY_MORNING });

  await test.step('paint week A', async () => {
    await createActivity(page, 'Maths');
    await paintPlan(page, '9:00', '10:30');
    await tapButton(page, 'Next day');
    await expectBlocks(page, []);
    await paintPlan(page, '11:00', '12:00');
  });

  await test.step('buy Pro and copy week A to every second week', async () => {
    await selectView(page, 'Week');
    await selectMenuItem(page, 'Copy week to…');
    await tapButton(page, 'Buy Pro for $9.99');
    await copyWeekToAlternateWeeks();
  });

  await test.step('paint week B and copy it to every second week', async () => {
    await selectView(page, 'Day');
    await openDate(page, 15);
    await expectBlocks(page, []);
    await createActivity(page, 'Lab');
    await paintPlan(page, '9:00', '12:00');
    await selectView(page, 'Week');
    await selectMenuItem(page, 'Copy week to…');
    await copyWeekToAlternateWeeks();
  });

  await test.step('clear the holiday week', async () => {
    await tapButton(page, 'Next week');
    await expect(page.getByText('2.5 h planned')).toBeVisible();
    await selectMenuItem(page, 'Clear week');
    await expectToast(page, '2 plans cleared');
  });

  await test.step('the timetable resumes after the holiday', async () => {
    await selectView(page, 'Day');
    await tapButton(page, 'Go to today');
    await resumeAt(page, '2027-03-22T08:00');
    await expectBlocks(page, []);
    await resumeAt(page, '2027-03-29T08:00');
    await expectBlocks(page, ['Lab, 9:00 to 12:00']);
    await resumeAt(page, '2027-04-05T08:00');
    await expectBlocks(page, ['Maths, 9:00 to 10:30']);
  });
});

test('a nurse plans night shifts on irregular dates', async ({ page }) => {
  const SHIFT_START = 'Night shift, 19:00 to 24:00';
  await openPreview(page, { now: MONDAY_MORNING });

  await test.step('add the first shift before any activity exists', async () => {
    await selectMenuItem(page, 'Add plan');
    await getField(page, 'Name').fill('Night shift');
    await tapButton(page, 'Save');
    await getField(page, 'Start').fill('19');
    await getField(page, 'End').fill('730');
    await tapButton(page, 'Save');
    await closeSheet(page, 'Ends next day');
    await expect(getBlock(page, SHIFT_START)).toBeInViewport();
  });

  await test.step('copy the shift to six dates', async () => {
    await selectMenuItem(page, 'Copy day to…');
    await tapButton(page, 'Buy Pro for $9.99');
    await pickDates(page, 9, 13, 14, 18, 24, 25);
    await expect(page.getByLabel('12 blocks to add')).toBeVisible();
    await closeSheet(page, 'Copy');
  });

  await test.step('the morning after a copied shift has its second part', async () => {
    await resumeAt(page, '2027-03-15T06:30');
    await expectBlocks(page, ['Night shift, 0:00 to 7:30']);
  });

  await test.step('swap a shift to another date', async () => {
    await resumeAt(page, '2027-03-18T17:00');
    await tapButton(page, SHIFT_START);
    await expect(page.getByText('Continues until 7:30')).toBeVisible();
    await tapButton(page, /^Date/);
    await pickDates(page, 20);
    await tapButton(page, 'Save');
    await tapButton(page, 'Move both parts');
    await tapButton(page, 'Show');
    await waitUntilSheetsClose(page);
    await expectBlocks(page, [SHIFT_START]);
  });

  await test.step('extend the swapped shift', async () => {
    await tapButton(page, SHIFT_START);
    await getField(page, 'End').fill('9');
    await tapButton(page, 'Save');
    await tapButton(page, 'Show');
    await waitUntilSheetsClose(page);
    await expectBlocks(page, ['Night shift, 0:00 to 9:00']);
  });

  await test.step('the month totals seven shifts', async () => {
    await selectView(page, 'Month');
    await expect(page.getByText('89 h planned')).toBeVisible();
  });

  await test.step('swap a night shift for a day shift', async () => {
    await selectView(page, 'Day');
    await openDate(page, 20);
    await tapButton(page, SHIFT_START);
    await getField(page, 'Start').fill('7');
    await getField(page, 'End').fill('19');
    await tapButton(page, 'Save');
    await closeSheet(page, 'Delete it');
    await tapButton(page, 'Next day');
    await expectBlocks(page, []);
  });

  await test.step('clear the day of a cancelled shift', async () => {
    await openDate(page, 24);
    await expectBlocks(page, [SHIFT_START]);
    await selectMenuItem(page, 'Clear day');
    await closeSheet(page, 'Clear it too');
    await tapButton(page, 'Next day');
    await expectBlocks(page, [SHIFT_START]);
  });
});

test('a morning runs 40 minutes late', async ({ page }) => {
  const PLANNED_BLOCKS = ['Exercise, 7:30 to 8:30', 'Commute, 8:30 to 9:30', 'Meeting, 10:00 to 11:00'];
  await openPreview(page, { now: MONDAY_MORNING, pro: '1' });

  await test.step('paint a morning', async () => {
    await tapButton(page, 'Exercise');
    await expect(page.getByText('Drag on the grid to paint')).toBeVisible();
    await paintPlan(page, '7:30', '8:30');
    await createActivity(page, 'Commute');
    await paintPlan(page, '8:30', '9:30');
    await createActivity(page, 'Meeting');
    await paintPlan(page, '10:00', '11:00');
  });

  await test.step('copy it to the next two Mondays', async () => {
    await selectMenuItem(page, 'Copy day to…');
    await pickDates(page, 15, 22);
    await closeSheet(page, 'Copy');
  });

  await test.step('delay the second Monday and keep the meeting fixed', async () => {
    await resumeAt(page, '2027-03-15T08:10');
    await expect(page.getByRole('button', { name: /^Mon, March 15/ })).toBeVisible();
    await selectMenuItem(page, 'Running late');
    await page.getByRole('radio', { name: '40 minutes' }).tap();
    await page.getByRole('switch', { name: /^Keep fixed: Meeting/ }).tap();
    await expect(page.getByText(/^Shortened by 10 min/)).toBeVisible();
    await closeSheet(page, 'Apply');
    await expectBlocks(page, ['Exercise, 8:10 to 9:10', 'Commute, 9:10 to 10:00', 'Meeting, 10:00 to 11:00']);
  });

  await test.step('the third Monday is unchanged', async () => {
    await openDate(page, 22);
    await expectBlocks(page, PLANNED_BLOCKS);
  });

  await test.step('an undo from another date links to the restored morning', async () => {
    await tapButton(page, 'Undo last change');
    await expectToast(page, 'Undone on Mon, March 15');
    await tapButton(page, 'Show');
    await expect(page.getByRole('button', { name: /^Mon, March 15/ })).toBeVisible();
    await expectBlocks(page, PLANNED_BLOCKS);
  });
});
