import { expect, openPreview, tapButton, test } from '../support/browser/preview';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const getBlock = (page, name) => page.getByRole('button', { name, exact: true });

async function openDate(page, dateLabel) {
  await tapButton(page, /choose date/);
  await page.getByRole('checkbox', { name: dateLabel }).tap();
  await expect(page.getByRole('checkbox', { name: dateLabel })).toBeHidden();
}

test('check 6: an end before the start shows an error and saves nothing', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await tapButton(page, 'Meetings, 11:00 to 11:45');

  await getField(page, 'End').fill('10:00');
  await tapButton(page, 'Save');

  await expect(page.getByText('End must be after start')).toBeVisible();
  await tapButton(page, 'Cancel');
  await expect(getBlock(page, 'Meetings, 11:00 to 11:45')).toBeVisible();
});

test('check 8: after a purchase from the repeat option, a repeat every 2 weeks alternates weeks', async ({
  page,
}) => {
  await openPreview(page, { fixture: 'sample', settings: { visibleStartHour: 0 } });
  await tapButton(page, 'Meetings, 11:00 to 11:45');
  await getField(page, 'Start').fill('6');
  await getField(page, 'End').fill('630');

  await tapButton(page, /^Repeat/);
  await tapButton(page, 'Buy Pro for $9.99');
  await page.getByRole('radio', { name: 'Weekly' }).tap();
  await tapButton(page, 'Increase interval');
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');

  const block = getBlock(page, 'Meetings, 6:00 to 6:30');
  await expect(block).toHaveCount(1);
  await openDate(page, 'Tue, March 16');
  await expect(block).toHaveCount(0);
  await openDate(page, 'Tue, March 23');
  await expect(block).toHaveCount(1);
});

test('check 10: after a refund, one occurrence saves and "All in series" is locked', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', pro: '1' });
  await page.evaluate(() => {
    window.previewServices.purchases.refundPurchase();
    window.previewServices.device.emitForeground();
  });
  await tapButton(page, 'Deep work, 9:00 to 11:00');

  await getField(page, 'End').fill('10:30');
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'All in series' })).toContainText('Pro');
  await tapButton(page, 'This one');

  await expect(getBlock(page, 'Deep work, 9:00 to 10:30')).toBeVisible();
});

test('dismissing a changed editor asks first', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await tapButton(page, 'Meetings, 11:00 to 11:45');
  await getField(page, 'Note').fill('Agenda');

  await page.keyboard.press('Escape');
  await tapButton(page, 'Keep editing');

  await expect(getField(page, 'Note')).toHaveValue('Agenda');
});
