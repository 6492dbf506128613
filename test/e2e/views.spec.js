import { expect, openPreview, openScreen, test } from '../support/browser/preview';
import { dragFinger, getCenter } from '../support/browser/touch';

function getTitle(page) {
  return page.getByRole('button', { name: /choose date/ });
}

async function openSampleView(page, title) {
  await openPreview(page, { fixture: 'sample' });
  await openScreen(page, title);
  return page.getByTestId(`${title.toLowerCase()}-grid`);
}

test('a horizontal swipe changes the month and opens no date', async ({ page }) => {
  const { y } = await getCenter(await openSampleView(page, 'Month'));

  await dragFinger(page, { x: 320, y }, { x: 100, y });

  await expect(getTitle(page)).toHaveText('April 2027');
});

test('a vertical swipe scrolls and keeps the week', async ({ page }) => {
  const grid = await openSampleView(page, 'Week');
  const center = await getCenter(grid);

  await dragFinger(page, center, { x: center.x - 30, y: center.y - 220 });

  await expect.poll(async () => (await getCenter(grid)).y).toBeLessThan(center.y - 100);
  await expect(getTitle(page)).toHaveText('March 8 – 14');
});

test('a tap on a date of the Year view opens that date', async ({ page }) => {
  await openSampleView(page, 'Year');
  const heading = await page.getByRole('button', { name: /^November/ }).boundingBox();
  const cellWidth = heading.width / 7;

  // November 2027 starts on a Monday, so the third cell of its first row is November 3.
  await page.touchscreen.tap(heading.x + 2.5 * cellWidth, heading.y + heading.height + cellWidth / 2);

  await expect(getTitle(page)).toHaveText('Wed, November 3');
});
