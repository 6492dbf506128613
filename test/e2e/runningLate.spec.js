import { expect, openPreview, selectMenuItem, tapButton, test } from '../support/browser/preview';

function getBlock(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

test('delays the day in four taps and restores it with one Undo', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });

  await selectMenuItem(page, 'Running late');
  await page.getByRole('radio', { name: '40 minutes' }).tap();
  await tapButton(page, 'Apply');

  await expect(getBlock(page, 'Deep work, 9:40 to 11:40')).toBeVisible();
  await expect(getBlock(page, 'Meals, 12:25 to 13:10')).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(getBlock(page, 'Deep work, 9:00 to 11:00')).toBeVisible();
  await expect(getBlock(page, 'Meals, 12:15 to 13:00')).toBeVisible();
});

test("opens from a plan's editor and keeps a fixed plan", async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await getBlock(page, 'Meetings, 11:00 to 11:45').tap();
  await tapButton(page, 'Running late');

  await page.getByLabel('Delay in minutes').fill('50');
  await page.getByRole('switch', { name: 'Keep fixed: Meals, 12:15 to 13:00' }).tap();
  await tapButton(page, 'Apply');

  await expect(getBlock(page, 'Meetings, 11:50 to 12:15')).toBeVisible();
  await expect(getBlock(page, 'Meals, 12:15 to 13:00')).toBeVisible();
});
