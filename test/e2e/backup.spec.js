import { downloadBackup, pickBackup } from '../support/browser/backups';
import { expect, openPreview, openScreen, tapButton, test } from '../support/browser/preview';

async function getMonthLabels(page) {
  await openScreen(page, 'Month');
  await page.getByRole('button', { name: /^March 9, [\d.]+ h/ }).waitFor();
  const dates = page.getByRole('button', { name: /^March \d+/ });
  return dates.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test('an exported file restores the same month in a fresh install', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  const expectedLabels = await getMonthLabels(page);
  await openScreen(page, 'Settings');
  const file = await downloadBackup(page);
  await openPreview(page);
  await openScreen(page, 'Settings');

  await pickBackup(page, file);
  await tapButton(page, 'Restore');

  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(await getMonthLabels(page)).toEqual(expectedLabels);
});
