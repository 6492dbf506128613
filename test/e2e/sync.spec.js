import { expect, openPreview, openScreen, tapButton, test } from '../support/browser/preview';

async function turnSyncOn(page, syncStatus) {
  await openPreview(page, { fixture: 'sample', syncStatus });
  await openScreen(page, 'Settings');
  await page.getByRole('switch', { name: /^Sync with iCloud/ }).tap();
}

test('changes wait while offline and upload on reconnect', async ({ page }) => {
  await turnSyncOn(page, 'offline');
  await expect(page.getByText(/^[\d,]+ changes waiting$/)).toBeVisible();

  await page.evaluate(() => {
    window.previewServices.syncStore.status = 'available';
    window.previewServices.device.emitReconnect();
  });

  await expect(page.getByText('Up to date')).toBeVisible();
});

test('sync resumes after the user confirms an account change', async ({ page }) => {
  await turnSyncOn(page, 'accountChanged');

  await tapButton(page, 'Merge with this account');

  await expect(page.getByText('Up to date')).toBeVisible();
});
