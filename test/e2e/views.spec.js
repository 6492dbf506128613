import { expect, openPreview, openScreen, tapButton, test } from '../support/browser/preview';
import { dragFinger, getCenter, getGridPoint, scrollGridTo } from '../support/browser/touch';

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

async function paintRange(page, activityName, start, end) {
  await page.getByLabel(activityName, { exact: true }).tap();
  await scrollGridTo(page, start);
  await dragFinger(page, await getGridPoint(page, start), await getGridPoint(page, end));
  await expect(
    page.getByRole('button', { name: new RegExp(`^${activityName}, .* to ${end}$`) }),
  ).toBeVisible();
}

test('check 7: a date with plans of 2 h and 1.5 h shows 3.5 h and a two-color strip', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', settings: { hasSeenPaintHint: true } });
  await openScreen(page, 'Year');
  await tapButton(page, 'October, 0 h');
  await tapButton(page, 'October 5, 0 h');
  await paintRange(page, 'Deep work', '9:05', '11:00');
  await paintRange(page, 'Reading', '12:05', '13:30');

  await page.getByRole('radio', { name: 'Month' }).tap();

  const date = page.getByRole('button', { name: 'October 5, 3.5 h, Deep work 2 h, Reading 1.5 h' });
  await expect(date).toHaveText('3.5 h');
  const fills = await page
    .getByTestId('month-strip')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('fill')));
  expect(fills).toEqual(['#88A8FF', '#B09DFB']);
});

for (const width of [320, 360, 375]) {
  test(`the longest title of a week fits in a width of ${width}`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 });
    await openPreview(page, { link: 'colorblocks://week/2028-05-31' });
    const title = page.getByText('May 29 – Jun 4, 2028');

    await expect.poll(() => title.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  });
}
