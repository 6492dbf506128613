import { expect, openPreview, selectMenuItem, tapButton, test } from '../support/browser/preview';

function emitUrl(page, url) {
  return page.evaluate((linkUrl) => window.previewServices.links.emitUrl(linkUrl), url);
}

function getTitle(page, title) {
  return page.getByRole('button', { name: `${title}, choose date` });
}

test('opens a link at launch', async ({ page }) => {
  await openPreview(page, { link: 'colorblocks://month/2027-05-19' });

  await expect(getTitle(page, 'May 2027')).toBeVisible();
});

test('closes the drawer for a link to the current screen', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Open navigation');
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeInViewport();

  await emitUrl(page, 'colorblocks://day/2027-03-19');

  await expect(page.getByRole('tab', { name: 'Settings', includeHidden: true })).not.toBeInViewport();
});

test('dismisses an unchanged sheet for a link', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await selectMenuItem(page, 'Running late');
  await expect(page.getByLabel('Delay in minutes')).toBeVisible();

  await emitUrl(page, 'colorblocks://day/2027-03-19');

  await expect(getTitle(page, 'Fri, March 19')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('defers a link until a sheet with typed input closes', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await selectMenuItem(page, 'Running late');
  await page.getByLabel('Delay in minutes').fill('23');

  await emitUrl(page, 'colorblocks://week/2027-03-19');
  await expect(page.getByTestId('toast')).toContainText('Finish here');
  await expect(page.getByLabel('Delay in minutes')).toHaveValue('23');
  await tapButton(page, 'Apply');

  await expect(getTitle(page, 'March 15 – 21')).toBeVisible();
});
