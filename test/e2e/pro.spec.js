import {
  expect,
  openPreview,
  openScreen,
  selectMenuItem,
  tapButton,
  test,
  waitForAnimations,
} from '../support/browser/preview';
import { dragFinger, getGridPoint } from '../support/browser/touch';

test('check 9: Restore unlocks Pro after a reinstall', async ({ page }) => {
  await openPreview(page, { pro: 'restorable' });
  await openScreen(page, 'Settings');
  await expect(page.getByRole('button', { name: /^Buy Pro/ })).toBeVisible();

  await tapButton(page, 'Restore purchases');

  await expect(page.getByText('Pro is unlocked', { exact: true })).toBeVisible();
});

test('a purchase survives a reload', async ({ page }) => {
  await openPreview(page);
  await openScreen(page, 'Templates');
  await tapButton(page, 'Unlock Pro');
  await tapButton(page, 'Buy Pro for $9.99');
  await expect(page.getByText('Pro is unlocked. Thank you!')).toBeVisible();

  await openPreview(page);
  await openScreen(page, 'Templates');

  await expect(page.getByText('No templates yet')).toBeVisible();
});

test('a purchase resumes Copy day, which fills thirteen irregular dates', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await selectMenuItem(page, 'Copy day to…');
  await tapButton(page, 'Buy Pro for $9.99');
  await expect(page.getByRole('dialog', { name: 'Copy day' })).toBeVisible();

  for (let monthIndex = 0; monthIndex < 3; monthIndex++) {
    await tapButton(page, 'Next month');
  }
  for (const day of [1, 2, 5, 8, 9, 10, 14, 17, 18, 22, 25, 26, 30]) {
    await page.getByRole('checkbox', { name: new RegExp(`June ${day}$`) }).tap();
  }
  await tapButton(page, 'Copy');

  // The sample day has seven plans, and June has none.
  await expect(page.getByText('91 blocks added')).toBeVisible();
});

test('a template is painted from scratch and applied', async ({ page }) => {
  await openPreview(page, { pro: '1' });
  await tapButton(page, 'Deep work');
  await openScreen(page, 'Templates');
  await tapButton(page, /^Empty day/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Early shift');
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Early shift' })).toBeVisible();
  await waitForAnimations(page);

  await dragFinger(page, await getGridPoint(page, '9:05'), await getGridPoint(page, '10:20'));
  await tapButton(page, 'Apply');
  await expect(page.getByLabel('1 block to add')).toBeVisible();
  await tapButton(page, 'Apply');
  await expect(page.getByText('1 block added')).toBeVisible();
  await tapButton(page, 'Back to templates');
  await openScreen(page, 'Day');

  await expect(page.getByRole('button', { name: 'Deep work, 9:00 to 10:15' })).toBeVisible();
});
