import { expect, openPreview, tapButton, test } from '../support/browser/preview';

const MEETING = /^Meetings, 11:00 to 11:45/;

test('acceptance check 11: with permission denied, a plan saves with notify on and a hint shows', async ({
  page,
}) => {
  const notifySwitch = page.getByRole('switch', { name: 'Notify me' });
  await openPreview(page, { fixture: 'sample', notificationPermission: 'denied' });
  await tapButton(page, MEETING);

  await notifySwitch.tap();
  await expect(page.getByRole('button', { name: /^Allow in system settings/ })).toBeVisible();
  await tapButton(page, 'Save');

  await expect(page.getByTestId('toast')).toContainText('Allow in system settings');
  await tapButton(page, 'Open');
  expect(await page.evaluate(() => window.previewServices.notifications.openedSettings)).toEqual([
    'permission',
  ]);
  await tapButton(page, MEETING);
  await expect(notifySwitch).toBeChecked();
});
